"""Converts every exception to a response with the body `{code, message}`."""

from collections.abc import Iterator
from http import HTTPStatus
from typing import Any

from django.http import HttpRequest, JsonResponse
from rest_framework.exceptions import APIException, ValidationError
from rest_framework.response import Response
from rest_framework.settings import api_settings
from rest_framework.views import exception_handler

from core.errors import ApiError
from core.text import to_camel_case
from erp import errors as erp_errors

ERP_ERROR_STATUSES = {
    erp_errors.InvalidCredentialsError: HTTPStatus.UNAUTHORIZED,
    erp_errors.OneTimeCodeRequiredError: HTTPStatus.UNAUTHORIZED,
    erp_errors.InvalidOneTimeCodeError: HTTPStatus.UNAUTHORIZED,
    erp_errors.SessionExpiredError: HTTPStatus.UNAUTHORIZED,
    erp_errors.PermissionDeniedError: HTTPStatus.FORBIDDEN,
    erp_errors.SignInThrottledError: HTTPStatus.TOO_MANY_REQUESTS,
    erp_errors.UnsupportedVersionError: HTTPStatus.BAD_REQUEST,
}


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(exception, ApiError):
        return Response({"code": exception.code, "message": exception.message}, exception.status)
    if isinstance(exception, erp_errors.ErpError):
        status = ERP_ERROR_STATUSES.get(type(exception), HTTPStatus.SERVICE_UNAVAILABLE)
        return Response({"code": exception.code, "message": str(exception)}, status)

    response = exception_handler(exception, context)
    if response is not None and isinstance(exception, ValidationError):
        response.data = {"code": "invalid_request", "message": format_errors(exception.detail)}
    elif response is not None and isinstance(exception, APIException):
        response.data = {"code": exception.get_codes(), "message": str(exception.detail)}
    return response


def format_errors(errors: Any) -> str:
    """Flatten a serializer's `errors` to text such as "lines.0.binId: This field is required."."""
    return " ".join(_iterate_error_messages(errors, path=[]))


def _iterate_error_messages(errors: Any, path: list[str]) -> Iterator[str]:
    if isinstance(errors, dict):
        for field, field_errors in errors.items():
            is_field = field != api_settings.NON_FIELD_ERRORS_KEY
            field_path = [*path, to_camel_case(str(field))] if is_field else path
            yield from _iterate_error_messages(field_errors, field_path)
    elif isinstance(errors, list):
        for index, entry in enumerate(errors):
            entry_path = path if isinstance(entry, str) else [*path, str(index)]
            yield from _iterate_error_messages(entry, entry_path)
    else:
        yield f"{'.'.join(path)}: {errors}" if path else str(errors)


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    body = {"code": "invalid_request", "message": "The request is malformed or too large."}
    return JsonResponse(body, status=HTTPStatus.BAD_REQUEST)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    body = {"code": "not_found", "message": "No endpoint has this path."}
    return JsonResponse(body, status=HTTPStatus.NOT_FOUND)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    body = {"code": "server_error", "message": "The server failed to handle the request."}
    return JsonResponse(body, status=HTTPStatus.INTERNAL_SERVER_ERROR)

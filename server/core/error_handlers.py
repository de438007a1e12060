"""Converts every exception to a response with the body `{code, message}`."""

import logging
from collections.abc import Iterator
from http import HTTPStatus
from typing import Any

from django.db import OperationalError
from django.http import HttpRequest, JsonResponse
from rest_framework.exceptions import ValidationError
from rest_framework.response import Response
from rest_framework.settings import api_settings
from rest_framework.views import exception_handler

from core.errors import ApiError
from core.text import to_camel_case
from erp import errors as erp_errors

logger = logging.getLogger(__name__)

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
        logger.warning("The ERP call failed with %s: %s", exception.code, exception)
        status = ERP_ERROR_STATUSES.get(type(exception), HTTPStatus.SERVICE_UNAVAILABLE)
        return Response({"code": exception.code, "message": str(exception)}, status)
    if isinstance(exception, OperationalError):
        # An exhausted connection pool raises this too.
        logger.error("PostgreSQL is unavailable: %s", exception)
        body = {"code": "server_unavailable", "message": "PostgreSQL is unavailable or busy."}
        return Response(body, HTTPStatus.SERVICE_UNAVAILABLE)

    response = exception_handler(exception, context)
    if response is not None and isinstance(exception, ValidationError):
        response.data = {"code": "invalid_request", "message": format_errors(exception.detail)}
    elif response is not None:
        detail = response.data["detail"]
        response.data = {"code": detail.code, "message": str(detail)}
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


def build_error_response(status: HTTPStatus, code: str, message: str) -> JsonResponse:
    return JsonResponse({"code": code, "message": message}, status=status)


def handle_bad_request(request: HttpRequest | None, exception: Exception) -> JsonResponse:
    return build_error_response(
        HTTPStatus.BAD_REQUEST, "invalid_request", "The request is malformed or too large."
    )


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(HTTPStatus.NOT_FOUND, "not_found", "No endpoint has this path.")


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return build_error_response(
        HTTPStatus.INTERNAL_SERVER_ERROR, "server_error", "The server failed to handle the request."
    )

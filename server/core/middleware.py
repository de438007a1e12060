from http import HTTPStatus

from django.http import HttpRequest, HttpResponse, JsonResponse
from django.utils.cache import patch_cache_control
from django.utils.deprecation import MiddlewareMixin

from core.error_handlers import build_error_response
from core.text import is_storable_text


class NoStoreMiddleware(MiddlewareMixin):
    """Keeps responses out of a phone's HTTP cache, which could otherwise serve outdated stock."""

    def process_response(self, request: HttpRequest, response: HttpResponse) -> HttpResponse:
        patch_cache_control(response, no_store=True)
        return response


class RequestValidationMiddleware(MiddlewareMixin):
    """Refuses the URLs and headers that no view could process. `StrictJsonParser` checks bodies."""

    def process_request(self, request: HttpRequest) -> JsonResponse | None:
        # Django decodes the query string with the charset of Content-Type.
        if request.encoding and request.encoding.lower() not in {"utf-8", "utf8"}:
            return build_error_response(
                HTTPStatus.UNSUPPORTED_MEDIA_TYPE,
                "unsupported_media_type",
                "The charset of Content-Type must be utf-8.",
            )
        if not _accepts_json(request):
            return build_error_response(
                HTTPStatus.NOT_ACCEPTABLE, "not_acceptable", "Accept must allow application/json."
            )
        query_values = [value for _, values in request.GET.lists() for value in values]
        if not all(is_storable_text(text) for text in [request.path, *query_values]):
            return build_error_response(
                HTTPStatus.BAD_REQUEST, "invalid_request", "The URL contains a NUL character."
            )
        return None


def _accepts_json(request: HttpRequest) -> bool:
    try:
        return any(accepted.sub_type in {"json", "*"} for accepted in request.accepted_types)
    except (TypeError, ValueError):
        # A malformed parameter would also raise in REST framework's content negotiation.
        return False

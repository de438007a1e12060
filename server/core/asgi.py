from collections.abc import Awaitable, Callable
from typing import IO, Any

from django.conf import settings
from django.core.handlers.asgi import ASGIHandler

from core.error_handlers import handle_bad_request


class ApiHandler(ASGIHandler):
    """Guards the two steps that Django runs before any middleware."""

    async def read_body(self, receive: Callable[[], Awaitable[Any]]) -> IO[bytes]:
        """Discard the rest of an oversized body, which Django would write to a temporary file."""
        byte_count = 0

        async def receive_within_limit() -> Any:
            nonlocal byte_count
            message = await receive()
            if byte_count > settings.DATA_UPLOAD_MAX_MEMORY_SIZE:
                return {**message, "body": b""}
            byte_count += len(message.get("body", b""))
            return message

        return await super().read_body(receive_within_limit)

    def create_request(self, scope: Any, body_file: IO[bytes]) -> Any:
        try:
            return super().create_request(scope, body_file)
        except (TypeError, ValueError) as error:
            # Django raises these for a malformed parameter of Content-Type.
            return None, handle_bad_request(None, error)

import time
from typing import Any

from django.conf import settings
from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import BaseAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request

from accounts.models import User, UserSession
from accounts.permission_refresh import refresh_stale_permissions
from accounts.tokens import find_session


class AuthenticatedRequest(Request):
    """The type of a request that has passed `SessionTokenAuthentication`."""

    user: User
    auth: UserSession


class SessionTokenAuthentication(BaseAuthentication):
    def authenticate(self, request: Request) -> tuple[User, UserSession] | None:
        scheme, _, encoded_token = request.headers.get("Authorization", "").partition(" ")
        if scheme.lower() != "bearer":
            return None
        session = find_session(encoded_token)
        if session is None:
            raise AuthenticationFailed("The token is invalid or has expired.", "session_expired")
        refresh_stale_permissions(session)
        session.erp_deadline = time.monotonic() + settings.ERP_TIMEOUT_SECONDS
        return session.user, session

    def authenticate_header(self, request: Request) -> str:
        return "Bearer"


class SessionTokenScheme(OpenApiAuthenticationExtension):  # type: ignore[no-untyped-call]
    """Describes `SessionTokenAuthentication` in the OpenAPI file. Defining it registers it."""

    target_class = SessionTokenAuthentication
    name = "bearerToken"

    def get_security_definition(self, auto_schema: Any) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}

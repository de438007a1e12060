from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken

from accounts.models import UserSession

SESSION_ID_CLAIM = "sid"


def issue_token(session: UserSession) -> str:
    token = AccessToken()
    token[SESSION_ID_CLAIM] = str(session.id)
    token["exp"] = int(session.expires_at.timestamp())
    return str(token)


def find_session(encoded_token: str) -> UserSession | None:
    """Return the active session of `encoded_token`, or None if the token is invalid or ended."""
    try:
        token = AccessToken(encoded_token)  # type: ignore[arg-type]
    except TokenError:
        return None
    sessions = UserSession.objects.filter_active().select_related("user__tenant")
    return sessions.filter(id=token[SESSION_ID_CLAIM]).first()

import logging
from contextlib import suppress
from datetime import timedelta

from django.contrib.auth import authenticate
from django.utils import timezone
from rest_framework_simplejwt.tokens import AccessToken

from accounts.erp_access import open_connector, open_tenant_connector
from accounts.models import UserSession
from accounts.tenants import get_tenant
from accounts.users import import_user
from erp.errors import ErpError, InvalidCredentialsError, SessionExpiredError
from messaging.live_updates import close_session_sockets

logger = logging.getLogger(__name__)

PERMISSIONS_MAX_AGE = timedelta(minutes=15)
PERMISSIONS_RETRY_INTERVAL = timedelta(minutes=1)
# Together with the view's own ERP_TIMEOUT_SECONDS, this must stay below the app's 15 s.
PERMISSIONS_TIMEOUT_SECONDS = 2.5


def start_session(
    tenant_host: str, username: str, password: str, one_time_code: str = ""
) -> UserSession:
    tenant = get_tenant(tenant_host)
    with open_tenant_connector(tenant) as connector:
        user = authenticate(
            tenant=tenant,
            connector=connector,
            username=username,
            password=password,
            one_time_code=one_time_code,
        )
    if user is None:
        raise InvalidCredentialsError("The username or the password is wrong.")
    session = UserSession(user=user, expires_at=timezone.now() + AccessToken.lifetime)
    session.erp_token = connector.session_token
    session.save(force_insert=True)
    logger.info("User %s of tenant %s signed in.", user.erp_id, tenant.host)
    return session


def end_session(session: UserSession) -> None:
    UserSession.objects.filter(id=session.id).delete()
    close_session_sockets(session.id)
    # An ERP that cannot be reached lets its session expire, and nobody has its token any more.
    with suppress(ErpError), open_connector(session) as connector:
        connector.end_session()


def refresh_permissions(session: UserSession, timeout_seconds: float | None = None) -> None:
    """Read the roles and warehouses of `session.user` from the ERP. Raises `ErpError`."""
    with open_connector(session, timeout_seconds) as connector:
        erp_user = connector.get_user()
        import_user(connector, session.user.tenant, erp_user)
        if not erp_user.can_count:
            # A 401 pauses the app's outbox, whereas a 403 would fail each queued booking.
            session.user.sessions.all().delete()
            raise SessionExpiredError("The ERP user no longer has a warehouse role.")
    session.user.refresh_from_db(fields=["display_name", "email", "language", "is_lead"])
    UserSession.objects.filter(id=session.id).update(permissions_read_at=timezone.now())


def refresh_stale_permissions(session: UserSession) -> None:
    """Refresh outdated permissions, or keep them while the ERP is unavailable.

    Only one request per session and `PERMISSIONS_RETRY_INTERVAL` waits for the ERP.
    """
    is_stale = timezone.now() - session.permissions_read_at >= PERMISSIONS_MAX_AGE
    if not is_stale or not _claim_refresh(session):
        return
    try:
        refresh_permissions(session, PERMISSIONS_TIMEOUT_SECONDS)
    except SessionExpiredError:
        raise
    except ErpError as error:
        logger.warning("Permissions of user %s were not refreshed: %s", session.user.erp_id, error)


def _claim_refresh(session: UserSession) -> bool:
    now = timezone.now()
    due_session = UserSession.objects.filter(id=session.id, permissions_retry_at__lte=now)
    return due_session.update(permissions_retry_at=now + PERMISSIONS_RETRY_INTERVAL) == 1

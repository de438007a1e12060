"""Reads a signed-in user's roles and warehouses from the ERP again."""

import logging
from datetime import timedelta

from django.utils import timezone

from accounts.erp_access import open_connector
from accounts.models import UserSession
from accounts.users import import_user
from erp.errors import ErpError, SessionExpiredError

logger = logging.getLogger(__name__)

PERMISSIONS_MAX_AGE = timedelta(minutes=15)
PERMISSIONS_RETRY_INTERVAL = timedelta(minutes=1)
# Together with the view's own ERP_TIMEOUT_SECONDS, this must stay below the app's 15 s.
PERMISSIONS_TIMEOUT_SECONDS = 2.5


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

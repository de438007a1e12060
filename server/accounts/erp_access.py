from collections.abc import Iterator
from contextlib import contextmanager

from django.conf import settings

from accounts.models import UserSession
from erp.connector import ErpConnector
from erp.connectors import CONNECTOR_CLASSES
from erp.errors import SessionExpiredError


@contextmanager
def open_connector(
    session: UserSession, timeout_seconds: float | None = None
) -> Iterator[ErpConnector]:
    """Yield a connector that acts as the user of `session`.

    Saves a rotated ERP token, and deletes `session` when the ERP's session has ended.
    """
    tenant = session.user.tenant
    initial_token = session.erp_token
    connector = CONNECTOR_CLASSES[tenant.connector](
        tenant.host, tenant.options, timeout_seconds or settings.ERP_TIMEOUT_SECONDS, initial_token
    )
    stored_session = UserSession.objects.filter(id=session.id)
    try:
        yield connector
    except SessionExpiredError:
        stored_session.delete()
        raise
    finally:
        if connector.session_token != initial_token:
            session.erp_token = connector.session_token
            stored_session.update(encrypted_erp_token=session.encrypted_erp_token)

import time
from collections.abc import Iterator
from contextlib import contextmanager

from django.conf import settings

from accounts.erp_concurrency import limit_erp_concurrency
from accounts.models import Tenant, UserSession
from erp.connector import ErpConnector
from erp.connectors import CONNECTOR_CLASSES
from erp.errors import SessionExpiredError

# The calls get the rest of the timeout. A submission that starts just before the deadline would
# end with an unknown outcome.
MAX_QUEUEING_FRACTION = 2 / 3


@contextmanager
def open_tenant_connector(
    tenant: Tenant, timeout_seconds: float | None = None, session_token: str = ""
) -> Iterator[ErpConnector]:
    """Yield a connector once `tenant` is below its concurrency limit. Waiting uses its timeout."""
    timeout_seconds = timeout_seconds or settings.ERP_TIMEOUT_SECONDS
    connector = CONNECTOR_CLASSES[tenant.connector](
        tenant.host, tenant.options, timeout_seconds, session_token
    )
    with limit_erp_concurrency(tenant, timeout_seconds * MAX_QUEUEING_FRACTION):
        yield connector


@contextmanager
def open_connector(
    session: UserSession, timeout_seconds: float | None = None
) -> Iterator[ErpConnector]:
    """Yield a connector that acts as the user of `session`.

    Saves a rotated ERP token, and deletes `session` when the ERP's session has ended.
    """
    timeout_seconds = min(
        timeout_seconds or settings.ERP_TIMEOUT_SECONDS, session.erp_deadline - time.monotonic()
    )
    stored_session = UserSession.objects.filter(id=session.id)
    try:
        initial_token = session.erp_token
        with open_tenant_connector(
            session.user.tenant, timeout_seconds, initial_token
        ) as connector:
            try:
                yield connector
            finally:
                if connector.session_token != initial_token:
                    session.erp_token = connector.session_token
                    stored_session.update(encrypted_erp_token=session.encrypted_erp_token)
    except SessionExpiredError:
        stored_session.delete()
        raise

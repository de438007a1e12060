"""Limits one tenant's simultaneous ERP calls in this process.

A request keeps its database connection while it calls the ERP. Without the limit, one slow ERP
would occupy the whole connection pool and stall every other tenant.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from threading import Semaphore

from django.conf import settings
from django.db import connection

from accounts.models import Tenant
from erp.errors import UnavailableError

_semaphores_by_tenant_id: dict[int, Semaphore] = {}


@contextmanager
def limit_erp_concurrency(tenant: Tenant, timeout_seconds: float) -> Iterator[None]:
    """Queue for at most `timeout_seconds`, without holding a database connection."""
    semaphore = _semaphores_by_tenant_id.setdefault(
        tenant.id, Semaphore(settings.ERP_CONCURRENCY_PER_TENANT)
    )
    if not semaphore.acquire(blocking=False):
        _release_database_connection()
        if not semaphore.acquire(timeout=timeout_seconds):
            raise UnavailableError(f"Too many requests are waiting for the ERP at {tenant.host}.")
    try:
        yield
    finally:
        semaphore.release()


def _release_database_connection() -> None:
    """Return the connection to the pool, unless it holds a transaction or an advisory lock."""
    if not connection.in_atomic_block and not _holds_advisory_lock():
        connection.close()


def _holds_advisory_lock() -> bool:
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT 1 FROM pg_locks WHERE locktype = 'advisory' AND pid = pg_backend_pid()"
        )
        return cursor.fetchone() is not None

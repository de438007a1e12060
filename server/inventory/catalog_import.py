import logging
from datetime import timedelta

import pglock
from django.conf import settings
from django.db import connection

from accounts.erp_access import open_connector
from accounts.models import UserSession
from erp.errors import PermissionDeniedError, SessionExpiredError
from inventory.bins import get_catalog, import_bins
from inventory.items import import_items
from inventory.models import Bin, BinStock, Item, Warehouse
from inventory.stock import import_warehouse_stock

logger = logging.getLogger(__name__)

IMPORT_TIMEOUT = timedelta(minutes=20)


def refresh_catalog(session: UserSession, warehouse: Warehouse) -> None:
    """Copy the bins, items and stock of `warehouse`, unless another import is doing so."""
    with pglock.advisory(f"inventory.import.{warehouse.pk}", timeout=0) as is_acquired:
        if is_acquired:
            _import_catalog(session, warehouse)


def refresh_catalog_with_any_session(warehouse: Warehouse) -> None:
    """Refresh the catalog as the signed-in user who probably sees the most in the ERP."""
    sessions = UserSession.objects.filter_with_access(warehouse.id)
    for session in sessions.order_by("-user__is_lead", "-created_at"):
        try:
            refresh_catalog(session, warehouse)
        except (SessionExpiredError, PermissionDeniedError) as error:
            logger.info("User %s cannot import %s: %s", session.user_id, warehouse, error.code)
        else:
            return


def _import_catalog(session: UserSession, warehouse: Warehouse) -> None:
    catalog = get_catalog(warehouse)
    # An ERP dates a change at the start of its transaction, which can commit after our last read.
    commit_window = timedelta(seconds=settings.ERP_COMMIT_WINDOW_SECONDS)
    changed_since = catalog.items_as_of - commit_window if catalog.items_as_of else None
    with open_connector(session, IMPORT_TIMEOUT.total_seconds()) as connector:
        import_bins(connector, warehouse)
        catalog.items_as_of = import_items(connector, warehouse.tenant, changed_since)
        catalog.save(update_fields=["items_as_of"])
        stock_as_of = import_warehouse_stock(connector, warehouse)
    if catalog.stock_as_of is None:
        _update_planner_statistics()
    catalog.stock_as_of = stock_as_of
    catalog.save(update_fields=["stock_as_of"])


def _update_planner_statistics() -> None:
    """Until autovacuum does this after a bulk load, a search ignores its indexes."""
    tables = ", ".join(model._meta.db_table for model in (Bin, Item, BinStock))
    with connection.cursor() as cursor:
        cursor.execute(f"ANALYZE (SKIP_LOCKED) {tables}")

import logging
from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from core.queueing import enqueue_after_commit
from erp.errors import UnavailableError
from inventory.catalog_import import refresh_catalog_with_any_session
from inventory.models import Catalog, Warehouse

logger = logging.getLogger(__name__)

REFRESH_INTERVAL = timedelta(minutes=3)
# Limits the imports when a whole shift opens the warehouse, or when the first import fails.
MIN_IMPORT_INTERVAL = timedelta(seconds=15)
IDLE_TIMEOUT = timedelta(minutes=15)


@shared_task
def import_catalog(warehouse_id: int) -> None:
    warehouse = Warehouse.objects.select_related("tenant").get(id=warehouse_id)
    try:
        refresh_catalog_with_any_session(warehouse)
    except UnavailableError as error:
        logger.warning("The catalog of warehouse %s was not imported: %s", warehouse_id, error)


@shared_task
def refresh_active_catalogs() -> None:
    for catalog in Catalog.objects.filter(requested_at__gt=timezone.now() - IDLE_TIMEOUT):
        _enqueue_import(catalog, REFRESH_INTERVAL)


def mark_catalog_active(catalog: Catalog, is_new_download: bool) -> None:
    """Record that a device uses `catalog`, and start an import if one is due."""
    catalog.requested_at = timezone.now()
    catalog.save(update_fields=["requested_at"])
    is_urgent = is_new_download or catalog.stock_as_of is None
    _enqueue_import(catalog, MIN_IMPORT_INTERVAL if is_urgent else REFRESH_INTERVAL)


def _enqueue_import(catalog: Catalog, min_interval: timedelta) -> None:
    now = timezone.now()
    due_catalogs = Catalog.objects.exclude(import_enqueued_at__gt=now - min_interval)
    if due_catalogs.filter(pk=catalog.pk).update(import_enqueued_at=now):
        enqueue_after_commit(import_catalog, catalog.warehouse_id)

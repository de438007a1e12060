"""Keeps the copy of a warehouse's bins."""

import re
from collections.abc import Sequence
from datetime import timedelta
from operator import attrgetter
from uuid import uuid4

from django.utils import timezone

from accounts.erp_access import open_connector
from accounts.models import UserSession
from erp.connector import ErpConnector
from erp.errors import UnavailableError
from erp.values import ErpBin
from inventory.models import Bin, BinStock, Catalog, Warehouse
from inventory.versions import assign_versions, lock_versions

MAX_BIN_LIST_AGE = timedelta(minutes=1)
BINS_PER_INSERT = 1000
AISLE_PATTERN = re.compile(r"[^\W_]+")
ERP_FIELDS = ["code", "label", "aisle", "is_archived"]
get_erp_values = attrgetter(*ERP_FIELDS)


def get_catalog(warehouse: Warehouse) -> Catalog:
    return Catalog.objects.select_related("warehouse").get_or_create(warehouse=warehouse)[0]


def refresh_stale_bins(
    session: UserSession, warehouses: Sequence[Warehouse], *, accepts_old_list: bool = True
) -> None:
    """Import each bin list that is missing or old.

    With `accepts_old_list`, an ERP outage raises only for a missing one.
    """
    times = {warehouse: get_catalog(warehouse).bins_as_of for warehouse in warehouses}
    cutoff = timezone.now() - MAX_BIN_LIST_AGE
    stale_warehouses = [warehouse for warehouse, time in times.items() if not time or time < cutoff]
    if not stale_warehouses:
        return
    try:
        with open_connector(session) as connector:
            for warehouse in stale_warehouses:
                import_bins(connector, warehouse)
    except UnavailableError:
        if None in times.values() or not accepts_old_list:
            raise


def import_bins(connector: ErpConnector, warehouse: Warehouse) -> None:
    as_of = timezone.now()
    erp_bins = connector.list_bins(warehouse.erp_id)
    with lock_versions(warehouse):
        catalog = get_catalog(warehouse)
        if catalog.bins_as_of is None or catalog.bins_as_of < as_of:
            _save_bins(warehouse, _list_changed_bins(warehouse, erp_bins))
            catalog.bins_as_of = as_of
            catalog.save(update_fields=["bins_as_of"])


def get_aisle(erp_bin: ErpBin) -> str:
    """Return the bin's parent location, or else its code up to the first separator."""
    code_prefix = AISLE_PATTERN.search(erp_bin.code)
    return erp_bin.parent_name or (code_prefix.group() if code_prefix else erp_bin.code)


def _list_changed_bins(warehouse: Warehouse, erp_bins: Sequence[ErpBin]) -> list[Bin]:
    bins = {erp_bin.id: _build_bin(warehouse, erp_bin) for erp_bin in erp_bins}
    for stored_bin in warehouse.bins.filter(is_archived=False):
        if stored_bin.erp_id not in bins:
            stored_bin.is_archived = True
            bins[stored_bin.erp_id] = stored_bin
        elif get_erp_values(stored_bin) == get_erp_values(bins[stored_bin.erp_id]):
            del bins[stored_bin.erp_id]
    return list(bins.values())


def _build_bin(warehouse: Warehouse, erp_bin: ErpBin) -> Bin:
    return Bin(
        tenant_id=warehouse.tenant_id,
        warehouse=warehouse,
        erp_id=erp_bin.id,
        code=erp_bin.code,
        label=erp_bin.label,
        aisle=get_aisle(erp_bin),
    )


def _save_bins(warehouse: Warehouse, bins: Sequence[Bin]) -> None:
    moved_bins = list(
        Bin.objects.filter(
            tenant_id=warehouse.tenant_id, erp_id__in=[stock_bin.erp_id for stock_bin in bins]
        ).exclude(warehouse=warehouse)
    )
    # The previous warehouse keeps no row of a moved bin, so its devices must download it again.
    Catalog.objects.filter(warehouse__bins__in=moved_bins).update(generation=uuid4())
    _clear_stock([*moved_bins, *(stock_bin for stock_bin in bins if stock_bin.is_archived)])
    assign_versions(bins, warehouse.bins.all(), "version")
    Bin.objects.bulk_create(
        bins,
        batch_size=BINS_PER_INSERT,
        update_conflicts=True,
        unique_fields=["tenant", "erp_id"],
        update_fields=[*ERP_FIELDS, "warehouse", "version"],
    )


def _clear_stock(bins: Sequence[Bin]) -> None:
    BinStock.objects.filter(bin__in=bins).delete()
    Bin.objects.filter(id__in=[stock_bin.id for stock_bin in bins]).update(stock_as_of=None)

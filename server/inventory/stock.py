"""Keeps the copy of the stock. An older ERP read never replaces a newer one or a booking."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from datetime import datetime, timedelta
from decimal import Decimal

from django.utils import timezone

from erp.connector import ErpConnector
from erp.values import ErpStock
from inventory.batching import iterate_batches
from inventory.items import get_items
from inventory.models import Bin, BinStock, BookedStock, Item, Warehouse
from inventory.versions import assign_versions, lock_versions

# A booking waits for at most one of an import's transactions.
BINS_PER_TRANSACTION = 100
QUANTITY_PRECISION = Decimal("0.001")

# The primary keys of a bin and an item.
StockKey = tuple[int, int]


def import_bin_stock(connector: ErpConnector, stock_bin: Bin) -> datetime:
    """Copy the stock of one bin. Returns a time just before the read."""
    as_of = timezone.now()
    erp_stock = list(connector.list_stock(stock_bin.warehouse.erp_id, [stock_bin.erp_id]))
    _save_erp_stock(connector, stock_bin.warehouse, [stock_bin], erp_stock, as_of)
    # A catalog row with the time `as_of` can contain a later booking, so it must rank as newer.
    return as_of - timedelta(milliseconds=1)


def import_warehouse_stock(connector: ErpConnector, warehouse: Warehouse) -> datetime:
    """Copy the stock of all bins. Returns the start of the read."""
    as_of = timezone.now()
    erp_stock = list(connector.list_stock(warehouse.erp_id))
    _save_erp_stock(connector, warehouse, warehouse.bins.all(), erp_stock, as_of)
    return as_of


def save_booked_quantities(stock_bin: Bin, quantities: Mapping[Item, Decimal]) -> None:
    """Save what `stock_bin` holds of each item after a booking."""
    booked_at = timezone.now()
    with lock_versions(stock_bin.warehouse):
        BookedStock.objects.bulk_create(
            [BookedStock(bin=stock_bin, item=item, booked_at=booked_at) for item in quantities],
            update_conflicts=True,
            unique_fields=["bin", "item"],
            update_fields=["booked_at"],
        )
        stock_bin.stock.filter(item__in=list(quantities)).delete()
        _insert_quantities(
            stock_bin.warehouse,
            {(stock_bin.id, item.id): quantity for item, quantity in quantities.items()},
        )


def _save_erp_stock(
    connector: ErpConnector,
    warehouse: Warehouse,
    bins: Iterable[Bin],
    erp_stock: Sequence[ErpStock],
    as_of: datetime,
) -> None:
    item_ids = _get_item_ids(connector, warehouse, {row.item_id for row in erp_stock})
    rows_by_bin = defaultdict(list)
    for row in erp_stock:
        if row.item_id in item_ids:
            rows_by_bin[row.bin_id].append(row)
    for batch in iterate_batches(bins, BINS_PER_TRANSACTION):
        quantities = {
            (stock_bin.id, item_ids[row.item_id]): row.quantity.quantize(QUANTITY_PRECISION)
            for stock_bin in batch
            for row in rows_by_bin[stock_bin.erp_id]
        }
        with lock_versions(warehouse):
            _replace_stock(warehouse, batch, quantities, as_of)


def _get_item_ids(
    connector: ErpConnector, warehouse: Warehouse, erp_ids: set[str]
) -> dict[str, int]:
    """Return the primary keys by ERP id, without loading the items that the copy has."""
    tenant = warehouse.tenant
    item_ids = dict(tenant.items.filter(erp_id__in=erp_ids).values_list("erp_id", "id"))
    missing_items = get_items(connector, tenant, erp_ids - item_ids.keys())
    return item_ids | {erp_id: item.id for erp_id, item in missing_items.items()}


def _replace_stock(
    warehouse: Warehouse,
    bins: Sequence[Bin],
    quantities: Mapping[StockKey, Decimal],
    as_of: datetime,
) -> None:
    outdated_bins = warehouse.bins.filter(
        id__in=[stock_bin.id for stock_bin in bins], is_archived=False
    ).exclude(stock_as_of__gte=as_of)
    previous_times = dict(outdated_bins.values_list("id", "stock_as_of"))
    outdated_bins.update(stock_as_of=as_of)

    booked_stock = BookedStock.objects.filter(bin_id__in=previous_times)
    booked_stock.filter(booked_at__lt=as_of).delete()
    protected_keys = set(booked_stock.values_list("bin_id", "item_id"))

    rows = BinStock.objects.filter(bin_id__in=previous_times)
    stored_rows = {
        (row.bin_id, row.item_id): row
        for row in rows.values_list("id", "bin_id", "item_id", "system_qty", named=True)
    }
    changes = {}
    for key in (stored_rows.keys() | quantities.keys()) - protected_keys:
        bin_id, _ = key
        quantity = quantities.get(key, Decimal(0))
        stored_quantity = stored_rows[key].system_qty if key in stored_rows else 0
        if bin_id in previous_times and quantity != stored_quantity:
            changes[key] = quantity

    rows.filter(id__in=[stored_rows[key].id for key in changes if key in stored_rows]).delete()
    # Devices must also learn that a bin, whose stock was unknown, is empty.
    first_read_bin_ids = [bin_id for bin_id, time in previous_times.items() if time is None]
    _insert_quantities(warehouse, changes, first_read_bin_ids)


def _insert_quantities(
    warehouse: Warehouse, quantities: Mapping[StockKey, Decimal], other_bin_ids: Iterable[int] = ()
) -> None:
    """Insert the non-zero `quantities`, and mark their bins and `other_bin_ids` as changed."""
    BinStock.objects.bulk_create(
        BinStock(bin_id=bin_id, item_id=item_id, system_qty=quantity)
        for (bin_id, item_id), quantity in sorted(quantities.items())
        if quantity != 0
    )
    bin_ids = {bin_id for bin_id, _ in quantities}.union(other_bin_ids)
    if changed_bins := [Bin(id=bin_id) for bin_id in sorted(bin_ids)]:
        assign_versions(changed_bins, warehouse.bins.all(), "stock_version")
        Bin.objects.bulk_update(changed_bins, ["stock_version"])

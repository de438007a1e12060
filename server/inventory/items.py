"""Keeps the copy of a tenant's items.

Users can see different items in the ERP, so an item's absence from a read never archives it.
"""

from collections.abc import Collection, Sequence
from datetime import datetime
from operator import attrgetter

from django.utils import timezone

from accounts.models import Tenant
from erp.connector import ErpConnector
from erp.values import ErpItem
from inventory.batching import iterate_batches
from inventory.models import Item
from inventory.search_keys import list_gtins, normalize_text
from inventory.versions import assign_versions, lock_versions

ITEMS_PER_TRANSACTION = 1000
ERP_FIELDS = ["number", "description", "unit", "barcodes", "is_tracked", "is_archived"]
get_erp_values = attrgetter(*ERP_FIELDS)


def get_items(connector: ErpConnector, tenant: Tenant, erp_ids: Collection[str]) -> dict[str, Item]:
    """Return the items by ERP id, without those that neither the copy nor the ERP has."""
    items = {item.erp_id: item for item in tenant.items.filter(erp_id__in=erp_ids)}
    if missing_ids := set(erp_ids) - items.keys():
        import_items(connector, tenant, erp_ids=missing_ids)
        items |= {item.erp_id: item for item in tenant.items.filter(erp_id__in=missing_ids)}
    return items


def import_items(
    connector: ErpConnector,
    tenant: Tenant,
    changed_since: datetime | None = None,
    erp_ids: Collection[str] | None = None,
) -> datetime:
    """Copy the ERP's items that match both filters. Returns the start of the read."""
    as_of = timezone.now()
    erp_items = connector.list_items(changed_since, erp_ids)
    for batch in iterate_batches(erp_items, ITEMS_PER_TRANSACTION):
        _save_items(tenant, batch, as_of)
    return as_of


def _save_items(tenant: Tenant, erp_items: Sequence[ErpItem], as_of: datetime) -> None:
    items = {erp_item.id: _build_item(tenant, erp_item, as_of) for erp_item in erp_items}
    with lock_versions(tenant):
        for stored_item in tenant.items.filter(erp_id__in=list(items)):
            is_unchanged = get_erp_values(stored_item) == get_erp_values(items[stored_item.erp_id])
            if is_unchanged or stored_item.as_of > as_of:
                del items[stored_item.erp_id]
        changed_items = list(items.values())
        assign_versions(changed_items, tenant.items.all(), "version")
        Item.objects.bulk_create(
            changed_items,
            update_conflicts=True,
            unique_fields=["tenant", "erp_id"],
            update_fields=[*ERP_FIELDS, "search_text", "search_codes", "version", "as_of"],
        )


def _build_item(tenant: Tenant, erp_item: ErpItem, as_of: datetime) -> Item:
    codes = [barcode.code.strip() for barcode in erp_item.barcodes]
    gtins = [gtin for code in codes for gtin in list_gtins(code)]
    return Item(
        tenant=tenant,
        erp_id=erp_item.id,
        number=erp_item.number,
        description=erp_item.description,
        unit=erp_item.unit,
        barcodes=[
            {"code": barcode.code, "packQty": float(barcode.pack_qty)}
            for barcode in erp_item.barcodes
        ],
        is_tracked=erp_item.is_tracked,
        is_archived=erp_item.is_archived,
        as_of=as_of,
        search_text=normalize_text(f"{erp_item.number} {erp_item.description}"),
        search_codes=sorted({*codes, *gtins, normalize_text(erp_item.number.strip())} - {""}),
    )

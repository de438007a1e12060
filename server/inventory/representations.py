"""Builds the large response bodies that `inventory.serializers` describes.

Model instances, serializers and the camel-case renderer each cost more per row than the query,
so these functions go from database values straight to camel-case dictionaries.
"""

from typing import Any

from django.contrib.postgres.aggregates import ArrayAgg
from django.db.models import F, FloatField, QuerySet
from django.db.models.functions import Cast

from inventory.models import Bin, BinStock, Item, Warehouse

Row = dict[str, Any]

# The response keys of an item, with the model field of each.
ITEM_FIELDS = {
    "number": "number",
    "description": "description",
    "unit": "unit",
    "barcodes": "barcodes",
    "isTracked": "is_tracked",
}


def represent_bins(warehouse: Warehouse, bins: QuerySet[Bin]) -> list[Row]:
    return [
        {
            "id": erp_id,
            "warehouseId": warehouse.erp_id,
            "code": code,
            "label": label,
            "aisle": aisle,
        }
        for erp_id, code, label, aisle in bins.values_list("erp_id", "code", "label", "aisle")
    ]


def represent_items(items: QuerySet[Item], **extra_fields: str) -> list[Row]:
    return _list_rows(items, {"id": "erp_id", **ITEM_FIELDS, **extra_fields})


def represent_stock_lines(stock_bin: Bin) -> list[Row]:
    items = Item.objects.filter(stock__bin=stock_bin).annotate(quantity=F("stock__system_qty"))
    fields = {"itemId": "erp_id", "systemQty": "quantity", **ITEM_FIELDS}
    return [{"binId": stock_bin.erp_id, **row} for row in _list_rows(items.order_by("id"), fields)]


def represent_catalog_stock(bins: list[Bin]) -> list[Row]:
    lines = (
        BinStock.objects.filter(bin__in=bins)
        .values_list("bin_id")
        .annotate(
            item_ids=ArrayAgg("item__erp_id", order_by="item_id"),
            quantities=ArrayAgg(Cast("system_qty", FloatField()), order_by="item_id"),
        )
    )
    columns_by_bin_id = {
        bin_id: {"itemIds": item_ids, "quantities": quantities}
        for bin_id, item_ids, quantities in lines
    }
    return [
        {
            "binId": stock_bin.erp_id,
            "stockAsOf": stock_bin.stock_as_of,
            **columns_by_bin_id.get(stock_bin.id, {"itemIds": [], "quantities": []}),
        }
        for stock_bin in bins
    ]


def _list_rows(items: QuerySet[Item], fields_by_key: dict[str, str]) -> list[Row]:
    rows = items.values_list(*fields_by_key.values())
    return [dict(zip(fields_by_key, row, strict=True)) for row in rows]

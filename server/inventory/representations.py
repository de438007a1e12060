"""Builds the large response bodies that `inventory.serializers` describes.

Model instances, serializers and the camel-case renderer each cost more per row than the query,
so these functions go from database values straight to camel-case dictionaries.
"""

from typing import Any

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import F, FloatField, OuterRef, QuerySet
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
CATALOG_STOCK_FIELDS = {
    "binId": "erp_id",
    "stockAsOf": "stock_as_of",
    "itemIds": "item_ids",
    "quantities": "quantities",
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


def represent_catalog_stock(bins: QuerySet[Bin]) -> list[Row]:
    # A join would read all items of the tenant for each page.
    lines = BinStock.objects.filter(bin=OuterRef("id")).order_by("item_id")
    bins_with_stock = bins.annotate(
        item_ids=ArraySubquery(lines.values_list("item__erp_id")),
        quantities=ArraySubquery(lines.values_list(Cast("system_qty", FloatField()))),
    )
    return _list_rows(bins_with_stock, CATALOG_STOCK_FIELDS)


def _list_rows(queryset: QuerySet[Any], fields_by_key: dict[str, str]) -> list[Row]:
    rows = queryset.values_list(*fields_by_key.values())
    return [dict(zip(fields_by_key, row, strict=True)) for row in rows]

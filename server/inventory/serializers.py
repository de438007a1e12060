from typing import Any

from rest_framework import serializers

from core.fields import ErpIdField

MAX_QUERY_LENGTH = 500


class WarehouseSerializer(serializers.Serializer[Any]):
    id = serializers.CharField(source="erp_id")
    code = serializers.CharField()
    name = serializers.CharField()


class BinSerializer(serializers.Serializer[Any]):
    id = serializers.CharField()
    warehouse_id = serializers.CharField()
    code = serializers.CharField()
    label = serializers.CharField()  # type: ignore[assignment]
    aisle = serializers.CharField()


class BarcodeSerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    pack_qty = serializers.FloatField()


class ItemFieldsSerializer(serializers.Serializer[Any]):
    number = serializers.CharField()
    description = serializers.CharField()
    unit = serializers.CharField()
    barcodes = BarcodeSerializer(many=True)
    is_tracked = serializers.BooleanField(help_text="Tracked by lot or serial number.")


class ItemSerializer(ItemFieldsSerializer):
    id = serializers.CharField()


class ItemSearchResultSerializer(ItemSerializer):
    system_qty = serializers.FloatField(help_text="The stock in the bin binId, or 0 without one.")


class StockLineSerializer(ItemFieldsSerializer):
    bin_id = serializers.CharField()
    item_id = serializers.CharField()
    system_qty = serializers.FloatField()


class BinStockSerializer(serializers.Serializer[Any]):
    stock_as_of = serializers.DateTimeField(help_text="The server's time before it read the ERP.")
    lines = StockLineSerializer(many=True)


class CatalogStockSerializer(serializers.Serializer[Any]):
    """The whole stock of one bin. `quantities` is in the order of `itemIds`."""

    bin_id = serializers.CharField()
    stock_as_of = serializers.DateTimeField()
    item_ids = serializers.ListField(child=serializers.CharField())
    quantities = serializers.ListField(child=serializers.FloatField())


class CatalogPageSerializer(serializers.Serializer[Any]):
    bins = BinSerializer(many=True)
    items = ItemSerializer(many=True)
    stock = CatalogStockSerializer(many=True)
    deleted_bin_ids = serializers.ListField(child=serializers.CharField())
    deleted_item_ids = serializers.ListField(child=serializers.CharField())
    cursor = serializers.CharField(help_text="Requests the next page, or later the next changes.")
    has_more = serializers.BooleanField(help_text="False once the client's copy is complete.")
    remaining_count = serializers.IntegerField(
        allow_null=True,
        help_text="The entries of bins, items and stock after this page. "
        "Null during the server's first import from the ERP.",
    )
    stock_as_of = serializers.DateTimeField(
        allow_null=True,
        help_text="If hasMore is false, the stock of every bin is at least this recent.",
    )


class CatalogQuerySerializer(serializers.Serializer[Any]):
    cursor = serializers.CharField(default="", allow_blank=True)


class ItemQuerySerializer(serializers.Serializer[Any]):
    q = serializers.CharField(allow_blank=True, max_length=MAX_QUERY_LENGTH)
    binId = ErpIdField(source="bin_id", default="", allow_blank=True)  # noqa: N815

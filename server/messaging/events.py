"""Builds the events that a warehouse's WebSocket carries. docs/messages.md lists them."""

from typing import Any

from django.utils import timezone

from inventory.models import Bin, BinStock, Item
from messaging.models import Message
from messaging.serializers import MessageSerializer


def build_message_event(message: Message) -> dict[str, Any]:
    return {"type": "message", "message": MessageSerializer(message).data}


def build_bins_changed_event(item_ids_by_bin_id: dict[int, set[int]]) -> dict[str, Any]:
    return {"type": "binsChanged", "stock": _list_changed_stock(item_ids_by_bin_id)}


def _list_changed_stock(item_ids_by_bin_id: dict[int, set[int]]) -> list[dict[str, Any]]:
    stock_as_of = timezone.now()
    item_ids = set[int]().union(*item_ids_by_bin_id.values())
    item_erp_ids = dict(Item.objects.filter(id__in=item_ids).values_list("id", "erp_id"))
    stock = BinStock.objects.filter(bin_id__in=item_ids_by_bin_id, item_id__in=item_ids)
    quantities = {
        (bin_id, item_id): quantity
        for bin_id, item_id, quantity in stock.values_list("bin_id", "item_id", "system_qty")
    }

    def list_lines(bin_id: int) -> list[dict[str, Any]]:
        return [
            {"item_id": item_erp_ids[item_id], "system_qty": quantities.get((bin_id, item_id), 0)}
            for item_id in sorted(item_ids_by_bin_id[bin_id])
        ]

    return [
        {"bin_id": stock_bin.erp_id, "stock_as_of": stock_as_of, "lines": list_lines(stock_bin.id)}
        for stock_bin in Bin.objects.filter(id__in=item_ids_by_bin_id).order_by("id")
    ]

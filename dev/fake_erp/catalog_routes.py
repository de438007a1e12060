from collections.abc import Callable, Iterable
from datetime import datetime
from itertools import islice
from typing import Any

from dev.fake_erp.messages import Request
from dev.fake_erp.model import FakeErp
from dev.fake_erp.records import Bin, Item, Movement, RequestError
from dev.fake_erp.session_routes import authenticate_request, authorize_request

PAGE_SIZE = 2000


def list_warehouses(erp: FakeErp, request: Request) -> dict[str, Any]:
    user = authenticate_request(erp, request)
    warehouse_ids = map(erp.get_warehouse_id, user.warehouse_codes)
    return build_page(request, warehouse_ids, lambda warehouse_id: [erp.warehouses[warehouse_id]])


def list_bins(erp: FakeErp, request: Request) -> dict[str, Any]:
    warehouse_id = request.path_parameter
    authorize_request(erp, request, warehouse_id)

    def get_entries(bin_id: str) -> list[Bin]:
        return [erp.bins[bin_id]] if is_active_bin(erp, warehouse_id, bin_id) else []

    return build_page(request, erp.bins, get_entries)


def list_items(erp: FakeErp, request: Request) -> dict[str, Any]:
    authenticate_request(erp, request)
    changed_since = get_time_parameter(request, "changedSince")

    def get_entries(item_id: str) -> list[Item]:
        item = erp.items.get(item_id)
        return [item] if item and item.changed_at >= changed_since else []

    return build_page(request, request.query.get("id", erp.items), get_entries)


def list_stock(erp: FakeErp, request: Request) -> dict[str, Any]:
    warehouse_id = request.path_parameter
    authorize_request(erp, request, warehouse_id)

    def get_entries(bin_id: str) -> list[dict[str, Any]]:
        if not is_active_bin(erp, warehouse_id, bin_id):
            return []
        return [
            {"binId": bin_id, "itemId": item_id, "quantity": quantity}
            for item_id, quantity in erp.stock[bin_id].items()
        ]

    return build_page(request, request.query.get("binId", erp.bins), get_entries)


def list_movements(erp: FakeErp, request: Request) -> dict[str, Any]:
    bin_id = request.path_parameter
    if bin_id not in erp.bins:
        raise RequestError(404, "unknown_bin", f"No bin has the id {bin_id!r}.")
    authorize_request(erp, request, erp.bins[bin_id].warehouse_id)
    since = get_time_parameter(request, "since")

    def get_entries(item_id: str) -> list[dict[str, Any]]:
        return [
            serialize_movement(movement, bin_id)
            for movement in erp.movements_by_bin_and_item.get((bin_id, item_id), [])
            if movement.occurred_at >= since
        ]

    return build_page(request, request.query["itemId"], get_entries)


def serialize_movement(movement: Movement, bin_id: str) -> dict[str, Any]:
    sign = 1 if movement.bin_id == bin_id else -1
    return {
        "reference": movement.reference,
        "itemId": movement.item_id,
        "occurredAt": movement.occurred_at,
        "quantityChange": sign * movement.quantity_change,
        "isCount": movement.is_count,
    }


def is_active_bin(erp: FakeErp, warehouse_id: str, bin_id: str) -> bool:
    stock_bin = erp.bins.get(bin_id)
    return bool(stock_bin and stock_bin.warehouse_id == warehouse_id and not stock_bin.is_archived)


def get_time_parameter(request: Request, name: str) -> datetime:
    return datetime.fromisoformat(request.query.get(name, ["1970-01-01T00:00:00Z"])[0])


def build_page(
    request: Request, ids: Iterable[str], get_entries: Callable[[str], list[Any]]
) -> dict[str, Any]:
    """Return one page. The cursor indexes `ids`, so a change between pages shifts no entry."""
    start_index = int(request.query.get("cursor", ["0"])[0])
    entries: list[Any] = []
    for index, record_id in enumerate(islice(ids, start_index, None), start_index):
        if len(entries) >= PAGE_SIZE:
            return {"entries": entries, "nextCursor": str(index)}
        entries += get_entries(record_id)
    return {"entries": entries, "nextCursor": None}

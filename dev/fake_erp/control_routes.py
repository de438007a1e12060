"""The endpoints with which tests inspect and control the stand-in. They need no session."""

from decimal import Decimal
from typing import Any

from dev.fake_erp.messages import Request, serialize_record
from dev.fake_erp.model import FakeErp
from dev.fake_erp.records import Item, Movement


def reset_data(erp: FakeErp, request: Request) -> dict[str, Any]:
    # A submission that vanished would block its bin and item on the server for five minutes.
    erp.commit_late_submissions()
    erp.reset_data()
    return {}


def list_movements(erp: FakeErp, request: Request) -> list[dict[str, Any]]:
    return [describe_movement(erp, movement) for movement in erp.movements]


def add_movement(erp: FakeErp, request: Request) -> dict[str, Any]:
    movement = erp.add_movement(
        request.body["binCode"],
        request.body["itemNumber"],
        get_field(request, "quantityChange", Decimal).quantize(Decimal("0.001")),
    )
    return describe_movement(erp, movement)


def get_item(erp: FakeErp, request: Request) -> Item:
    return erp.get_item(request.path_parameter)


def list_stock(erp: FakeErp, request: Request) -> list[dict[str, Any]]:
    return [
        {**describe_location(erp, bin_id, item_id), "quantity": quantity}
        for bin_id, quantities in erp.stock.items()
        for item_id, quantity in quantities.items()
        if quantity != 0
    ]


def set_fault(erp: FakeErp, request: Request) -> dict[str, Any]:
    erp.fault_mode = request.body["mode"]
    return {}


def set_bin_lock(erp: FakeErp, request: Request) -> dict[str, Any]:
    erp.set_bin_lock(request.body["binCode"], get_field(request, "isLocked", bool))
    return {}


def set_options(erp: FakeErp, request: Request) -> dict[str, Any]:
    if "latencyMs" in request.body:
        erp.latency_ms = get_duration(request, "latencyMs")
    if "deduplicates" in request.body:
        erp.deduplicates = get_field(request, "deduplicates", bool)
    if "lateCommitSeconds" in request.body:
        erp.late_commit_seconds = get_duration(request, "lateCommitSeconds")
    return {}


def get_field(request: Request, name: str, value_type: type) -> Any:
    value = request.body[name]
    if not isinstance(value, value_type):
        raise TypeError(f"{name} must be of type {value_type.__name__}, got {value!r}.")
    return value


def get_duration(request: Request, name: str) -> float:
    duration = get_field(request, name, Decimal)
    if duration < 0:
        raise ValueError(f"{name} must not be negative, got {duration}.")
    return float(duration)


def describe_location(erp: FakeErp, bin_id: str, item_id: str) -> dict[str, str]:
    return {
        "binId": bin_id,
        "binCode": erp.bins[bin_id].code,
        "itemId": item_id,
        "itemNumber": erp.items[item_id].number,
    }


def describe_movement(erp: FakeErp, movement: Movement) -> dict[str, Any]:
    return {
        **serialize_record(movement),
        **describe_location(erp, movement.bin_id, movement.item_id),
        "targetBinCode": movement.target_bin_id and erp.bins[movement.target_bin_id].code,
    }

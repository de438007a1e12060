"""Converts between the JSON of the REST contract and the values of `erp.values`."""

import re
from collections.abc import Sequence
from decimal import Decimal
from typing import Any
from uuid import UUID

from erp.connectors.rest.json_object import JsonObject, MalformedResponseError
from erp.units import normalize_unit
from erp.values import (
    REJECTED_CODE,
    STALE_STOCK_CODE,
    ErpBarcode,
    ErpBin,
    ErpBookingLine,
    ErpConfirmation,
    ErpItem,
    ErpMovement,
    ErpRejection,
    ErpServerInfo,
    ErpStock,
    ErpUser,
    ErpWarehouse,
)

MAX_LANGUAGE_LENGTH = 16
SPECIFIC_REJECTION_CODES = {
    STALE_STOCK_CODE,
    "insufficient_stock",
    "tracked_item",
    "unknown_bin",
    "unknown_item",
}
TOKEN_PATTERN = re.compile(r"[!-~]+")


def parse_server_info(body: JsonObject) -> ErpServerInfo:
    return ErpServerInfo(
        body.get_text("product"), body.get_text("contractVersion"), body.get_time("currentTime")
    )


def parse_token(body: JsonObject) -> str:
    token = body.get_text("token")
    if not TOKEN_PATTERN.fullmatch(token):
        # The message is logged, so it omits the value.
        raise MalformedResponseError("Field token must consist of visible ASCII characters.")
    return token


def parse_user(user: JsonObject) -> ErpUser:
    roles = user.get_value("roles", list)
    return ErpUser(
        id=user.get_id("id"),
        display_name=user.get_text("displayName"),
        email=user.get_text("email", default=""),
        language=user.get_text("language", default="en")[:MAX_LANGUAGE_LENGTH],
        can_count="operator" in roles or "lead" in roles,
        is_lead="lead" in roles,
    )


def parse_warehouse(entry: JsonObject) -> ErpWarehouse:
    return ErpWarehouse(entry.get_id("id"), entry.get_text("code"), entry.get_text("name"))


def parse_bin(entry: JsonObject) -> ErpBin:
    return ErpBin(
        id=entry.get_id("id"),
        code=entry.get_text("code"),
        label=entry.get_text("label", default=""),
        parent_name=entry.get_text("parentName", default=""),
    )


def parse_barcode(entry: JsonObject) -> ErpBarcode:
    pack_qty = entry.get_quantity("packQty", default=Decimal(1))
    if pack_qty <= 0:
        raise entry.build_error("packQty", "positive")
    return ErpBarcode(entry.get_text("code"), pack_qty)


def parse_item(entry: JsonObject) -> ErpItem:
    return ErpItem(
        id=entry.get_id("id"),
        number=entry.get_text("number", default=""),
        description=entry.get_text("description"),
        unit=normalize_unit(entry.get_text("unit")),
        barcodes=tuple(map(parse_barcode, entry.get_objects("barcodes"))),
        is_tracked=entry.get_value("isTracked", bool, default=False),
        is_archived=entry.get_value("isArchived", bool, default=False),
    )


def parse_stock(entry: JsonObject) -> ErpStock:
    return ErpStock(entry.get_id("binId"), entry.get_id("itemId"), entry.get_quantity("quantity"))


def parse_movement(entry: JsonObject) -> ErpMovement:
    return ErpMovement(
        reference=entry.get_id("reference"),
        item_id=entry.get_id("itemId"),
        occurred_at=entry.get_time("occurredAt"),
        quantity_change=entry.get_quantity("quantityChange"),
        is_count=entry.get_value("isCount", bool),
    )


def serialize_line(line: ErpBookingLine) -> dict[str, Any]:
    # A float keeps all digits of a quantity up to MAX_ABSOLUTE_QUANTITY with three decimals.
    return {
        "localId": str(line.local_id),
        "type": line.type,
        "warehouseId": line.warehouse_id,
        "binId": line.bin_id,
        "itemId": line.item_id,
        "quantity": float(line.quantity),
        "systemQty": float(line.system_qty),
        "targetBinId": line.target_bin_id,
        "reason": line.reason,
        "note": line.note,
    }


def match_results(body: JsonObject, lines: Sequence[ErpBookingLine]) -> dict[UUID, JsonObject]:
    """Return the entries of `results` that belong to `lines`, by `local_id`."""
    results = {entry.get_text("localId").lower(): entry for entry in body.get_objects("results")}
    local_ids = (line.local_id for line in lines)
    return {local_id: results[str(local_id)] for local_id in local_ids if str(local_id) in results}


def parse_confirmation(result: JsonObject) -> ErpConfirmation:
    return ErpConfirmation(result.get_id("erpRef"))


def parse_result(result: JsonObject) -> ErpConfirmation | ErpRejection:
    if not result.has_value("error"):
        return parse_confirmation(result)
    if result.has_value("erpRef"):
        raise result.build_error("erpRef", "null in a result with an error")
    error = result.get_object("error")
    code = error.get_text("code")
    return ErpRejection(
        code if code in SPECIFIC_REJECTION_CODES else REJECTED_CODE, error.get_text("message")
    )

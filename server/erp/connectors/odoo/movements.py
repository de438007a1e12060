"""Reads completed moves. A booking's `erp_ref` is the id of its `stock.move`."""

from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from erp.connectors.odoo.client import Domain, OdooClient, Record, select_fields
from erp.connectors.odoo.conversions import (
    format_datetime,
    parse_end_of_second,
    parse_ids,
    parse_quantity,
)
from erp.connectors.odoo.references import get_booking_key
from erp.values import ErpBookingLine, ErpConfirmation, ErpMovement

MOVE_LINE_FIELDS = select_fields(
    "move_id",
    "product_id",
    "date",
    "create_date",
    "quantity_product_uom",
    "location_id",
    "location_dest_id",
    "is_inventory",
)


def list_movements(
    client: OdooClient, bin_id: str, item_ids: Collection[str], since: datetime
) -> list[ErpMovement]:
    # A move names only the area that it picks from. Its move lines name the bins.
    since_text = format_datetime(since)
    domain = [
        *build_domain(bin_id, item_ids),
        *("|", ("date", ">=", since_text), ("create_date", ">=", since_text)),
    ]
    movements = [
        parse_movement(move_line, bin_id)
        for move_line in client.search_records("stock.move.line", domain, MOVE_LINE_FIELDS)
        if move_line["location_id"] != move_line["location_dest_id"]
    ]
    return sorted(movements, key=lambda movement: movement.occurred_at)


def parse_movement(move_line: Record, bin_id: str) -> ErpMovement:
    quantity = parse_quantity(move_line["quantity_product_uom"])
    return ErpMovement(
        reference=str(move_line["move_id"]),
        item_id=str(move_line["product_id"]),
        # A user can backdate a move, but it did not occur before its creation.
        occurred_at=parse_end_of_second(max(move_line["date"], move_line["create_date"])),
        quantity_change=quantity if str(move_line["location_dest_id"]) == bin_id else -quantity,
        is_count=move_line["is_inventory"],
    )


def find_bookings(
    client: OdooClient, submission_key: UUID, lines: Sequence[ErpBookingLine]
) -> dict[UUID, ErpConfirmation]:
    if not lines:
        return {}
    lines_by_item = {line.item_id: line for line in lines}
    keys = {get_booking_key(submission_key, line) for line in lines}
    domain = [
        *build_domain(lines[0].bin_id, lines_by_item),
        *["|"] * (len(keys) - 1),
        *[("reference", "like", key) for key in keys],
    ]
    fields = select_fields("product_id", "reference")
    confirmations = {}
    for move in client.search_records("stock.move", domain, fields):
        line = lines_by_item[str(move["product_id"])]
        if get_booking_key(submission_key, line) in move["reference"]:
            confirmations[line.local_id] = ErpConfirmation(erp_ref=str(move["id"]))
    return confirmations


def build_domain(bin_id: str, item_ids: Collection[str]) -> Domain:
    """Match the completed moves, or move lines, of `item_ids` into or out of `bin_id`."""
    location_ids = parse_ids([bin_id])
    return [
        ("state", "=", "done"),
        ("product_id", "in", parse_ids(item_ids)),
        *("|", ("location_id", "in", location_ids), ("location_dest_id", "in", location_ids)),
    ]

"""Books a transfer as an internal picking. Only the validation of a picking moves stock."""

from erp.connectors.odoo.client import OdooClient, Record, select_fields
from erp.connectors.odoo.errors import RefusedError
from erp.connectors.odoo.protocol import Command, get_dialog_model
from erp.connectors.odoo.quants import get_quants_by_item, has_stock_changed
from erp.connectors.odoo.references import describe_booking
from erp.connectors.odoo.rejections import (
    CONFIRMATION_REQUIRED,
    DEFERRED,
    STALE_STOCK,
    TRANSFER_CANCELLED,
    build_error_rejection,
)
from erp.connectors.odoo.versions import get_major_version
from erp.errors import PermissionDeniedError
from erp.values import ErpBookingLine, ErpRejection

PICKING_FIELDS = select_fields("state", move_ids=select_fields(move_line_ids=select_fields("id")))


def book_transfer(client: OdooClient, line: ErpBookingLine) -> ErpRejection | None:
    """Book `line`, or return its rejection."""
    if client.should_defer_lines():
        return DEFERRED
    try:
        picking = create_or_get_picking(client, line)
    except (RefusedError, PermissionDeniedError) as error:
        return build_error_rejection(error)
    if picking["state"] == "done":
        return None
    if picking["state"] == "cancel":
        return TRANSFER_CANCELLED
    link_move_lines(client, picking)
    rejection = validate_picking(client, picking["id"], line)
    if rejection:
        cancel_picking(client, picking["id"])
    return rejection


def create_or_get_picking(client: OdooClient, line: ErpBookingLine) -> Record:
    """Odoo refuses a duplicate name, so an earlier attempt's picking is reused."""
    values = build_picking_values(client, line)
    try:
        pickings: list[Record] = client.call_method(
            "stock.picking", "web_save", [], values, PICKING_FIELDS
        )
    except RefusedError:
        domain = [("name", "=", values["name"])]
        pickings = list(client.search_records("stock.picking", domain, PICKING_FIELDS))
        if not pickings:
            raise
    return pickings[0]


def build_picking_values(client: OdooClient, line: ErpBookingLine) -> Record:
    [warehouse] = client.search_records(
        "stock.warehouse",
        [("id", "=", int(line.warehouse_id))],
        select_fields("int_type_id", "company_id"),
    )
    assert line.target_bin_id is not None
    route = {
        "company_id": warehouse["company_id"],
        "location_id": int(line.bin_id),
        "location_dest_id": int(line.target_bin_id),
    }
    product = {"product_id": int(line.item_id), "picked": True}
    move = {
        **route,
        **product,
        "product_uom_qty": float(line.quantity),
        # Without a move line, Odoo chooses the bins itself, among the children of these two.
        "move_line_ids": [
            (Command.CREATE, 0, {**route, **product, "quantity": float(line.quantity)})
        ],
    }
    if get_major_version(client) == 18:
        move["name"] = describe_booking(line)
    return {
        **route,
        "name": f"Tallybin/{line.local_id}",
        "origin": describe_booking(line),
        "picking_type_id": warehouse["int_type_id"],
        "move_ids": [(Command.CREATE, 0, move)],
    }


def link_move_lines(client: OdooClient, picking: Record) -> None:
    """A picking does not list the move lines that were created through its moves."""
    move_line_ids = [line["id"] for move in picking["move_ids"] for line in move["move_line_ids"]]
    client.call_method("stock.move.line", "write", move_line_ids, {"picking_id": picking["id"]})


def validate_picking(
    client: OdooClient, picking_id: int, line: ErpBookingLine
) -> ErpRejection | None:
    # Odoo would move more than the bin holds, and leave a negative stock.
    if has_stock_changed(line, get_quants_by_item(client, [line])[line.item_id]):
        return STALE_STOCK
    try:
        result = client.call_method(
            "stock.picking",
            "button_validate",
            [picking_id],
            context={"skip_backorder": True},
            is_submission=True,
        )
    except (RefusedError, PermissionDeniedError) as error:
        return build_error_rejection(error)
    return CONFIRMATION_REQUIRED if get_dialog_model(result) else None


def cancel_picking(client: OdooClient, picking_id: int) -> None:
    """An open picking reserves stock, and a stock user may not delete it."""
    client.call_method("stock.picking", "action_cancel", [picking_id])
    # The next attempt of a stale line needs the name.
    values = {"name": f"Tallybin/cancelled/{picking_id}"}
    client.call_method("stock.picking", "write", [picking_id], values)

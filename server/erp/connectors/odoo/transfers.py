"""Books a transfer as an internal picking: one call creates it and a second one validates it."""

from erp.connectors.odoo.client import OdooClient, Record, select_fields
from erp.connectors.odoo.errors import RefusedError
from erp.connectors.odoo.protocol import Command, get_dialog_model
from erp.connectors.odoo.quants import get_quants_by_item, has_stock_changed
from erp.connectors.odoo.references import describe_booking
from erp.connectors.odoo.rejections import (
    CONFIRMATION_REQUIRED,
    STALE_STOCK,
    TRANSFER_CANCELLED,
    build_error_rejection,
)
from erp.connectors.odoo.versions import get_major_version
from erp.errors import PermissionDeniedError
from erp.values import ErpBookingLine, ErpRejection


def book_transfer(client: OdooClient, line: ErpBookingLine) -> ErpRejection | None:
    """Book `line`, or return its rejection."""
    try:
        picking = create_or_get_picking(client, line)
    except (RefusedError, PermissionDeniedError) as error:
        return build_error_rejection(error)
    if picking["state"] == "done":
        return None
    if picking["state"] == "cancel":
        return TRANSFER_CANCELLED
    rejection = validate_picking(client, picking["id"], line)
    if rejection:
        # An open picking reserves stock, and anyone could validate it in Odoo.
        client.call_method("stock.picking", "unlink", [picking["id"]])
    return rejection


def create_or_get_picking(client: OdooClient, line: ErpBookingLine) -> Record:
    """Odoo refuses a duplicate name, so an earlier attempt's picking is reused."""
    values = build_picking_values(client, line)
    try:
        return {"id": client.call_method("stock.picking", "create", values), "state": "draft"}
    except RefusedError:
        domain = [("name", "=", values["name"])]
        picking = next(client.search_records("stock.picking", domain, select_fields("state")), None)
        if picking is None:
            raise
        return picking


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

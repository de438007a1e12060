"""Rejects the lines that Odoo would accept and then book wrongly, round or double."""

from collections.abc import Sequence
from decimal import Decimal
from functools import cached_property

from erp.connectors.odoo import rejections
from erp.connectors.odoo.client import OdooClient, select_fields
from erp.connectors.odoo.conversions import parse_ids
from erp.connectors.odoo.items import is_tracked
from erp.connectors.odoo.quants import get_quants_by_item, has_stock_changed
from erp.connectors.odoo.references import TRANSFER_TYPE
from erp.units import normalize_unit
from erp.values import PIECE_UNIT, ErpBookingLine, ErpRejection

PRODUCT_FIELDS = select_fields("is_storable", "tracking", uom_id=select_fields("name", "rounding"))

# Odoo would add a count to the stock in such a quant, instead of replacing it.
REJECTIONS_BY_QUANT_FIELD = {
    "lot_id": rejections.TRACKED_ITEM,
    "package_id": rejections.PACKAGED_STOCK,
    "owner_id": rejections.CONSIGNED_STOCK,
}


class LineValidator:
    """Reads the records that `lines` refer to. Odoo's searches omit the archived ones."""

    def __init__(self, client: OdooClient, lines: Sequence[ErpBookingLine]) -> None:
        self.client = client
        bin_ids = {lines[0].bin_id} | {line.target_bin_id for line in lines if line.target_bin_id}
        location_domain = [
            ("id", "in", parse_ids(bin_ids)),
            ("warehouse_id", "in", parse_ids([lines[0].warehouse_id])),
            ("usage", "=", "internal"),
        ]
        locations = client.search_records("stock.location", location_domain, select_fields("id"))
        self.bin_ids = {str(location["id"]) for location in locations}
        product_domain = [("id", "in", parse_ids(line.item_id for line in lines))]
        products = client.search_records("product.product", product_domain, PRODUCT_FIELDS)
        self.products = {str(product["id"]): product for product in products}
        self.quants_by_item = get_quants_by_item(client, lines)

    def validate_line(self, line: ErpBookingLine) -> ErpRejection | None:
        return (
            self.validate_bins(line)
            or self.validate_item(line)
            or self.validate_quantity(line)
            or self.validate_stock(line)
        )

    def validate_bins(self, line: ErpBookingLine) -> ErpRejection | None:
        if line.bin_id not in self.bin_ids:
            return rejections.UNKNOWN_BIN
        if line.type == TRANSFER_TYPE and line.target_bin_id not in self.bin_ids:
            return rejections.UNKNOWN_TARGET_BIN
        return None

    def validate_item(self, line: ErpBookingLine) -> ErpRejection | None:
        product = self.products.get(line.item_id)
        if product is None:
            return rejections.UNKNOWN_ITEM
        if not product["is_storable"]:
            return rejections.NOT_STORABLE
        return rejections.TRACKED_ITEM if is_tracked(product) else None

    def validate_quantity(self, line: ErpBookingLine) -> ErpRejection | None:
        unit = self.products[line.item_id]["uom_id"]
        if line.quantity < 0:
            return rejections.NEGATIVE_QUANTITY
        step = Decimal(str(unit["rounding"]))
        if line.quantity % 1:
            if normalize_unit(unit["name"]) == PIECE_UNIT:
                return rejections.WHOLE_NUMBER_REQUIRED
            step = max(step, self.database_step)
        if line.quantity % step:
            return rejections.build_precision_rejection(step.normalize(), unit["name"])
        return None

    def validate_stock(self, line: ErpBookingLine) -> ErpRejection | None:
        quants = self.quants_by_item[line.item_id]
        for field_name, rejection in REJECTIONS_BY_QUANT_FIELD.items():
            if any(quant[field_name] and quant["quantity"] for quant in quants):
                return rejection
        if has_stock_changed(line, quants):
            return rejections.STALE_STOCK
        if line.type == TRANSFER_TYPE and line.quantity > line.system_qty:
            return rejections.INSUFFICIENT_STOCK
        return None

    @cached_property
    def database_step(self) -> Decimal:
        """The database's "Decimal Accuracy". In Odoo 18 it can be coarser than a unit's step."""
        fields = self.client.call_method("stock.move.line", "fields_get", ["quantity"], ["digits"])
        _, decimal_places = fields["quantity"]["digits"]
        return Decimal(1).scaleb(-decimal_places)

from decimal import Decimal

from erp.connectors.odoo.connector import OdooConnector
from erp.tests.contract.harness import ErpHarness

STAGE_CALL = "stock.inventory.adjustment.name/web_save"
APPLY_CALL = "stock.inventory.adjustment.name/action_apply"
CREATE_PICKING_CALL = "stock.picking/web_save"
VALIDATE_PICKING_CALL = "stock.picking/button_validate"
UNIT_EXTERNAL_IDS = {"pcs": "uom.product_uom_unit", "kg": "uom.product_uom_kgm"}


class OdooHarness(ErpHarness):
    """The connector's calls pass through `proxy`. Those of `admin` do not."""

    connector_class = OdooConnector
    locked_bin_code = "not_permitted"

    def __init__(self, admin, proxy):
        self.admin = admin
        self.proxy = proxy
        self.host = proxy.host
        self.options = admin.options
        self.warehouse_id = str(admin.warehouse["id"])
        self.rule_ids = []

    def get_credentials(self, role):
        return self.admin.credentials[role]

    def create_bin(self, code, **values):
        defaults = {"name": code, "location_id": self.admin.warehouse["lot_stock_id"]}
        return str(self.admin.create_record("stock.location", **defaults | values))

    def create_item(self, number, description, unit, barcodes, is_tracked):
        item_id = self.admin.create_record(
            "product.product",
            default_code=number,
            name=description,
            is_storable=True,
            uom_id=self.admin.resolve_external_id(UNIT_EXTERNAL_IDS[unit]),
            tracking="lot" if is_tracked else "none",
        )
        for barcode in barcodes:
            if barcode.pack_qty == 1:
                self.admin.update_record("product.product", item_id, barcode=barcode.code)
            else:
                self.admin.add_pack_barcode(item_id, barcode)
        return str(item_id)

    def rename_item(self, item_id, description):
        self.admin.update_record("product.product", item_id, name=description)

    def archive_item(self, item_id):
        self.admin.update_record("product.product", item_id, active=False)

    def archive_bin(self, bin_id):
        self.admin.update_record("stock.location", bin_id, active=False)

    def lock_bin(self, bin_id):
        self.forbid_moves(location_id=bin_id, location_dest_id=bin_id)

    def forbid_moves(self, **ids_by_field):
        """Add a record rule that refuses a move with any of these values."""
        domain = [(name, "!=", int(record_id)) for name, record_id in ids_by_field.items()]
        model_id = self.admin.resolve_external_id("stock.model_stock_move")
        self.rule_ids.append(
            self.admin.create_record("ir.rule", model_id=model_id, domain_force=repr(domain))
        )

    def move_stock(self, bin_id, item_id, quantity_change):
        self.admin.move_stock(bin_id, item_id, quantity_change)

    def add_quant(self, bin_id, item_id, quantity, **values):
        values |= {"location_id": int(bin_id), "product_id": int(item_id), "quantity": quantity}
        return self.admin.create_record("stock.quant", **values)

    def find_item_records(self, model, item_id, *field_names, **values):
        return self.admin.find_records(model, field_names, product_id=int(item_id), **values)

    def call_quant_method(self, method, line):
        quants = self.find_item_records("stock.quant", line.item_id, location_id=int(line.bin_id))
        self.admin.client.call_method("stock.quant", method, [quant["id"] for quant in quants])

    def delete_empty_quants(self):
        """Odoo does so whenever a user opens the Physical Inventory list."""
        self.admin.client.call_method("stock.quant", "action_view_inventory")

    def has_staged_count(self, item_id):
        return bool(self.find_item_records("stock.quant", item_id, inventory_quantity_set=True))

    def get_quantity(self, bin_id, item_id):
        quants = self.find_item_records("stock.quant", item_id, "quantity", location_id=int(bin_id))
        return round(Decimal(sum(quant["quantity"] for quant in quants)), 6)

    def count_movements(self, item_id):
        return len(self.find_item_records("stock.move.line", item_id, state="done"))

    def expire_session(self, session_token):
        self.create_connector(session_token).end_session()

    def drop_submission_response(self):
        self.proxy.drop_response(APPLY_CALL)
        self.proxy.drop_response(VALIDATE_PICKING_CALL)

    def close(self):
        if self.rule_ids:
            self.admin.client.call_method("ir.rule", "unlink", self.rule_ids)

"""Creates test data through Odoo's API, in the same way in a real and in a fake Odoo."""

import secrets

from dev.stack.certificates import CA_FILE
from erp.connectors.odoo.client import OdooClient, select_fields
from erp.connectors.odoo.connector import OdooConnector
from erp.connectors.odoo.protocol import Command
from erp.connectors.odoo.versions import get_major_version
from erp.tests.contract.helpers import generate_code
from erp.tests.odoo.fake.seed import GROUPS_FIELDS

TIMEOUT_SECONDS = 24 * 60 * 60
GROUPS_BY_ROLE = {
    "operator": "stock.group_stock_user",
    "lead": "stock.group_stock_manager",
    "office": "base.group_user",
}


class OdooAdmin:
    """An administrator's session, with a new warehouse and a new user for each role."""

    def __init__(self, host, database, username, password):
        self.options = {"database": database, "ca_file": str(CA_FILE)}
        connector = OdooConnector(host, self.options, TIMEOUT_SECONDS)
        connector.authenticate_user(username, password)
        self.client = OdooClient(connector)
        self.version = get_major_version(self.client)
        self.credentials = {role: self.create_user(role) for role in GROUPS_BY_ROLE}
        name = generate_code()
        warehouse_id = self.create_record("stock.warehouse", name=name, code=name[-5:])
        [self.warehouse] = self.find_records(
            "stock.warehouse", ["lot_stock_id", "in_type_id", "out_type_id"], id=warehouse_id
        )

    def create_record(self, model, **values):
        return self.client.call_method(model, "create", values)

    def update_record(self, model, record_id, **values):
        self.client.call_method(model, "write", [int(record_id)], values)

    def find_records(self, model, field_names, **values):
        domain = [(name, "=", value) for name, value in values.items()]
        return list(self.client.search_records(model, domain, select_fields(*field_names)))

    def resolve_external_id(self, external_id):
        module, name = external_id.split(".")
        return self.client.call_method("ir.model.data", "check_object_reference", module, name)[1]

    def create_user(self, role, **values):
        """Return the new user's username and password."""
        username, password = generate_code(), secrets.token_urlsafe()
        group_id = self.resolve_external_id(GROUPS_BY_ROLE[role])
        values[GROUPS_FIELDS[self.version]] = [(Command.LINK, group_id)]
        self.create_record("res.users", name=username, login=username, password=password, **values)
        return username, password

    def create_unit(self, name, rounding):
        """In Odoo 19, every unit has the rounding of the database."""
        if self.version == 19:
            return self.create_record("uom.uom", name=name)
        category_id = self.create_record("uom.category", name=name)
        return self.create_record("uom.uom", name=name, rounding=rounding, category_id=category_id)

    def add_pack_barcode(self, item_id, barcode):
        values = {"product_id": int(item_id), "barcode": barcode.code}
        quantity = float(barcode.pack_qty)
        if self.version == 18:
            self.create_record("product.packaging", name="Pack", qty=quantity, **values)
            return
        [product] = self.find_records("product.product", ["uom_id"], id=int(item_id))
        unit_id = self.create_record(
            "uom.uom", name="Pack", relative_factor=quantity, relative_uom_id=product["uom_id"]
        )
        self.create_record("product.uom", uom_id=unit_id, **values)

    def move_stock(self, bin_id, item_id, quantity_change):
        """As in Odoo's own pickings, only the move line names the bin."""
        is_receipt = quantity_change > 0
        inner_field = "location_dest_id" if is_receipt else "location_id"
        outer_field = "location_id" if is_receipt else "location_dest_id"
        route = {
            inner_field: self.warehouse["lot_stock_id"],
            outer_field: self.resolve_external_id("stock.stock_location_customers"),
        }
        quantity = float(abs(quantity_change))
        shared_values = {**route, "product_id": int(item_id), "picked": True}
        move_line = {**shared_values, "quantity": quantity, inner_field: int(bin_id)}
        move = {**shared_values, "product_uom_qty": quantity}
        move["move_line_ids"] = [(Command.CREATE, 0, move_line)]
        if self.version == 18:
            move["name"] = "Outside movement"
        picking_id = self.create_record(
            "stock.picking",
            picking_type_id=self.warehouse["in_type_id" if is_receipt else "out_type_id"],
            move_ids=[(Command.CREATE, 0, move)],
            **route,
        )
        self.client.call_method("stock.picking", "button_validate", [picking_id])

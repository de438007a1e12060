"""The models of each Odoo version. A field is declared by its default value or by a relation."""

from collections.abc import Callable
from dataclasses import dataclass

REQUIRED = object()


@dataclass
class Many2one:
    model: str


@dataclass
class Many2many:
    model: str


@dataclass
class One2many:
    model: str
    inverse_field: str


@dataclass
class Computed:
    """`compute` takes the database and the record."""

    compute: Callable


def relate_field(path):
    return Computed(lambda database, record: database.get_path_values(record, path)[0])


def compute_factor(database, unit):
    reference_factors = database.get_path_values(unit, "relative_uom_id.factor") or [1.0]
    return unit["relative_factor"] * reference_factors[0]


def compute_warehouse_id(database, location):
    for warehouse in database.search("stock.warehouse", view_location_id=location["id"]):
        return warehouse["id"]
    return (database.get_path_values(location, "location_id.warehouse_id") or [False])[0]


def declare_optional(*field_names):
    return dict.fromkeys(field_names, False)


ROUTE = {"location_id": Many2one("stock.location"), "location_dest_id": Many2one("stock.location")}
PRODUCT = {"product_id": Many2one("product.product")}

SHARED_SCHEMA = {
    "ir.model.data": {"module": REQUIRED, "name": REQUIRED, "model": REQUIRED, "res_id": REQUIRED},
    "ir.model": {"model": REQUIRED},
    "ir.rule": {"model_id": Many2one("ir.model"), "domain_force": REQUIRED},
    "res.groups": {"implied_ids": Many2many("res.groups")},
    "res.partner": {"name": REQUIRED},
    "res.users": {
        **{"name": REQUIRED, "login": REQUIRED, "password": REQUIRED, "lang": "en_US"},
        **declare_optional("email", "totp_secret"),
    },
    "auth_totp.wizard": {"user_id": Many2one("res.users"), "secret": REQUIRED, "code": False},
    "res.users.identitycheck": {"wizard_id": Many2one("auth_totp.wizard"), "password": False},
    "uom.uom": {"name": REQUIRED, "rounding": 0.01},
    "product.product": {
        **{"name": REQUIRED, "display_name": relate_field("name"), "active": True},
        **{"tracking": "none", "uom_id": Many2one("uom.uom")},
        **declare_optional("default_code", "barcode", "is_storable"),
    },
    "stock.warehouse": {
        **{"name": REQUIRED, "code": REQUIRED, "company_id": 1},
        **{"in_type_id": 1, "out_type_id": 2, "int_type_id": 3},
        **dict.fromkeys(["view_location_id", "lot_stock_id"], Many2one("stock.location")),
    },
    "stock.location": {
        **{"name": REQUIRED, "complete_name": REQUIRED, "usage": "internal", "active": True},
        **{"barcode": False, "location_id": Many2one("stock.location")},
        "warehouse_id": Computed(compute_warehouse_id),
    },
    "stock.lot": {"name": REQUIRED, **PRODUCT},
    "stock.quant": {
        **{"location_id": Many2one("stock.location"), **PRODUCT},
        **dict.fromkeys(["quantity", "inventory_quantity", "inventory_diff_quantity"], 0.0),
        **declare_optional("inventory_quantity_set", "lot_id", "package_id", "owner_id"),
    },
    "stock.inventory.adjustment.name": {
        "inventory_adjustment_name": REQUIRED,
        "quant_ids": Many2many("stock.quant"),
    },
    "stock.picking": {
        **{"state": "draft", "picking_type_id": REQUIRED, "company_id": 1, **ROUTE},
        **declare_optional("name", "origin"),
        "move_ids": One2many("stock.move", "picking_id"),
    },
    "stock.move": {
        **{"state": "draft", "product_uom_qty": REQUIRED, "company_id": 1, **ROUTE, **PRODUCT},
        **declare_optional("reference", "picked", "is_inventory", "picking_id"),
        "move_line_ids": One2many("stock.move.line", "move_id"),
    },
    "stock.move.line": {
        **{"move_id": Many2one("stock.move"), "quantity": REQUIRED, **ROUTE, **PRODUCT},
        **declare_optional("date", "picked", "company_id", "picking_id"),
        **{name: relate_field(f"move_id.{name}") for name in ("state", "is_inventory")},
        "quantity_product_uom": relate_field("quantity"),
    },
}

SCHEMA_ADDITIONS = {
    18: {
        "res.users": {"groups_id": Many2many("res.groups")},
        "uom.category": {"name": REQUIRED},
        "uom.uom": {"factor": 1.0, "category_id": Many2one("uom.category")},
        "product.product": {"packaging_ids": One2many("product.packaging", "product_id")},
        "product.packaging": {"name": REQUIRED, "barcode": False, "qty": 1.0, **PRODUCT},
        "stock.move": {"name": REQUIRED},
        "stock.quant.package": {"name": REQUIRED},
    },
    19: {
        "res.users": {"group_ids": Many2many("res.groups")},
        "uom.uom": {
            "relative_factor": 1.0,
            "relative_uom_id": Many2one("uom.uom"),
            "factor": Computed(compute_factor),
        },
        "product.product": {"product_uom_ids": One2many("product.uom", "product_id")},
        "product.uom": {"barcode": REQUIRED, "uom_id": Many2one("uom.uom"), **PRODUCT},
        "stock.package": {"name": REQUIRED},
    },
}


def build_schema(version):
    additions = SCHEMA_ADDITIONS[version]
    automatic_fields = declare_optional("id", "create_date", "write_date")
    return {
        model: automatic_fields | SHARED_SCHEMA.get(model, {}) | additions.get(model, {})
        for model in SHARED_SCHEMA | additions
    }

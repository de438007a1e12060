from erp.tests.odoo.fake.stock import StockDatabase

GROUPS_FIELDS = {18: "groups_id", 19: "group_ids"}


def create_database(version, admin_username, admin_password):
    """Return a database with the records that a new Odoo with the Inventory app has."""
    database = StockDatabase(version)

    def create_named_record(external_id, model, /, **values):
        module, name = external_id.split(".")
        record_id = database.create(model, **values)["id"]
        database.create("ir.model.data", module=module, name=name, model=model, res_id=record_id)
        return record_id

    implied_groups = []
    for group in ("base.group_user", "stock.group_stock_user", "stock.group_stock_manager"):
        implied_groups = [(4, create_named_record(group, "res.groups", implied_ids=implied_groups))]
    admin = database.create(
        "res.users", name="Admin", login=admin_username, password=admin_password
    )
    database.write(admin, **{GROUPS_FIELDS[version]: implied_groups})

    kilogram_factor = {"relative_factor": 1000.0} if version == 19 else {}
    create_named_record("uom.product_uom_kgm", "uom.uom", name="kg", **kilogram_factor)
    create_named_record("uom.product_uom_unit", "uom.uom", name="Units")
    create_named_record("stock.model_stock_move", "ir.model", model="stock.move")
    create_named_record(
        "stock.stock_location_customers", "stock.location", name="Customers", usage="customer"
    )
    database.create("stock.location", name="Inventory adjustment", usage="inventory")
    return database

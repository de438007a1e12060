"""The model methods that /web/dataset/call_kw serves."""

from erp.tests.odoo.fake.errors import OdooError
from erp.tests.odoo.fake.seed import GROUPS_FIELDS
from erp.tests.odoo.fake.stock import DECIMAL_PLACES


def call_method(database, user, model, method, args, kwargs):
    context = kwargs.get("context", {})
    match model, method, args:
        case _, "web_search_read", []:
            return search_records(database, model, **kwargs)
        case _, "create", [values]:
            return database.create(model, **values)["id"]
        case _, "web_save", [[], values, specification]:
            if "quant_ids" in values and not context.get("inventory_mode"):
                raise OdooError("AccessError", "You are not allowed to create quants.")
            return [database.read(database.create(model, **values), specification)]
        case "stock.move.line", "fields_get", [["quantity"], ["digits"]]:
            return {"quantity": {"digits": [16, DECIMAL_PLACES]}}
        case "ir.model.data", "check_object_reference", [module, name]:
            [entry] = database.search(model, module=module, name=name)
            return [entry["model"], entry["res_id"]]
        case "res.users", "context_get", []:
            return {"lang": user["lang"], "tz": False, "uid": user["id"]}
        case "stock.quant", "action_view_inventory", []:
            return database.delete_empty_quants()
    records = [database.get_record(model, record_id) for record_id in args[0]]
    return call_record_method(database, user, records, (model, method, args[1:]))


def call_record_method(database, user, records, call):
    match call:
        case _, "read", [field_names]:
            return [database.read(record, {name: {} for name in field_names}) for record in records]
        case _, "write", [values]:
            for record in records:
                database.write(record, **values)
            return True
        case "ir.rule", "unlink", []:
            for record in records:
                database.delete(record)
            return True
        case "res.users", "has_group", [external_id]:
            return has_group(database, *records, external_id)
        case "auth_totp.wizard", "enable", []:
            check = database.create("res.users.identitycheck", wizard_id=records[0]["id"])
            return {"res_model": check["_model"], "res_id": check["id"]}
        case "res.users.identitycheck", "run_check", []:
            [secret] = database.get_path_values(*records, "wizard_id.secret")
            return database.write(user, totp_secret=secret)
        case "stock.inventory.adjustment.name", "action_apply", []:
            return database.apply_wizard(*records, user)
        case "stock.quant", "action_apply_inventory", []:
            return database.apply_counts(records, "Product Quantity Updated")
        case "stock.quant", "action_clear_inventory_quantity", []:
            return database.clear_counts(records)
        case "stock.picking", "button_validate", []:
            return database.validate_picking(*records)
        case "stock.picking", "action_cancel", []:
            return database.write(*records, state="cancel")
    raise OdooError("builtins.AttributeError", f"The method does not exist: {call}")


def search_records(database, model, domain, specification, order, limit, count_limit, context):
    assert order == "id"
    if "active" in database.schema[model] and context.get("active_test", True):
        domain = [("active", "=", True), *domain]
    records = database.search(model, domain)
    page = [database.read(record, specification) for record in records[:limit]]
    return {"length": max(len(page), min(len(records), count_limit)), "records": page}


def has_group(database, user, external_id):
    module, name = external_id.split(".")
    [entry] = database.search("ir.model.data", module=module, name=name)
    groups = database.get_related(user, GROUPS_FIELDS[database.version])
    return any(entry["res_id"] in (group["id"], *group["implied_ids"]) for group in groups)

"""The behaviour of Odoo's stock module, including what it accepts without a check.

Like Odoo, it books into archived bins and items, accepts negative counts and fractions of a piece,
rounds to two decimals, moves more than a bin holds, and adds a count to packaged or owned stock.
"""

from ast import literal_eval

from erp.tests.odoo.fake.database import Database, format_current_time
from erp.tests.odoo.fake.errors import OdooError

DECIMAL_PLACES = 2


def build_dialog(model):
    return {"type": "ir.actions.act_window", "target": "new", "res_model": model}


class StockDatabase(Database):
    def create(self, model, /, **values):
        match model:
            case "stock.warehouse":
                view = self.create("stock.location", name=values["code"], usage="view")
                stock = self.create("stock.location", name="Stock", location_id=view["id"])
                values |= {"view_location_id": view["id"], "lot_stock_id": stock["id"]}
            case "stock.location":
                parents = self.search(model, id=values.get("location_id"))
                names = [parent["complete_name"] for parent in parents] + [values["name"]]
                values["complete_name"] = "/".join(names)
            case "stock.quant" if "inventory_quantity" in values:
                quant = self.get_or_create_quant(values["location_id"], values["product_id"])
                self.write(quant, **values)
                return quant
            case "stock.picking" if self.search(model, name=values.get("name")):
                raise OdooError("ValidationError", "Reference must be unique per company!")
        record = super().create(model, **values)
        self.enforce_rules(record)
        return record

    def write(self, record, /, **values):
        if "inventory_quantity" in values:
            counted = round(values["inventory_quantity"], DECIMAL_PLACES)
            values |= {
                "inventory_quantity": counted,
                "inventory_diff_quantity": round(counted - record["quantity"], DECIMAL_PLACES),
                "inventory_quantity_set": True,
            }
        super().write(record, **values)

    def enforce_rules(self, record):
        for rule in self.search("ir.rule", [("model_id.model", "=", record["_model"])]):
            if not self.match_domain(record, literal_eval(rule["domain_force"])):
                raise OdooError("AccessError", "Looks like you have stumbled upon secret records.")

    def get_or_create_quant(self, location_id, product_id):
        if not self.get_record("product.product", product_id)["is_storable"]:
            raise OdooError("ValidationError", "Quants cannot be created for consumables.")
        values = {"location_id": location_id, "product_id": product_id}
        quants = self.search(
            "stock.quant", lot_id=False, package_id=False, owner_id=False, **values
        )
        return quants[0] if quants else self.create("stock.quant", **values)

    def complete_move(self, move, reference):
        self.write(move, state="done", reference=reference)
        self.enforce_rules(move)
        for line in self.get_related(move, "move_line_ids"):
            line["date"] = format_current_time()
            for field_name, sign in (("location_id", -1), ("location_dest_id", 1)):
                quant = self.get_or_create_quant(line[field_name], line["product_id"])
                quant["quantity"] += sign * round(line["quantity"], DECIMAL_PLACES)

    def validate_picking(self, picking):
        if picking["state"] == "done" and self.version == 18:
            raise OdooError("UserError", "This transfer has already been validated.")
        if picking["state"] != "done":
            for move in self.get_related(picking, "move_ids"):
                self.complete_move(move, picking["name"])
            picking["state"] = "done"
        return True

    def apply_wizard(self, wizard, user):
        quants = self.get_related(wizard, "quant_ids")
        suffix = f" ({user['name']})" if self.version == 18 else ""
        return self.apply_counts(
            [quant for quant in quants if quant["inventory_quantity_set"]],
            wizard["inventory_adjustment_name"] + suffix,
        )

    def apply_counts(self, quants, reference):
        for quant in quants:
            staged_stock = quant["inventory_quantity"] - quant["inventory_diff_quantity"]
            is_outdated = round(staged_stock - quant["quantity"], DECIMAL_PLACES) != 0
            if quant["inventory_quantity_set"] and is_outdated:
                return build_dialog("stock.inventory.conflict")
            is_tracked = self.get_path_values(quant, "product_id.tracking") != ["none"]
            if is_tracked and not quant["lot_id"] and self.version == 18:
                return build_dialog("stock.track.confirmation")
        for quant in quants:
            if self.version == 19:
                # An unset count is applied as a count of 0.
                self.write(quant, inventory_quantity=quant["inventory_quantity"])
            self.complete_move(self.create_count_move(quant), reference)
        return self.clear_counts(quants)

    def create_count_move(self, quant):
        [loss_location] = self.search("stock.location", usage="inventory")
        difference = quant["inventory_diff_quantity"]
        values = {
            "product_id": quant["product_id"],
            "location_id": loss_location["id"] if difference > 0 else quant["location_id"],
            "location_dest_id": quant["location_id"] if difference > 0 else loss_location["id"],
        }
        return self.create(
            "stock.move",
            is_inventory=True,
            product_uom_qty=abs(difference),
            move_line_ids=[(0, 0, {"quantity": abs(difference), **values})],
            **values | ({"name": "Count"} if self.version == 18 else {}),
        )

    def clear_counts(self, quants):
        for quant in quants:
            quant.update(
                inventory_quantity=0.0, inventory_diff_quantity=0.0, inventory_quantity_set=False
            )

    def delete_empty_quants(self):
        for quant in self.search("stock.quant", quantity=0, inventory_quantity=0):
            self.delete(quant)

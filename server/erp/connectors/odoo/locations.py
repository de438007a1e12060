from collections import Counter

from erp.connectors.odoo.client import OdooClient, Record, select_fields
from erp.connectors.odoo.conversions import parse_ids
from erp.values import ErpBin, ErpWarehouse


def list_warehouses(client: OdooClient) -> list[ErpWarehouse]:
    """Odoo returns the warehouses of the user's companies."""
    return [
        ErpWarehouse(id=str(warehouse["id"]), code=warehouse["code"], name=warehouse["name"])
        for warehouse in client.search_records("stock.warehouse", [], select_fields("code", "name"))
    ]


def list_bins(client: OdooClient, warehouse_id: str) -> list[ErpBin]:
    domain = [("warehouse_id", "in", parse_ids([warehouse_id])), ("usage", "=", "internal")]
    fields = select_fields("name", "complete_name", "barcode", "location_id")
    locations = {
        location["id"]: location
        for location in client.search_records("stock.location", domain, fields)
    }
    name_counts = Counter(location["name"].casefold() for location in locations.values())
    return [
        ErpBin(
            id=str(location["id"]),
            code=get_bin_code(location, name_counts),
            label=location["barcode"] or location["complete_name"],
            parent_name=get_parent_name(location, locations),
        )
        for location in locations.values()
    ]


def get_bin_code(location: Record, name_counts: Counter[str]) -> str:
    """Names such as "Shelf 1" repeat in every aisle, and then only the path identifies a bin."""
    is_unique = name_counts[location["name"].casefold()] == 1
    return str(location["name"] if is_unique else location["complete_name"])


def get_parent_name(location: Record, locations: dict[int, Record]) -> str:
    """A top-level location such as "Stock" contains all bins, so it is no aisle."""
    parent = locations.get(location["location_id"])
    return parent["name"] if parent and parent["location_id"] in locations else ""

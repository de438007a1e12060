"""The stand-in's default data: three warehouses of an industrial supplier, and the test logins."""

import json
import random
from collections.abc import Iterator
from dataclasses import dataclass
from decimal import Decimal
from itertools import count, product
from pathlib import Path
from typing import Any

from dev.fake_erp.model import FakeErp
from dev.fake_erp.records import Bin, Item, Warehouse
from dev.seed.barcodes import build_barcodes

SEED_DIRECTORY = Path(__file__).parent
LOGINS = json.loads((SEED_DIRECTORY / "logins.json").read_bytes())
CATALOG = json.loads((SEED_DIRECTORY / "items.json").read_bytes(), parse_float=Decimal)

# Code, name, aisles and shelves per aisle.
WAREHOUSES = [
    ("W01", "Central warehouse", "ABCD", 12),
    ("W02", "Spare parts", "S", 6),
    ("W03", "Returns and quarantine", "R", 3),
]
# Tests rely on the exact contents of these bins, which items.json lists.
FIXED_BIN_CODES = {"B-07", "B-08", "B-09", "D-12"}


@dataclass(frozen=True, slots=True)
class Variant:
    """One combination of the options of an item family in items.json."""

    description: str
    unit: str
    pack_qty: int | None
    max_stock: int


def add_warehouse_data(erp: FakeErp) -> None:
    add_base_data(erp)
    add_item_families(erp)


def add_base_data(erp: FakeErp) -> None:
    """Add the logins, the bins, and the items that items.json lists individually."""
    for login in LOGINS["users"]:
        erp.add_user(
            login["username"],
            password=LOGINS["password"],
            display_name=login["displayName"],
            email=login.get("email", ""),
            roles=list(login["roles"]),
            warehouse_codes=list(login["warehouseCodes"]),
        )
    for code, name, aisles, shelf_count in WAREHOUSES:
        warehouse = Warehouse(erp.get_warehouse_id(code), code, name)
        erp.warehouses[warehouse.id] = warehouse
        for aisle, shelf in product(aisles, range(1, shelf_count + 1)):
            add_shelf(erp, code, aisle, shelf)
    erp.set_bin_lock("C-01", True)
    for entry in CATALOG["items"]:
        add_listed_item(erp, entry)


def add_shelf(erp: FakeErp, warehouse_code: str, aisle: str, shelf: int) -> Bin:
    label = f"Aisle {aisle}, shelf {shelf}"
    return erp.add_bin(warehouse_code, f"{aisle}-{shelf:02}", label=label, parent_name=aisle)


def add_listed_item(erp: FakeErp, entry: dict[str, Any]) -> None:
    serial_number = int(entry.get("sharesBarcodeWith", entry["number"]))
    item = erp.add_item(
        entry["number"],
        entry["description"],
        unit=entry.get("unit", "pcs"),
        barcodes=build_barcodes(serial_number, entry.get("packQty")),
        is_tracked=entry.get("isTracked", False),
    )
    for bin_code, quantity in entry["stock"].items():
        erp.stock[erp.get_bin_id(bin_code)][item.id] = Decimal(quantity)


def add_item_families(erp: FakeErp) -> None:
    """Spread the variants evenly over the bins, so that a family occupies adjacent ones."""
    generator = random.Random(1)
    variants = list(iterate_variants())
    bins = [stock_bin for stock_bin in erp.bins.values() if stock_bin.code not in FIXED_BIN_CODES]
    numbers = (number for number in count(1001) if erp.get_item_id(str(number)) not in erp.items)
    for index, variant in enumerate(variants):
        item = add_variant(erp, next(numbers), variant)
        stock_bin = bins[index * len(bins) // len(variants)]
        erp.stock[stock_bin.id][item.id] = generate_quantity(generator, variant)


def iterate_variants() -> Iterator[Variant]:
    for family in CATALOG["families"]:
        for options in product(*family["options"]):
            yield Variant(
                description=family["name"].format(*options),
                unit=family.get("unit", "pcs"),
                pack_qty=family.get("packQty"),
                max_stock=family["maxStock"],
            )


def add_variant(erp: FakeErp, number: int, variant: Variant) -> Item:
    barcodes = build_barcodes(number, variant.pack_qty)
    return erp.add_item(str(number), variant.description, unit=variant.unit, barcodes=barcodes)


def generate_quantity(generator: random.Random, variant: Variant) -> Decimal:
    steps_per_unit = 1 if variant.unit == "pcs" else 4
    return Decimal(generator.randint(1, variant.max_stock * steps_per_unit)) / steps_per_unit

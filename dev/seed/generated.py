"""Large, reproducible data in W01, for benchmarks and soak runs."""

import random
import re
from dataclasses import replace

from dev.fake_erp.model import FakeErp
from dev.seed.warehouse import LOGINS, add_shelf, add_variant, generate_quantity, iterate_variants

FIRST_ITEM_NUMBER = 1_000_001
SHELVES_PER_AISLE = 50
WORKER_COUNT = 300


def add_generated_data(erp: FakeErp, sizes: str) -> None:
    """Add the data that `sizes` describes in the format "items,bins,stockRows,seed"."""
    item_count, bin_count, row_count, seed = parse_sizes(sizes)
    generator = random.Random(seed)
    variants = list(iterate_variants())

    items = []
    for index in range(item_count):
        series_index, variant_index = divmod(index, len(variants))
        variant = variants[variant_index]
        variant = replace(variant, description=f"{variant.description}, series {series_index + 1}")
        items.append((add_variant(erp, FIRST_ITEM_NUMBER + index, variant), variant))

    for index in range(bin_count):
        aisle_index, shelf_index = divmod(index, SHELVES_PER_AISLE)
        stock_bin = add_shelf(erp, "W01", f"G{aisle_index + 1:03}", shelf_index + 1)
        line_count = len(range(index, row_count, bin_count))
        for item, variant in generator.sample(items, line_count):
            erp.stock[stock_bin.id][item.id] = generate_quantity(generator, variant)

    for number in range(1, WORKER_COUNT + 1):
        erp.add_user(
            f"worker{number}",
            password=LOGINS["password"],
            display_name=f"Worker {number}",
            roles=["operator"],
            warehouse_codes=["W01"],
        )


def parse_sizes(sizes: str) -> tuple[int, int, int, int]:
    if not re.fullmatch(r"\d+(, *\d+){3}", sizes):
        raise ValueError(f"DEV_ERP_GENERATED must be items,bins,stockRows,seed, got {sizes!r}.")
    item_count, bin_count, row_count, seed = map(int, sizes.split(","))
    if row_count > item_count * bin_count:
        raise ValueError(f"DEV_ERP_GENERATED: stockRows exceeds items × bins in {sizes!r}.")
    return item_count, bin_count, row_count, seed

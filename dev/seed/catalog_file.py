"""Reads items from a CSV file with the columns gtin14 and name, and optionally brand and size."""

import csv
import re
from collections.abc import Iterator
from pathlib import Path
from typing import TextIO

from dev.fake_erp.model import FakeErp
from dev.fake_erp.records import Barcode

FIRST_ITEM_NUMBER = 20_001
GTIN_LENGTH = 14
REQUIRED_COLUMNS = ("gtin14", "name")


def add_catalog_file(erp: FakeErp, path: Path) -> None:
    try:
        with path.open(encoding="utf-8-sig", newline="") as file:
            products = list(read_products(file))
    except (OSError, ValueError, csv.Error) as error:
        raise ValueError(f"DEV_ERP_CATALOG: cannot read {path}: {error}") from error
    for number, (gtin, description) in enumerate(products, FIRST_ITEM_NUMBER):
        erp.add_item(str(number), description, barcodes=[Barcode(gtin)])


def read_products(file: TextIO) -> Iterator[tuple[str, str]]:
    """Yield the GTIN and the description of each row."""
    reader = csv.reader(file, skipinitialspace=True, strict=True)
    rows = filter(any, ([cell.strip() for cell in row] for row in reader))
    header = [name.lower() for name in next(rows, [])]
    for column in REQUIRED_COLUMNS:
        if header.count(column) != 1:
            raise ValueError(
                f"the comma-separated header must have one column {column!r}, got {header}"
            )
    for row in rows:
        try:
            yield parse_row(header, row)
        except ValueError as error:
            raise ValueError(f"line {reader.line_num}: {error}") from error


def parse_row(header: list[str], row: list[str]) -> tuple[str, str]:
    if len(row) != len(header):
        raise ValueError(f"expected {len(header)} cells, got {len(row)}")
    cells = dict(zip(header, row, strict=True))
    if not re.fullmatch(rf"[0-9]{{1,{GTIN_LENGTH}}}", cells["gtin14"]):
        raise ValueError(f"gtin14 must be up to {GTIN_LENGTH} digits, got {cells['gtin14']!r}")
    if not cells["name"]:
        raise ValueError("name is empty")
    title = " ".join(filter(None, [cells.get("brand"), cells["name"]]))
    # Spreadsheets drop leading zeros.
    return cells["gtin14"].zfill(GTIN_LENGTH), ", ".join(filter(None, [title, cells.get("size")]))

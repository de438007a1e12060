"""Reads items from a CSV file with the columns gtin14 and name, and optionally brand and size."""

import csv
import re
from pathlib import Path

from dev.fake_erp.model import FakeErp
from dev.fake_erp.records import Barcode

DELIMITERS = ",;\t"
FIRST_ITEM_NUMBER = 20_001
GTIN_LENGTH = 14
REQUIRED_COLUMNS = ("gtin14", "name")


def add_catalog_file(erp: FakeErp, path: Path) -> None:
    try:
        with path.open(encoding="utf-8-sig", newline="") as file:
            products = read_products(file.readlines())
    except (OSError, ValueError) as error:
        raise ValueError(f"DEV_ERP_CATALOG: cannot read {path}: {error}") from error
    for number, (gtin, description) in enumerate(products, FIRST_ITEM_NUMBER):
        erp.add_item(str(number), description, barcodes=[Barcode(gtin)])


def read_products(lines: list[str]) -> list[tuple[str, str]]:
    """Return the GTIN and the description of each row. Lines above the header are ignored."""
    header_index = find_header_index(lines)
    delimiter = max(DELIMITERS, key=lines[header_index].count)
    reader = csv.reader(
        lines[header_index:], delimiter=delimiter, skipinitialspace=True, strict=True
    )
    rows = filter(any, ([" ".join(cell.split()) for cell in row] for row in reader))
    try:
        header = parse_header(next(rows))
        products = [parse_row(header, row) for row in rows]
    except (ValueError, csv.Error) as error:
        raise ValueError(f"line {header_index + reader.line_num}: {error}") from error
    if not products:
        raise ValueError("no rows follow the header")
    return products


def find_header_index(lines: list[str]) -> int:
    for index, line in enumerate(lines):
        if "gtin14" in line.lower():
            return index
    raise ValueError("no header with the column 'gtin14' was found")


def parse_header(row: list[str]) -> list[str]:
    header = [name.lower() for name in row]
    for column in REQUIRED_COLUMNS:
        if header.count(column) != 1:
            raise ValueError(f"the header must have one column {column!r}, got {header}")
    return header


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

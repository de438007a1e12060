"""Writes the report's CSV files to the default storage."""

import secrets
from collections.abc import Iterable
from io import TextIOWrapper
from itertools import chain, islice
from tempfile import TemporaryFile

from defusedcsv import csv
from django.core.files import File
from django.core.files.storage import default_storage
from django.utils import timezone
from django.utils.text import slugify

from inventory.models import Warehouse
from stocktakes.current_count import CurrentCount
from stocktakes.report.rows import ReportFormat, iterate_rows
from stocktakes.report.texts import TEXTS_BY_LANGUAGE

# Limits the size of one mail, and with it the memory that sending it takes.
MAX_ROWS_PER_FILE = 50_000
# Excel splits a CSV file at the list separator of the computer's region.
DELIMITERS_BY_DECIMAL_SIGN = {".": ",", ",": ";"}


def save_report_files(
    warehouse: Warehouse, count: CurrentCount, report_format: ReportFormat
) -> list[str]:
    """Return the storage name of each file. A report without rows has one file."""
    stem = slugify(f"count {warehouse.code[:40]} {timezone.now().date()}")
    name_prefix = f"reports/{secrets.token_hex(16)}/{stem}"
    rows = iterate_rows(count, report_format)
    names = [_save_file(f"{name_prefix}.csv", islice(rows, MAX_ROWS_PER_FILE), report_format)]
    while first_row := next(rows, None):
        file_rows = chain([first_row], islice(rows, MAX_ROWS_PER_FILE - 1))
        names.append(_save_file(f"{name_prefix}-{len(names) + 1}.csv", file_rows, report_format))
    return names


def _save_file(name: str, rows: Iterable[list[str]], report_format: ReportFormat) -> str:
    delimiter = DELIMITERS_BY_DECIMAL_SIGN[report_format["decimal_sign"]]
    # Without the byte order mark, Excel reads the file in the computer's legacy code page.
    with TemporaryFile() as file, TextIOWrapper(file, "utf-8-sig", newline="") as text_file:
        writer = csv.writer(text_file, delimiter=delimiter)
        writer.writerow(TEXTS_BY_LANGUAGE[report_format["language"]]["columns"])
        writer.writerows(rows)
        text_file.flush()
        return default_storage.save(name, File(file, name))

"""Streams the report's rows: counts and corrections by bin and item, then the empty bins."""

import re
from collections.abc import Iterator
from datetime import datetime, timedelta, timezone
from decimal import Decimal
from typing import TypedDict

from stocktakes.current_count import EXPECTED_QUANTITY, STOCK_CHANGE, CurrentCount
from stocktakes.report.texts import TEXTS_BY_LANGUAGE

# A spreadsheet that expects the other delimiter would start a cell, and a formula, here.
DELIMITER_BEFORE_FORMULA = re.compile(r'[,;](?="*[=+\-@])')


class ReportFormat(TypedDict):
    language: str
    decimal_sign: str
    utc_offset_minutes: int


def iterate_rows(count: CurrentCount, report_format: ReportFormat) -> Iterator[list[str]]:
    yield from _iterate_booking_rows(count, report_format)
    yield from _iterate_confirmation_rows(count, report_format)


def format_text(text: str) -> str:
    """Return `text` on one line. defusedcsv escapes a formula only at the very start of a cell."""
    return DELIMITER_BEFORE_FORMULA.sub(r"\g<0> ", " ".join(text.split()))


def format_time(time: datetime, report_format: ReportFormat) -> str:
    zone = timezone(timedelta(minutes=report_format["utc_offset_minutes"]))
    return time.astimezone(zone).isoformat(sep=" ", timespec="seconds")


def _format_quantity(quantity: Decimal, report_format: ReportFormat) -> str:
    return f"{quantity.normalize():f}".replace(".", report_format["decimal_sign"])


def _iterate_booking_rows(count: CurrentCount, report_format: ReportFormat) -> Iterator[list[str]]:
    reasons = TEXTS_BY_LANGUAGE[report_format["language"]]["reasons"]
    bookings = count.filter_counts_and_corrections().order_by("bin__code", "item__number", "id")
    rows = bookings.values_list(
        "bin__code",
        "item__number",
        "item__description",
        "item__unit",
        EXPECTED_QUANTITY,
        "quantity",
        STOCK_CHANGE,
        "reason",
        "note",
        "counted_by__display_name",
        "submitted_at",
        "erp_ref",
    )
    for row in rows.iterator():
        *line_texts, system_qty, counted_qty, difference, reason, note, name, time, erp_ref = row
        quantities = (system_qty, counted_qty, difference)
        yield [
            *map(format_text, line_texts),
            *(_format_quantity(quantity, report_format) for quantity in quantities),
            reasons.get(reason, ""),
            format_text(note),
            format_text(name),
            format_time(time, report_format),
            format_text(erp_ref),
        ]


def _iterate_confirmation_rows(
    count: CurrentCount, report_format: ReportFormat
) -> Iterator[list[str]]:
    reason = TEXTS_BY_LANGUAGE[report_format["language"]]["confirmed_empty"]
    confirmations = count.filter_confirmations().order_by("bin__code", "as_of")
    rows = confirmations.values_list("bin__code", "confirmed_by__display_name", "as_of")
    for bin_code, name, as_of in rows.iterator():
        time = format_time(as_of, report_format)
        line_texts = [format_text(bin_code), "", "", ""]
        yield [*line_texts, "0", "0", "0", reason, "", format_text(name), time, ""]

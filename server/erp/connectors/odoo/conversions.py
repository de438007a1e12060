"""Converts between the values of Odoo's API and those of the server."""

import re
from collections.abc import Iterable
from datetime import UTC, datetime
from decimal import Decimal

RECORD_ID_PATTERN = re.compile(r"[1-9][0-9]{0,9}")
DECIMAL_PLACES = 3


def parse_ids(erp_ids: Iterable[str]) -> list[int]:
    """Omits the values that cannot be an Odoo id, and so match no record."""
    return [int(erp_id) for erp_id in erp_ids if RECORD_ID_PATTERN.fullmatch(erp_id)]


def parse_quantity(quantity: float) -> Decimal:
    return round(Decimal(str(quantity)), DECIMAL_PLACES)


def parse_end_of_second(text: str) -> datetime:
    """Odoo reports UTC times without their fraction of a second."""
    return datetime.fromisoformat(text).replace(microsecond=999_999, tzinfo=UTC)


def format_datetime(value: datetime) -> str:
    return value.astimezone(UTC).strftime("%Y-%m-%d %H:%M:%S")

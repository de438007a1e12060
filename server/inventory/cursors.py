import re
from dataclasses import dataclass

from core.errors import BadRequestError
from inventory.models import Catalog, Item
from inventory.versions import get_latest_version

CURSOR_PATTERN = re.compile(r"([0-9a-f]{32})\.(\d{1,18})\.(\d{1,18})\.(\d{1,18})", re.ASCII)


@dataclass(frozen=True, slots=True)
class Cursor:
    """The latest version of each scope that a device has received."""

    bin_version: int = 0
    item_version: int = 0
    stock_version: int = 0


def encode_cursor(catalog: Catalog, cursor: Cursor) -> str:
    versions = f"{cursor.bin_version}.{cursor.item_version}.{cursor.stock_version}"
    return f"{catalog.generation.hex}.{versions}"


def decode_cursor(catalog: Catalog, encoded_cursor: str) -> Cursor:
    match = CURSOR_PATTERN.fullmatch(encoded_cursor)
    if match and match[1] == catalog.generation.hex:
        cursor = Cursor(int(match[2]), int(match[3]), int(match[4]))
        if not _is_ahead_of_copy(catalog, cursor):
            return cursor
    raise BadRequestError("invalid_cursor", "cursor is not valid for this warehouse. Omit it.")


def _is_ahead_of_copy(catalog: Catalog, cursor: Cursor) -> bool:
    """A cursor can be ahead after the database was restored from a backup."""
    bins = catalog.warehouse.bins.all()
    items = Item.objects.filter(tenant_id=catalog.warehouse.tenant_id)
    return (
        cursor.bin_version > get_latest_version(bins, "version")
        or cursor.item_version > get_latest_version(items, "version")
        or cursor.stock_version > get_latest_version(bins, "stock_version")
    )

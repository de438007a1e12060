from dataclasses import dataclass, field
from datetime import UTC, datetime
from decimal import Decimal


def get_current_time() -> datetime:
    return datetime.now(UTC)


@dataclass(slots=True)
class User:
    id: str
    username: str
    password: str
    display_name: str
    roles: list[str]
    warehouse_codes: list[str]
    email: str = ""
    language: str = "en"
    one_time_code: str = ""


@dataclass(slots=True)
class Warehouse:
    id: str
    code: str
    name: str


@dataclass(slots=True)
class Bin:
    id: str
    warehouse_id: str
    code: str
    label: str = ""
    parent_name: str = ""
    is_locked: bool = False
    is_archived: bool = False


@dataclass(slots=True)
class Barcode:
    code: str
    pack_qty: int = 1


@dataclass(slots=True)
class Item:
    id: str
    number: str
    description: str
    unit: str = "pcs"
    barcodes: list[Barcode] = field(default_factory=list)
    is_tracked: bool = False
    is_archived: bool = False
    changed_at: datetime = field(default_factory=get_current_time)


@dataclass(slots=True)
class Movement:
    """A stock change of `bin_id`. A transfer also changes `target_bin_id`, by the opposite."""

    reference: str
    type: str
    bin_id: str
    item_id: str
    quantity_change: Decimal
    quantity: Decimal
    occurred_at: datetime = field(default_factory=get_current_time)
    local_id: str | None = None
    target_bin_id: str | None = None
    reason: str = ""
    note: str = ""
    username: str | None = None

    @property
    def is_count(self) -> bool:
        return self.type in ("count", "correction")


class RequestError(Exception):
    """Ends a request with an error response."""

    def __init__(self, status: int, code: str, message: str) -> None:
        super().__init__(message)
        self.status = status
        self.code = code

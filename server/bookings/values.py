"""The input and output of `POST /bookings`. Bins, items and users have the ERP's ids."""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from typing import NotRequired, TypedDict
from uuid import UUID


class Movement(TypedDict):
    quantity_change: str
    occurred_at: str


class LineError(TypedDict):
    """The reason why a line was not booked. `Booking.error` stores it as JSON."""

    code: str
    message: str
    movement: NotRequired[Movement]


@dataclass(frozen=True, slots=True)
class Line:
    local_id: UUID
    type: str
    bin_id: str
    item_id: str
    quantity: Decimal
    target_bin_id: str | None = None
    previous_qty: Decimal | None = None
    reason: str | None = None
    note: str | None = None
    stock_as_of: datetime | None = None
    counted_at: datetime | None = None
    counted_by: str | None = None


@dataclass(frozen=True, slots=True)
class MalformedLine:
    local_id: UUID
    error: LineError


@dataclass(frozen=True, slots=True)
class Batch:
    lines: list[Line | MalformedLine]
    batch_id: UUID | None = None
    device_id: str | None = None


@dataclass(frozen=True, slots=True)
class LineResult:
    local_id: UUID
    erp_ref: str | None = None
    error: LineError | None = None

"""The values that connectors exchange with the server. Every id is the ERP's own."""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from uuid import UUID

PIECE_UNIT = "pcs"

# The rejection code for a line whose `system_qty` is no longer the ERP's stock.
# It is not final: the caller reads the stock again and validates the line again.
STALE_STOCK_CODE = "stale_stock"
# The rejection code with which the app shows `ErpRejection.message` unchanged.
REJECTED_CODE = "erp_rejected"


@dataclass(frozen=True, slots=True)
class ErpServerInfo:
    product: str
    version: str
    current_time: datetime


@dataclass(frozen=True, slots=True)
class ErpUser:
    id: str
    display_name: str
    email: str
    language: str
    can_count: bool
    is_lead: bool


@dataclass(frozen=True, slots=True)
class ErpWarehouse:
    id: str
    code: str
    name: str


@dataclass(frozen=True, slots=True)
class ErpBin:
    id: str
    code: str
    label: str
    parent_name: str


@dataclass(frozen=True, slots=True)
class ErpBarcode:
    code: str
    pack_qty: Decimal


@dataclass(frozen=True, slots=True)
class ErpItem:
    id: str
    number: str
    description: str
    unit: str
    barcodes: tuple[ErpBarcode, ...]
    is_tracked: bool
    is_archived: bool


@dataclass(frozen=True, slots=True)
class ErpStock:
    bin_id: str
    item_id: str
    quantity: Decimal


@dataclass(frozen=True, slots=True)
class ErpMovement:
    """A stock change in one bin.

    `reference` equals the `erp_ref` of the booking that caused it, if one did.
    `occurred_at` is the latest time at which it can have occurred: a connector whose ERP stores
    whole seconds reports the end of that second.
    """

    reference: str
    item_id: str
    occurred_at: datetime
    quantity_change: Decimal
    is_count: bool


@dataclass(frozen=True, slots=True)
class ErpBookingLine:
    """One line of a submission.

    For the types "count" and "correction", `quantity` is the bin's stock after the booking.
    For "transfer", it is the quantity to move to `target_bin_id`.
    `system_qty` is the stock of `bin_id` against which the server validated the line.
    """

    local_id: UUID
    type: str
    warehouse_id: str
    bin_id: str
    item_id: str
    quantity: Decimal
    system_qty: Decimal
    target_bin_id: str | None = None
    reason: str = ""
    note: str = ""


@dataclass(frozen=True, slots=True)
class ErpConfirmation:
    erp_ref: str


@dataclass(frozen=True, slots=True)
class ErpRejection:
    """The ERP did not book the line. `message` is shown to the operator."""

    code: str
    message: str

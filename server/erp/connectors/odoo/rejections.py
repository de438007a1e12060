"""The reasons for which a line is not booked. The app translates each by its code."""

import logging
from collections.abc import Iterable
from decimal import Decimal
from uuid import UUID

from erp.connectors.odoo.errors import RefusedError
from erp.errors import PermissionDeniedError
from erp.values import REJECTED_CODE, STALE_STOCK_CODE, ErpBookingLine, ErpRejection

logger = logging.getLogger(__name__)

Rejections = dict[UUID, ErpRejection]

STALE_STOCK = ErpRejection(STALE_STOCK_CODE, "The stock changed in Odoo during the booking.")
# This code makes the caller submit the line again.
DEFERRED = ErpRejection(STALE_STOCK_CODE, "No time was left to send this line to Odoo.")
UNKNOWN_BIN = ErpRejection("unknown_bin", "This bin is archived or no longer exists in Odoo.")
UNKNOWN_TARGET_BIN = ErpRejection(
    "unknown_target_bin", "The target bin is archived or no longer exists in Odoo."
)
UNKNOWN_ITEM = ErpRejection("unknown_item", "This item is archived or no longer exists in Odoo.")
NOT_STORABLE = ErpRejection("not_storable", "Odoo does not keep stock of this item.")
TRACKED_ITEM = ErpRejection("tracked_item", "This item has lot or serial numbers. Book it in Odoo.")
PACKAGED_STOCK = ErpRejection(
    "packaged_stock", "Odoo lists this item in a package in this bin. Book it in Odoo."
)
CONSIGNED_STOCK = ErpRejection(
    "consigned_stock", "Some of this item in this bin belongs to another owner. Book it in Odoo."
)
NEGATIVE_QUANTITY = ErpRejection("invalid_line", "The quantity cannot be negative.")
WHOLE_NUMBER_REQUIRED = ErpRejection("whole_number_required", "Pieces must be a whole number.")
INSUFFICIENT_STOCK = ErpRejection("insufficient_stock", "The bin holds less than this quantity.")
TRANSFER_CANCELLED = ErpRejection("transfer_cancelled", "This transfer was cancelled in Odoo.")
CONFIRMATION_REQUIRED = ErpRejection(
    "confirmation_required", "Odoo asks for an extra confirmation for this item. Book it in Odoo."
)
NOT_PERMITTED = ErpRejection(
    "not_permitted", "Odoo does not allow you to book this here. The bin may be locked."
)


def reject_lines(lines: Iterable[ErpBookingLine], rejection: ErpRejection) -> Rejections:
    return {line.local_id: rejection for line in lines}


def build_precision_rejection(step: Decimal, unit: str) -> ErpRejection:
    return ErpRejection(
        "rounding_required",
        f"Odoo keeps this item in steps of {step:f} {unit}. Round the quantity.",
    )


def build_error_rejection(error: RefusedError | PermissionDeniedError) -> ErpRejection:
    if isinstance(error, PermissionDeniedError):
        # Odoo's message lists models and groups, which only an administrator can act on.
        logger.warning("Odoo denied a booking: %r", str(error))
        return NOT_PERMITTED
    return ErpRejection(REJECTED_CODE, str(error))

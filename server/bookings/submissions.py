"""One call of `ErpConnector.submit_bookings`."""

import logging
import time
from collections.abc import Sequence
from uuid import uuid4

from django.conf import settings

from bookings.models import Booking, BookingType
from bookings.records import delete_unbooked, save_erp_results, save_sending
from bookings.stock import Stock, calculate_new_quantity, calculate_new_stock, publish_stock
from erp.connector import ErpConnector
from erp.errors import ErpError, OutcomeUnknownError, UnavailableError
from erp.values import STALE_STOCK_CODE, ErpBookingLine, ErpConfirmation, ErpRejection

logger = logging.getLogger(__name__)

# A submission that times out can block its lines for minutes, while one that is not started
# can be resent at once. This share of `ERP_TIMEOUT_SECONDS` must be left to start one.
MIN_REMAINING_TIMEOUT_RATIO = 1 / 3


def submit_drafts(
    connector: ErpConnector, drafts: Sequence[Booking], stock: Stock
) -> list[Booking]:
    """Submit `drafts`, which were checked against `stock`, and save their outcomes.

    Returns the drafts whose stock had changed by then. They are neither booked nor saved.
    """
    _require_remaining_time(connector)
    submission_key = uuid4()
    save_sending(drafts, submission_key, stock)
    try:
        results = connector.submit_bookings(submission_key, list(map(build_erp_line, drafts)))
    except OutcomeUnknownError as error:
        logger.warning("Submission %s has an unknown outcome: %s", submission_key, error)
        return []
    except ErpError:
        delete_unbooked(drafts)
        raise

    stale = [draft for draft in drafts if _is_stale(results[draft.local_id])]
    final = [draft for draft in drafts if not _is_stale(results[draft.local_id])]
    save_erp_results(final, results)
    delete_unbooked(stale)
    publish_stock(calculate_new_stock([draft for draft in final if not draft.error], stock))
    return stale


def build_erp_line(booking: Booking) -> ErpBookingLine:
    assert booking.system_qty is not None
    new_quantity = calculate_new_quantity(booking, booking.system_qty)
    return ErpBookingLine(
        local_id=booking.local_id,
        type=booking.type,
        warehouse_id=booking.bin.warehouse.erp_id,
        bin_id=booking.bin.erp_id,
        item_id=booking.item.erp_id,
        quantity=booking.quantity if booking.type == BookingType.TRANSFER else new_quantity,
        system_qty=booking.system_qty,
        target_bin_id=booking.target_bin.erp_id if booking.target_bin else None,
        reason=booking.reason,
        note=booking.note,
    )


def _require_remaining_time(connector: ErpConnector) -> None:
    remaining_seconds = connector.deadline - time.monotonic()
    if remaining_seconds < settings.ERP_TIMEOUT_SECONDS * MIN_REMAINING_TIMEOUT_RATIO:
        raise UnavailableError("The ERP responds too slowly to complete a submission in time.")


def _is_stale(result: ErpConfirmation | ErpRejection) -> bool:
    return isinstance(result, ErpRejection) and result.code == STALE_STOCK_CODE

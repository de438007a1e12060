from bookings.errors import OutcomePendingError
from bookings.models import Booking, BookingState, BookingType
from bookings.values import Line, LineError, LineResult


def get_stored_result(booking: Booking) -> LineResult:
    """Return the final result of `booking`, or raise `OutcomePendingError`."""
    if booking.state == BookingState.SENDING:
        raise OutcomePendingError
    return LineResult(booking.local_id, booking.erp_ref or None, booking.error)


def get_line_result(line: Line, booking: Booking) -> LineResult:
    """Return the result of `line`, given the stored `booking` with its `local_id`."""
    if _has_same_effect(line, booking):
        return get_stored_result(booking)
    message = "This localId belongs to a booking with another type, bin, item or quantity."
    return LineResult(line.local_id, error=LineError(code="idempotency_conflict", message=message))


def _has_same_effect(line: Line, booking: Booking) -> bool:
    target_bin_id = booking.target_bin.erp_id if booking.target_bin else None
    return (
        line.type == booking.type
        and line.bin_id == booking.bin.erp_id
        and line.target_bin_id == target_bin_id
        and line.item_id == booking.item.erp_id
        and line.quantity == booking.quantity
        and (line.type != BookingType.CORRECTION or line.previous_qty == booking.previous_qty)
    )

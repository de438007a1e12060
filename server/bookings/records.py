"""Every change of a booking's state. The caller holds the locks of the booking's bins.

draft ──→ rejected
  └─────→ sending ──→ booked, rejected, or deleted if the ERP certainly did not book it
"""

from collections.abc import Callable, Mapping, Sequence
from uuid import UUID

from django.db import IntegrityError
from django.utils import timezone

from bookings.errors import BinBusyError
from bookings.models import Booking, BookingState
from bookings.stock import Stock
from bookings.values import LineError
from erp.values import ErpConfirmation, ErpRejection


def reject_invalid(
    drafts: Sequence[Booking], check_draft: Callable[[Booking], LineError | None]
) -> list[Booking]:
    """Save as rejected the `drafts` for which `check_draft` returns an error. Return the others."""
    for draft in drafts:
        draft.error = check_draft(draft)
        if draft.error:
            draft.state = BookingState.REJECTED
    _insert_drafts([draft for draft in drafts if draft.error])
    return [draft for draft in drafts if not draft.error]


def save_sending(drafts: Sequence[Booking], submission_key: UUID, stock: Stock) -> None:
    submitted_at = timezone.now()
    for draft in drafts:
        draft.state = BookingState.SENDING
        draft.system_qty = stock[draft.bin, draft.item]
        draft.submission_key = submission_key
        draft.submitted_at = submitted_at
    _insert_drafts(drafts)


def save_erp_results(
    bookings: Sequence[Booking], results: Mapping[UUID, ErpConfirmation | ErpRejection]
) -> None:
    for booking in bookings:
        result = results[booking.local_id]
        if isinstance(result, ErpConfirmation):
            booking.state = BookingState.BOOKED
            booking.erp_ref = result.erp_ref
        else:
            booking.state = BookingState.REJECTED
            booking.error = LineError(code=result.code, message=result.message)
    # Every row exists. For 200 rows, this upsert is several times faster than bulk_update().
    Booking.objects.bulk_create(
        bookings,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=["state", "erp_ref", "error"],
    )


def delete_unbooked(bookings: Sequence[Booking]) -> None:
    """Delete the rows of `bookings`, so that a resend treats their lines as new."""
    Booking.objects.filter(id__in=[booking.id for booking in bookings]).delete()


def _insert_drafts(drafts: Sequence[Booking]) -> None:
    try:
        Booking.objects.bulk_create(drafts)
    except IntegrityError as error:
        # The bin's lock does not exclude a request that uses the same localId for another bin.
        raise BinBusyError("Another request is booking a line with the same localId.") from error

"""Takes drafts through their bins' locks, the checks and the ERP, in order."""

from collections.abc import Sequence

from bookings.catalog_checks import check_against_catalog
from bookings.errors import BinBusyError
from bookings.grouping import group_drafts
from bookings.history import read_histories
from bookings.locks import lock_affected_bins
from bookings.models import Booking, BookingState
from bookings.queries import get_bookings_affecting, get_stored_bookings
from bookings.records import reject_invalid
from bookings.stock import read_stock
from bookings.stock_checks import check_against_stock
from bookings.submissions import submit_drafts
from erp.connector import ErpConnector
from inventory.stock import StockKey

MAX_SUBMISSION_ATTEMPTS = 3


def book_drafts(connector: ErpConnector, drafts: Sequence[Booking]) -> None:
    """Save each of `drafts` as booked, rejected or sending, unless an unknown outcome blocks it."""
    blocked_keys: set[StockKey] = set()
    for group in group_drafts(_remove_repeats(drafts)):
        with lock_affected_bins(group) as bins:
            for booking in get_bookings_affecting(bins, BookingState.SENDING):
                blocked_keys |= booking.stock_keys
            ready_drafts = []
            for draft in _remove_stored(group):
                if draft.stock_keys & blocked_keys:
                    # A blocked transfer also blocks the later lines of its other bin.
                    blocked_keys |= draft.stock_keys
                else:
                    ready_drafts.append(draft)
            _book_group(connector, ready_drafts)


def _remove_repeats(drafts: Sequence[Booking]) -> list[Booking]:
    first_drafts = {draft.local_id: draft for draft in reversed(drafts)}
    return [draft for draft in drafts if draft is first_drafts[draft.local_id]]


def _remove_stored(drafts: Sequence[Booking]) -> list[Booking]:
    """Remove the `drafts` that another request saved before this one got the lock."""
    stored = get_stored_bookings(drafts[0].tenant, [draft.local_id for draft in drafts])
    return [draft for draft in drafts if draft.local_id not in stored]


def _book_group(connector: ErpConnector, drafts: Sequence[Booking]) -> None:
    remaining_drafts = reject_invalid(drafts, check_against_catalog)
    attempt_count = 0
    while remaining_drafts:
        if attempt_count == MAX_SUBMISSION_ATTEMPTS:
            raise BinBusyError(f"The stock of bin {drafts[0].bin.code} keeps changing.")
        remaining_drafts = _check_and_submit(connector, remaining_drafts)
        attempt_count += 1


def _check_and_submit(connector: ErpConnector, drafts: Sequence[Booking]) -> list[Booking]:
    """Return the `drafts` that need another attempt, because their stock changed during this one.

    The stock is read before the movements. A pick is therefore either among the movements, or
    later than both reads, so that the ERP refuses the line as stale.
    """
    stock = read_stock(connector, drafts)
    histories = read_histories(connector, drafts)
    valid_drafts = reject_invalid(
        drafts,
        lambda draft: check_against_stock(
            draft, stock[draft.bin, draft.item], histories[draft.item.erp_id]
        ),
    )
    return submit_drafts(connector, valid_drafts, stock) if valid_drafts else []

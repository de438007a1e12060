"""Resolves unknown outcomes by searching the ERP. Nothing here books."""

import logging
from datetime import timedelta
from uuid import UUID

from django.conf import settings
from django.db.models import QuerySet
from django.utils import timezone

from bookings.errors import BinBusyError
from bookings.locks import lock_affected_bins
from bookings.models import Booking, BookingState
from bookings.records import delete_unbooked, save_erp_results
from bookings.stock import publish_stock, read_stock
from bookings.submissions import build_erp_line
from erp.connector import ErpConnector
from erp.errors import ErpError, UnavailableError

logger = logging.getLogger(__name__)


def reconcile_bookings(connector: ErpConnector, bookings: QuerySet[Booking]) -> None:
    """Search the ERP for the submissions of those `bookings` that are sending.

    A line that is found becomes booked. A line that the ERP can no longer commit is deleted.
    Any other line stays sending, as it does while its bin is locked or the ERP is unavailable.
    """
    unresolved = bookings.filter(state=BookingState.SENDING)
    for submission_key in set(unresolved.values_list("submission_key", flat=True)):
        assert submission_key is not None
        try:
            _reconcile_submission(connector, submission_key)
        except (BinBusyError, UnavailableError) as error:
            logger.info("Submission %s was not reconciled: %s", submission_key, error)


def _reconcile_submission(connector: ErpConnector, submission_key: UUID) -> None:
    # The submitting request holds these locks until it has saved its results,
    # so the rows are read again once they are acquired.
    with lock_affected_bins(_get_sending_bookings(submission_key)):
        bookings = _get_sending_bookings(submission_key)
        if not bookings:
            return
        # Decided before the search, which misses whatever commits while it runs.
        is_search_final = not _can_still_commit(bookings[0])
        confirmations = connector.find_bookings(submission_key, list(map(build_erp_line, bookings)))

        found = [booking for booking in bookings if booking.local_id in confirmations]
        missing = [booking for booking in bookings if booking.local_id not in confirmations]
        if is_search_final:
            delete_unbooked(missing)
        if found:
            save_erp_results(found, confirmations)
            _publish_current_stock(connector, found)


def _publish_current_stock(connector: ErpConnector, bookings: list[Booking]) -> None:
    """Read the stock again, since it can have moved after `bookings` were submitted."""
    try:
        publish_stock(read_stock(connector, bookings))
    except ErpError as error:
        logger.warning("The stock of bin %s was not published: %s", bookings[0].bin_id, error)


def _get_sending_bookings(submission_key: UUID) -> list[Booking]:
    bookings = Booking.objects.filter(submission_key=submission_key, state=BookingState.SENDING)
    return list(bookings.select_related("bin__warehouse", "target_bin", "item").order_by("id"))


def _can_still_commit(booking: Booking) -> bool:
    # The ERP may have received the submission as late as the end of the request's timeout.
    window_seconds = settings.ERP_TIMEOUT_SECONDS + settings.ERP_COMMIT_WINDOW_SECONDS
    return timezone.now() <= booking.submitted_at + timedelta(seconds=window_seconds)

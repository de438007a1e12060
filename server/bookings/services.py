"""The entry points for booking. docs/bookings.md states their guarantees."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from accounts.erp_access import open_connector
from accounts.models import Tenant, UserSession
from bookings.drafts import build_drafts, get_permitted_bins
from bookings.errors import OutcomePendingError
from bookings.models import Booking, BookingState
from bookings.pipeline import book_drafts
from bookings.queries import get_bookings_affecting, get_stored_bookings
from bookings.reconciliation import reconcile_bookings
from bookings.results import get_line_result, get_stored_result
from bookings.values import Batch, Line, LineError, LineResult, MalformedLine
from core.errors import NotFoundError
from erp.connector import ErpConnector
from erp.errors import PermissionDeniedError, SessionExpiredError


def book_batch(session: UserSession, batch: Batch) -> list[LineResult]:
    """Book each new line of `batch` at most once, and return the results of all, in order.

    Raises if a line is left without a final result. The other lines' results are stored, so the
    resent batch returns them.
    """
    sender = session.user
    lines = [line for line in batch.lines if isinstance(line, Line)]
    bins = get_permitted_bins(session, lines)

    id_errors: dict[Line, LineError] = {}
    if open_lines := _remove_final_lines(sender.tenant, lines):
        item_ids = {line.item_id for line in open_lines}
        unresolved = get_bookings_affecting(bins.values(), BookingState.SENDING)
        with open_connector(session) as connector:
            reconcile_bookings(connector, unresolved.filter(item__erp_id__in=item_ids))
            drafts, id_errors = build_drafts(connector, sender, batch, open_lines, bins)
            _book_drafts_or_request_resend(connector, drafts)

    stored = get_stored_bookings(sender.tenant, [line.local_id for line in lines])
    return [_get_result(line, stored, id_errors) for line in batch.lines]


def look_up_booking(session: UserSession, local_id: UUID) -> LineResult:
    """Return the result of `local_id`, after reconciling it if its outcome is unknown."""
    user = session.user
    bookings = user.tenant.bookings.filter(local_id=local_id, bin__warehouse__users=user)
    if bookings.filter(state=BookingState.SENDING).exists():
        with open_connector(session) as connector:
            reconcile_bookings(connector, bookings)
    booking = bookings.first()
    if booking is None:
        raise NotFoundError("unknown_booking", f"No booking has the localId {local_id}.")
    return get_stored_result(booking)


def _book_drafts_or_request_resend(connector: ErpConnector, drafts: Sequence[Booking]) -> None:
    try:
        book_drafts(connector, drafts)
    except (PermissionDeniedError, SessionExpiredError) as error:
        # A 401 or 403 tells the device that the request booked nothing. It would then let the
        # user edit a booked line, or send it again with a new localId.
        if get_stored_bookings(drafts[0].tenant, [draft.local_id for draft in drafts]):
            raise OutcomePendingError from error
        raise


def _remove_final_lines(tenant: Tenant, lines: Sequence[Line]) -> list[Line]:
    stored = tenant.bookings.filter(local_id__in=[line.local_id for line in lines])
    final_ids = set(stored.exclude(state=BookingState.SENDING).values_list("local_id", flat=True))
    return [line for line in lines if line.local_id not in final_ids]


def _get_result(
    line: Line | MalformedLine, stored: Mapping[UUID, Booking], id_errors: Mapping[Line, LineError]
) -> LineResult:
    if isinstance(line, MalformedLine):
        return LineResult(line.local_id, error=line.error)
    if line.local_id in stored:
        return get_line_result(line, stored[line.local_id])
    if line in id_errors:
        return LineResult(line.local_id, error=id_errors[line])
    # `book_drafts` saved no row, so an earlier booking's unknown outcome blocks the line.
    raise OutcomePendingError

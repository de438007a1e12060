"""Lists the lines of the current count that changed the stock, largest difference first."""

from dataclasses import dataclass, field
from decimal import Decimal

from django.db.models import Count, Q, Sum
from django.db.models.functions import Abs

from bookings.models import Booking, BookingType
from inventory.stock import StockKey
from stocktakes.current_count import CHANGES_STOCK, STOCK_CHANGE, CurrentCount
from stocktakes.models import RecountRequest


@dataclass
class CorrectedCount:
    booking: Booking
    counted_qty: Decimal


@dataclass
class LineDifference:
    difference: Decimal
    counts: list[CorrectedCount] = field(default_factory=list)

    @property
    def latest_booking(self) -> Booking:
        return self.counts[-1].booking

    @property
    def is_recount_requested(self) -> bool:
        return hasattr(self.latest_booking, "recount_request")


@dataclass
class DifferencePage:
    lines: list[LineDifference]
    has_more: bool


def get_difference_page(count: CurrentCount, offset: int, limit: int) -> DifferencePage:
    requested_count_ids = RecountRequest.objects.values("count")
    rows = list(
        count.filter_counts_and_corrections()
        .filter(CHANGES_STOCK | Q(id__in=requested_count_ids), bin__is_archived=False)
        .values("bin_id", "item_id")
        .annotate(difference=Sum(STOCK_CHANGE), request_count=Count("recount_request"))
        # The lead also sees the result of a requested recount that removed the difference.
        .exclude(difference=0, request_count=0)
        .order_by(Abs("difference").desc(), "bin_id", "item_id")[offset : offset + limit + 1]
    )
    lines = {
        (row["bin_id"], row["item_id"]): LineDifference(row["difference"]) for row in rows[:limit]
    }
    if lines:
        _add_counts(count, lines)
    return DifferencePage(list(lines.values()), has_more=len(rows) > limit)


def _add_counts(count: CurrentCount, lines: dict[StockKey, LineDifference]) -> None:
    is_in_lines = Q()
    for bin_id, item_id in lines:
        is_in_lines |= Q(bin_id=bin_id, item_id=item_id)
    bookings = (
        count.filter_counts_and_corrections()
        .filter(is_in_lines)
        .select_related("bin", "item", "counted_by", "recount_request")
        .order_by("id")
    )
    for booking in bookings:
        counts = lines[booking.bin_id, booking.item_id].counts
        if booking.type == BookingType.COUNT:
            counts.append(CorrectedCount(booking, booking.quantity))
        else:
            counts[-1].counted_qty = booking.quantity

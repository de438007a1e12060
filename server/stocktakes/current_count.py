"""Defines which rows belong to a warehouse's current count. A line is one item in one bin."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from django.db.models import Case, Exists, F, OuterRef, Q, QuerySet, When
from django.utils import timezone

from bookings.models import Booking, BookingState, BookingType
from inventory.models import Bin
from stocktakes.models import EmptyBinConfirmation, RecountRequest, Stocktake

DEFAULT_COUNT_PERIOD = timedelta(days=7)

IS_COUNT = Q(type=BookingType.COUNT)
IS_CORRECTION = Q(type=BookingType.CORRECTION)
# A correction is relative to the count that it corrects, since the stock can have moved on.
EXPECTED_QUANTITY = Case(When(IS_CORRECTION, then=F("previous_qty")), default=F("system_qty"))
# A line's difference is the sum of these, so a recount that confirms a shortage keeps it.
STOCK_CHANGE = F("quantity") - EXPECTED_QUANTITY
# Most counts match, so leaving them out before grouping saves most of the work.
CHANGES_STOCK = ~Q(quantity=EXPECTED_QUANTITY)


@dataclass(frozen=True)
class CurrentCount:
    warehouse_id: int
    started_at: datetime
    is_rolling: bool
    # Rows after this time are left out.
    cutoff: datetime | None

    def filter_bins(self) -> QuerySet[Bin]:
        return Bin.objects.filter(warehouse_id=self.warehouse_id, is_archived=False)

    def filter_counts(self) -> QuerySet[Booking]:
        return self._filter_booked().filter(IS_COUNT)

    def filter_counts_and_corrections(self) -> QuerySet[Booking]:
        """A correction of an earlier count's line belongs to that count, and is left out."""
        earlier_counts = self.filter_counts().filter(
            bin=OuterRef("bin"), item=OuterRef("item"), id__lt=OuterRef("id")
        )
        # With the EXISTS inside the OR, PostgreSQL overestimates the cost and compiles the query.
        corrections = self._filter_booked().filter(IS_CORRECTION, Exists(earlier_counts))
        return self._filter_booked().filter(IS_COUNT | Q(id__in=corrections))

    def filter_confirmations(self) -> QuerySet[EmptyBinConfirmation]:
        return EmptyBinConfirmation.objects.filter(
            self._build_period_condition("as_of"), bin__warehouse_id=self.warehouse_id
        )

    def filter_open_recounts(self) -> QuerySet[RecountRequest]:
        later_counts = self.filter_counts().filter(
            bin=OuterRef("count__bin"), item=OuterRef("count__item"), id__gt=OuterRef("count")
        )
        return RecountRequest.objects.filter(
            ~Exists(later_counts),
            count__bin__warehouse_id=self.warehouse_id,
            count__submitted_at__gte=self.started_at,
        )

    def _filter_booked(self) -> QuerySet[Booking]:
        return Booking.objects.filter(
            self._build_period_condition("submitted_at"),
            bin__warehouse_id=self.warehouse_id,
            state=BookingState.BOOKED,
        )

    def _build_period_condition(self, time_field: str) -> Q:
        if self.cutoff is None:
            return Q(**{f"{time_field}__gte": self.started_at})
        return Q(**{f"{time_field}__range": (self.started_at, self.cutoff)})


def get_current_count(warehouse_id: int, cutoff: datetime | None = None) -> CurrentCount:
    """Return the current count or, with `cutoff`, the count as it was at that time."""
    time = cutoff or timezone.now()
    stocktakes = Stocktake.objects.filter(warehouse_id=warehouse_id, started_at__lte=time)
    stocktake = stocktakes.order_by("started_at").last()
    started_at = stocktake.started_at if stocktake else time - DEFAULT_COUNT_PERIOD
    return CurrentCount(warehouse_id, started_at, is_rolling=stocktake is None, cutoff=cutoff)

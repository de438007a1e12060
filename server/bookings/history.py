from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime, timedelta

from django.db.models import QuerySet
from django.utils import timezone

from bookings.models import Booking, BookingState, BookingType
from bookings.queries import get_bookings_affecting
from erp.connector import ErpConnector
from erp.values import ErpMovement

CORRECTION_PERIOD = timedelta(days=7)


@dataclass
class ItemHistory:
    """What has happened to one item in one bin, as far back as its draft's check looks."""

    # The latest count or correction that this server booked within `CORRECTION_PERIOD`.
    latest_count: Booking | None = None
    # Oldest first.
    movements: list[ErpMovement] = field(default_factory=list)
    # The counter's primary key and the device id of each movement that this server booked.
    origins_by_reference: dict[str, tuple[int, str]] = field(default_factory=dict)


def read_histories(connector: ErpConnector, drafts: Sequence[Booking]) -> dict[str, ItemHistory]:
    """Return the history of each item of `drafts` by its ERP id. They share one bin."""
    histories = {draft.item.erp_id: ItemHistory() for draft in drafts}

    latest_counts = _find_latest_counts(drafts)
    for booking in latest_counts:
        histories[booking.item.erp_id].latest_count = booking

    since = _get_history_start(drafts, latest_counts)
    if since is None:
        return histories

    movements = connector.list_movements(drafts[0].bin.erp_id, histories.keys(), since)
    for movement in movements:
        histories[movement.item_id].movements.append(movement)

    references = {movement.reference for movement in movements}
    causes = _filter_booked(drafts).filter(erp_ref__in=references)
    origins = causes.values_list("item__erp_id", "erp_ref", "counted_by", "device_id")
    for item_id, reference, counter_id, device_id in origins:
        histories[item_id].origins_by_reference[reference] = (counter_id, device_id)
    return histories


def _find_latest_counts(drafts: Sequence[Booking]) -> list[Booking]:
    corrections = [draft for draft in drafts if draft.type == BookingType.CORRECTION]
    counts = _filter_booked(corrections).exclude(type=BookingType.TRANSFER)
    recent_counts = counts.filter(submitted_at__gt=timezone.now() - CORRECTION_PERIOD)
    # Rows are inserted under the bin's lock, so their ids have the order of the ERP's movements.
    return list(recent_counts.select_related("item").order_by("item_id", "-id").distinct("item_id"))


def _get_history_start(
    drafts: Sequence[Booking], latest_counts: Sequence[Booking]
) -> datetime | None:
    counts = [draft for draft in drafts if draft.type == BookingType.COUNT]
    start_times = [count.stock_as_of for count in counts if count.stock_as_of]
    start_times += [booking.submitted_at for booking in latest_counts]
    return min(start_times, default=None)


def _filter_booked(drafts: Sequence[Booking]) -> QuerySet[Booking]:
    bookings = get_bookings_affecting({draft.bin for draft in drafts}, BookingState.BOOKED)
    return bookings.filter(item__in=[draft.item_id for draft in drafts])

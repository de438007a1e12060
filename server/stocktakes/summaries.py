"""Keeps one `BinSummary` per bin. Readers recalculate the stale ones, so a booking writes none.

Every booking and every change of a bin's stock raises the bin's `stock_version`.
"""

from collections import Counter
from collections.abc import Mapping
from contextlib import AbstractContextManager
from datetime import timedelta
from operator import attrgetter

from django.db.models import Count, Exists, F, Max, Min, OuterRef, Q, Sum
from django.utils import timezone

from core.locks import open_exclusive_transaction
from inventory.models import BinStock
from stocktakes.current_count import CHANGES_STOCK, STOCK_CHANGE, CurrentCount
from stocktakes.models import BinSummary

# Repairs the summary of a bin whose booking was saved, but whose stock copy then was not.
MAX_SUMMARY_AGE = timedelta(hours=1)
MAX_OLD_SUMMARIES_PER_REFRESH = 100
DERIVED_FIELDS = [
    "counted_line_count",
    "remaining_line_count",
    "difference_count",
    "first_counted_at",
    "last_counted_at",
    "stock_version",
]
get_compared_values = attrgetter("bin_id", *DERIVED_FIELDS)


def lock_summaries(warehouse_id: int) -> AbstractContextManager[None]:
    return open_exclusive_transaction(f"stocktakes.summaries.{warehouse_id}")


def reset_summaries(warehouse_id: int) -> None:
    """Mark every bin as uncounted, faster than a refresh would. Requires `lock_summaries`."""
    BinSummary.objects.filter(bin__warehouse_id=warehouse_id).update(
        counted_line_count=0,
        remaining_line_count=0,
        difference_count=0,
        first_counted_at=None,
        last_counted_at=None,
    )


def refresh_summaries(count: CurrentCount) -> None:
    bins = count.filter_bins()
    old_bins = bins.filter(summary__verified_at__lt=timezone.now() - MAX_SUMMARY_AGE)
    stale_bins = bins.filter(
        Q(summary=None)
        | Q(summary__stock_version__lt=F("stock_version"))
        | Q(summary__first_counted_at__lt=count.started_at)
        | Q(id__in=old_bins[:MAX_OLD_SUMMARIES_PER_REFRESH])
    )
    with lock_summaries(count.warehouse_id):
        # Read before the totals, so that a simultaneous booking leaves its bin stale.
        if stock_versions := dict(stale_bins.values_list("id", "stock_version")):
            _save_summaries(_calculate_summaries(count, stock_versions))


def _calculate_summaries(
    count: CurrentCount, stock_versions: Mapping[int, int]
) -> list[BinSummary]:
    # A bin whose stock is unknown has no remaining line, so its first count would complete it.
    is_in_bins = Q(bin_id__in=list(stock_versions), bin__stock_as_of__isnull=False)
    count_rows = (
        count.filter_counts()
        .filter(is_in_bins)
        .values_list("bin_id")
        .annotate(Count("item", distinct=True), Min("submitted_at"), Max("submitted_at"))
    )
    count_totals = {bin_id: (line_count, times) for bin_id, line_count, *times in count_rows}
    confirmations = count.filter_confirmations().filter(is_in_bins)
    confirmation_times = dict(confirmations.values_list("bin_id").annotate(Max("as_of")))
    is_in_started_bins = Q(bin_id__in=[*count_totals, *confirmation_times])
    remaining_line_counts = _count_remaining_lines(count, is_in_started_bins)
    difference_counts = _count_differences(count, is_in_bins)

    def build_summary(bin_id: int) -> BinSummary:
        line_count, times = count_totals.get(bin_id, (0, []))
        if bin_id in confirmation_times:
            times = [*times, confirmation_times[bin_id]]
        return BinSummary(
            bin_id=bin_id,
            counted_line_count=line_count,
            remaining_line_count=remaining_line_counts.get(bin_id, 0),
            difference_count=difference_counts[bin_id],
            first_counted_at=min(times, default=None),
            last_counted_at=max(times, default=None),
            stock_version=stock_versions[bin_id],
        )

    return list(map(build_summary, stock_versions))


def _count_remaining_lines(count: CurrentCount, is_in_bins: Q) -> dict[int, int]:
    line_counts = count.filter_counts().filter(
        is_in_bins, bin=OuterRef("bin"), item=OuterRef("item")
    )
    # A tracked or archived item cannot be booked, and would keep its bin unfinished for good.
    lines = BinStock.objects.filter(
        is_in_bins, ~Exists(line_counts), item__is_tracked=False, item__is_archived=False
    )
    return dict(lines.values_list("bin_id").annotate(Count("id")))


def _count_differences(count: CurrentCount, is_in_bins: Q) -> Counter[int]:
    lines = (
        count.filter_counts_and_corrections()
        .filter(is_in_bins, CHANGES_STOCK)
        .values("bin_id", "item_id")
        .annotate(difference=Sum(STOCK_CHANGE))
        .exclude(difference=0)
    )
    return Counter(line["bin_id"] for line in lines)


def _save_summaries(summaries: list[BinSummary]) -> None:
    stored_summaries = BinSummary.objects.filter(pk__in=[summary.pk for summary in summaries])
    stored_summaries.update(verified_at=timezone.now())
    stored_values = set(stored_summaries.values_list("bin_id", *DERIVED_FIELDS))
    BinSummary.objects.bulk_create(
        [summary for summary in summaries if get_compared_values(summary) not in stored_values],
        update_conflicts=True,
        unique_fields=["bin"],
        update_fields=[*DERIVED_FIELDS, "changed_at"],
    )

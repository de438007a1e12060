from typing import Any

from django.db.models import Count, Q, Sum
from django.utils import timezone

from stocktakes.current_count import CurrentCount
from stocktakes.summaries import refresh_summaries

IS_COUNTED = Q(summary__last_counted_at__isnull=False, summary__remaining_line_count=0)


def get_progress(count: CurrentCount) -> dict[str, Any]:
    as_of = timezone.now()
    refresh_summaries(count)
    bins = count.filter_bins()
    bin_totals = {"bin_count": Count("id"), "counted_bin_count": Count("id", filter=IS_COUNTED)}
    aisles = bins.values("aisle").annotate(
        **bin_totals,
        differing_bin_count=Count("id", filter=IS_COUNTED & Q(summary__difference_count__gt=0)),
    )
    totals = bins.aggregate(
        **bin_totals,
        counted_line_count=Sum("summary__counted_line_count", default=0),
        difference_count=Sum("summary__difference_count", default=0),
    )
    return {
        "as_of": as_of,
        "started_at": None if count.is_rolling else count.started_at,
        "aisles": aisles.order_by("aisle"),
        **totals,
    }

"""Builds the body that `BinStatusesSerializer` describes, straight from database values."""

from collections.abc import Collection
from datetime import datetime, timedelta

from django.db.models import Q
from django.utils import timezone

from inventory.representations import Row
from stocktakes.current_count import CurrentCount, get_current_count
from stocktakes.models import BinPresence, BinSummary
from stocktakes.summaries import refresh_summaries

# Covers a change that was dated before `since` but committed after it, and clock skew.
SINCE_MARGIN = timedelta(seconds=5)


def get_warehouse_statuses(warehouse_id: int, since: datetime | None) -> Row:
    """Return all recounts and presences, and the summaries that changed after `since`."""
    as_of = timezone.now()
    count = get_current_count(warehouse_id)
    if since is None or since < count.started_at + SINCE_MARGIN:
        is_incremental = False
        summaries = _list_summaries(count, Q(last_counted_at__isnull=False))
    else:
        is_incremental = True
        summaries = _list_summaries(count, Q(changed_at__gte=since - SINCE_MARGIN))
    return {
        "asOf": as_of,
        "countStartedAt": count.started_at,
        "isIncremental": is_incremental,
        "summaries": summaries,
        "recounts": _list_recounts(count, Q()),
        "presences": _list_presences(Q(bin__warehouse_id=warehouse_id)),
    }


def get_bin_statuses(warehouse_id: int, bin_ids: Collection[int]) -> Row:
    """Return the summary, the recounts and the presences of each of `bin_ids`."""
    as_of = timezone.now()
    count = get_current_count(warehouse_id)
    return {
        "asOf": as_of,
        "summaries": _list_summaries(count, Q(bin_id__in=bin_ids)),
        "recounts": _list_recounts(count, Q(count__bin_id__in=bin_ids)),
        "presences": _list_presences(Q(bin_id__in=bin_ids)),
    }


def _list_summaries(count: CurrentCount, condition: Q) -> list[Row]:
    refresh_summaries(count)
    rows = BinSummary.objects.filter(
        condition, bin__warehouse_id=count.warehouse_id, bin__is_archived=False
    ).values_list(
        "bin__erp_id",
        "counted_line_count",
        "remaining_line_count",
        "difference_count",
        "last_counted_at",
    )
    return [
        {
            "binId": bin_id,
            "countedLineCount": counted_line_count,
            "remainingLineCount": remaining_line_count,
            "differenceCount": difference_count,
            "countedAt": counted_at,
        }
        for bin_id, counted_line_count, remaining_line_count, difference_count, counted_at in rows
    ]


def _list_recounts(count: CurrentCount, condition: Q) -> list[Row]:
    recounts = count.filter_open_recounts().filter(condition).order_by("id")
    rows = recounts.values_list(
        "count__bin__erp_id", "count__item__erp_id", "requested_by__display_name", "requested_at"
    )
    return [
        {"binId": bin_id, "itemId": item_id, "requestedBy": name, "requestedAt": requested_at}
        for bin_id, item_id, name, requested_at in rows
    ]


def _list_presences(condition: Q) -> list[Row]:
    now = timezone.now()
    presences = BinPresence.objects.filter(condition, expires_at__gt=now).order_by("session__user")
    rows = presences.values_list(
        "bin__erp_id", "session__user__erp_id", "session__user__display_name", "expires_at"
    )
    return [
        {
            "binId": bin_id,
            "userId": user_id,
            "displayName": display_name,
            "expiresInSeconds": round((expires_at - now).total_seconds()),
        }
        for bin_id, user_id, display_name, expires_at in rows
    ]

from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.models import User
from core.errors import NotFoundError
from core.queueing import enqueue_after_commit
from inventory.models import Bin, Warehouse
from messaging.live_updates import announce_status_change
from messaging.messages import post_message
from stocktakes.current_count import get_current_count
from stocktakes.models import (
    BinSummary,
    EmptyBinConfirmation,
    RecountRequest,
    Stocktake,
)
from stocktakes.summaries import lock_summaries, reset_summaries
from stocktakes.tasks import broadcast_count_start


def start_count(lead: User, warehouse: Warehouse) -> None:
    with lock_summaries(warehouse.id):
        Stocktake.objects.create(warehouse=warehouse, started_by=lead)
        reset_summaries(warehouse.id)
    enqueue_after_commit(broadcast_count_start, warehouse.id)


def confirm_empty_bin(user: User, stock_bin: Bin, as_of: datetime) -> None:
    """Record that `stock_bin` was empty. It applies only to a count that started by `as_of`."""
    with lock_summaries(stock_bin.warehouse_id):
        EmptyBinConfirmation.objects.get_or_create(
            bin=stock_bin, as_of=min(as_of, timezone.now()), defaults={"confirmed_by": user}
        )
        BinSummary.objects.filter(bin=stock_bin).delete()
    announce_status_change(stock_bin)


@transaction.atomic
def request_recount(lead: User, warehouse: Warehouse, count_id: UUID, text: str) -> None:
    """Flag the line of the count `count_id` and send `text`, once per count."""
    counts = get_current_count(warehouse.id).filter_counts()
    count = counts.filter(tenant_id=warehouse.tenant_id, local_id=count_id).first()
    if count is None or counts.filter(bin=count.bin, item=count.item, id__gt=count.id).exists():
        raise NotFoundError(
            "count_outdated", f"countId {count_id} is not a line's latest in the current count."
        )
    _, is_new = RecountRequest.objects.get_or_create(count=count, defaults={"requested_by": lead})
    if is_new:
        post_message(lead, warehouse, text, count.bin)
        announce_status_change(count.bin)

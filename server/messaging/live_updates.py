"""What other apps call to update connected devices. A Redis outage never fails the caller."""

from collections.abc import Iterable
from uuid import UUID

from celery import signature

from core.queueing import publish_after_commit
from inventory.models import Bin, Item
from messaging.broadcast import broadcast_session_end
from messaging.change_buffer import add_change

# An event costs one send per socket, so a warehouse gets at most one per interval.
MERGE_INTERVAL_SECONDS = 1
# The event includes bin statuses. Their app imports this one, so the task is called by name.
BROADCAST_TASK_NAME = "stocktakes.tasks.broadcast_bin_changes"


def announce_stock_change(stock_bin: Bin, items: Iterable[Item]) -> None:
    """Include the stock of `items` in `stock_bin` in the warehouse's next `binsChanged` event."""
    item_ids = [item.id for item in items]

    def buffer_change() -> None:
        is_first_change = add_change(stock_bin.warehouse_id, stock_bin.id, item_ids)
        if is_first_change:
            signature(BROADCAST_TASK_NAME).apply_async(
                (stock_bin.warehouse_id,), countdown=MERGE_INTERVAL_SECONDS, retry=False
            )

    publish_after_commit("A live update", buffer_change)


def announce_status_change(stock_bin: Bin) -> None:
    """Include only the status of `stock_bin` in the warehouse's next `binsChanged` event."""
    announce_stock_change(stock_bin, [])


def close_session_sockets(session_id: UUID) -> None:
    publish_after_commit("A sign-out", lambda: broadcast_session_end(session_id))

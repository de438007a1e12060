"""What other apps call to update connected devices. A Redis outage never fails the caller."""

import logging
from collections.abc import Callable, Iterable
from uuid import UUID

from django.db import transaction
from kombu.exceptions import OperationalError
from redis import RedisError

from inventory.models import Bin, Item
from messaging.broadcast import broadcast_session_end
from messaging.change_buffer import add_change
from stocktakes.tasks import broadcast_bin_changes

# An event costs one send per socket, so a warehouse gets at most one per interval.
MERGE_INTERVAL_SECONDS = 1

logger = logging.getLogger(__name__)


def announce_stock_change(stock_bin: Bin, items: Iterable[Item]) -> None:
    """Include the stock of `items` in `stock_bin` in the warehouse's next `binsChanged` event."""
    item_ids = [item.id for item in items]

    def buffer_change() -> None:
        is_first_change = add_change(stock_bin.warehouse_id, stock_bin.id, item_ids)
        if is_first_change:
            broadcast_bin_changes.apply_async(
                (stock_bin.warehouse_id,), countdown=MERGE_INTERVAL_SECONDS, retry=False
            )

    _publish_after_commit(buffer_change)


def announce_status_change(stock_bin: Bin) -> None:
    """Include only the status of `stock_bin` in the warehouse's next `binsChanged` event."""
    announce_stock_change(stock_bin, [])


def announce_presence_change(session_id: UUID) -> None:
    """Announce the status of the bin that the session has open, if there is one."""
    for stock_bin in Bin.objects.filter(presences__session_id=session_id):
        announce_status_change(stock_bin)


def close_session_sockets(session_id: UUID) -> None:
    """Disconnect a deleted session, and show the other devices that it has left its bin."""
    _publish_after_commit(lambda: broadcast_session_end(session_id))
    announce_presence_change(session_id)


def _publish_after_commit(publish_update: Callable[[], None]) -> None:
    def publish_or_log() -> None:
        try:
            publish_update()
        except (RedisError, OperationalError) as error:
            logger.warning("A live update was not published: %s", error)

    transaction.on_commit(publish_or_log)

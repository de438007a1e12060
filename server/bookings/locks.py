from collections.abc import Iterable, Iterator
from contextlib import ExitStack, contextmanager

import pglock

from bookings.errors import BinBusyError
from bookings.models import Booking
from inventory.models import Bin


@contextmanager
def lock_affected_bins(bookings: Iterable[Booking]) -> Iterator[set[Bin]]:
    """Lock and yield the bins that `bookings` change, or raise `BinBusyError`.

    The locks belong to the database connection: they need no open transaction, and PostgreSQL
    releases them when the process is killed.
    """
    bins = {stock_bin for booking in bookings for stock_bin in booking.affected_bins}
    with ExitStack() as locks:
        # With a fixed order, one of two opposite transfers gets both locks.
        for stock_bin in sorted(bins, key=lambda stock_bin: stock_bin.pk):
            if not locks.enter_context(pglock.advisory(f"bookings.bin.{stock_bin.pk}", timeout=0)):
                raise BinBusyError(f"Another request is booking into bin {stock_bin.code}.")
        yield bins

from collections.abc import Iterator
from contextlib import contextmanager

import pglock
from django.db import transaction


@contextmanager
def open_exclusive_transaction(lock_name: str) -> Iterator[None]:
    """Open a transaction once no other one holds `lock_name`."""
    with transaction.atomic():
        pglock.advisory(lock_name, xact=True).acquire()
        yield

from collections.abc import Iterable, Iterator
from itertools import islice
from typing import TypeVar

Value = TypeVar("Value")


def iterate_batches(values: Iterable[Value], batch_size: int) -> Iterator[list[Value]]:
    iterator = iter(values)
    while batch := list(islice(iterator, batch_size)):
        yield batch

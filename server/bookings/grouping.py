from collections.abc import Iterable
from dataclasses import dataclass, field

from bookings.models import Booking
from inventory.stock import StockKey


@dataclass
class Group:
    bin_id: int
    drafts: list[Booking] = field(default_factory=list)
    stock_keys: set[StockKey] = field(default_factory=set)


def group_drafts(drafts: Iterable[Booking]) -> list[list[Booking]]:
    """Split `drafts` into ERP submissions, each with one bin and distinct items.

    Of two drafts that share a stock key, the later one is in a later submission.
    """
    groups: list[Group] = []
    for draft in drafts:
        group = _find_open_group(groups, draft)
        if group is None:
            group = Group(draft.bin_id)
            groups.append(group)
        group.drafts.append(draft)
        group.stock_keys |= draft.stock_keys
    return [group.drafts for group in groups]


def _find_open_group(groups: list[Group], draft: Booking) -> Group | None:
    for group in reversed(groups):
        if group.stock_keys & draft.stock_keys:
            return None
        if group.bin_id == draft.bin_id:
            return group
    return None

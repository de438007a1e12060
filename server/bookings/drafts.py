"""Resolves the ids in a request's lines. A draft is a `Booking` that is not saved yet."""

from collections.abc import Mapping, Sequence

from accounts.models import User, UserSession
from bookings.models import Booking
from bookings.values import Batch, Line, LineError
from erp.connector import ErpConnector
from inventory.access import get_permitted_warehouse
from inventory.bins import refresh_stale_bins
from inventory.items import get_items
from inventory.models import Bin


def get_permitted_bins(session: UserSession, lines: Sequence[Line]) -> dict[str, Bin]:
    """Return the known bins and target bins of `lines` by ERP id, archived ones included.

    Raises `ForbiddenError` if a line's `bin_id` is in a warehouse that the sender lacks.
    """
    sender = session.user
    source_ids = {line.bin_id for line in lines}
    target_ids = {line.target_bin_id for line in lines if line.target_bin_id}
    bins = sender.tenant.bins.filter(erp_id__in=source_ids | target_ids).select_related("warehouse")
    if bins.count() < len(source_ids | target_ids):
        # A device knows bins that the server lacks if the database was restored from a backup.
        refresh_stale_bins(session, list(sender.warehouses.all()), accepts_old_list=False)
    for warehouse in {stock_bin.warehouse for stock_bin in bins if stock_bin.erp_id in source_ids}:
        get_permitted_warehouse(sender, warehouse.erp_id)
    return {stock_bin.erp_id: stock_bin for stock_bin in bins}


def build_drafts(
    connector: ErpConnector,
    sender: User,
    batch: Batch,
    lines: Sequence[Line],
    bins: Mapping[str, Bin],
) -> tuple[list[Booking], dict[Line, LineError]]:
    """Return the drafts of the `lines` whose ids are all known, and the errors of the others."""
    items = get_items(connector, sender.tenant, {line.item_id for line in lines})
    counter_ids = {line.counted_by for line in lines if line.counted_by}
    counters = {user.erp_id: user for user in sender.tenant.users.filter(erp_id__in=counter_ids)}

    def check_ids(line: Line) -> LineError | None:
        for bin_id in (line.bin_id, line.target_bin_id):
            if bin_id and bin_id not in bins:
                return LineError(code="unknown_bin", message=f"No bin has the id {bin_id!r}.")
        if line.item_id not in items:
            return LineError(code="unknown_item", message=f"No item has the id {line.item_id!r}.")
        if line.counted_by and line.counted_by not in counters:
            message = f"countedBy: No user has the id {line.counted_by!r}."
            return LineError(code="invalid_line", message=message)
        return None

    def build_draft(line: Line) -> Booking:
        return Booking(
            tenant=sender.tenant,
            local_id=line.local_id,
            batch_id=batch.batch_id,
            type=line.type,
            bin=bins[line.bin_id],
            target_bin=bins[line.target_bin_id] if line.target_bin_id else None,
            item=items[line.item_id],
            quantity=line.quantity,
            previous_qty=line.previous_qty,
            reason=line.reason or "",
            note=line.note or "",
            device_id=batch.device_id or "",
            counted_by=counters[line.counted_by] if line.counted_by else sender,
            sent_by=sender,
            counted_at=line.counted_at,
            stock_as_of=line.stock_as_of,
        )

    errors = {line: error for line in lines if (error := check_ids(line))}
    return [build_draft(line) for line in lines if line not in errors], errors

"""Refuses what the catalog rules out. Some ERPs would book these lines without an error."""

from bookings.models import Booking
from bookings.values import LineError
from erp.values import PIECE_UNIT


def check_against_catalog(draft: Booking) -> LineError | None:
    item = draft.item
    if draft.target_bin and draft.target_bin.warehouse_id != draft.bin.warehouse_id:
        message = "targetBinId: Must be in the same warehouse as binId."
        return LineError(code="invalid_line", message=message)
    for stock_bin in draft.affected_bins:
        if stock_bin.is_archived:
            return LineError(code="unknown_bin", message=f"Bin {stock_bin.code} is archived.")
    if item.is_archived:
        return LineError(code="unknown_item", message=f"Item {item.number} is archived.")
    if item.is_tracked:
        message = f"Item {item.number} is tracked by lot or serial number."
        return LineError(code="tracked_item", message=message)
    if item.unit == PIECE_UNIT and draft.quantity % 1:
        message = f"Item {item.number} has the unit {PIECE_UNIT}, so quantity must be an integer."
        return LineError(code="whole_number_required", message=message)
    return None

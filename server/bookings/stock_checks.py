"""Refuses a booking that would make the ERP's stock wrong."""

from decimal import Decimal

from bookings.history import CORRECTION_PERIOD, ItemHistory
from bookings.models import Booking, BookingType
from bookings.stock import calculate_new_quantity
from bookings.values import LineError, Movement


def check_against_stock(
    draft: Booking, system_qty: Decimal, history: ItemHistory
) -> LineError | None:
    if draft.type == BookingType.COUNT:
        return _check_not_moved(draft, history)
    if draft.type == BookingType.CORRECTION and not _corrects_latest_count(draft, history):
        message = (
            "The latest count of this bin and item must be countedBy's own, equal previousQty "
            f"and be under {CORRECTION_PERIOD.days} days old."
        )
        return LineError(code="superseded", message=message)
    if calculate_new_quantity(draft, system_qty) < 0:
        message = f"Bin {draft.bin.code} holds only {system_qty.normalize():f} {draft.item.unit}."
        return LineError(code="insufficient_stock", message=message)
    return None


def _check_not_moved(count: Booking, history: ItemHistory) -> LineError | None:
    if count.stock_as_of is None:
        return None
    own_origin = (count.counted_by_id, count.device_id)
    foreign_movements = [
        movement
        for movement in history.movements
        if movement.occurred_at >= count.stock_as_of
        and movement.quantity_change != 0
        and history.origins_by_reference.get(movement.reference) != own_origin
    ]
    if not foreign_movements:
        return None
    latest = foreign_movements[-1]
    return LineError(
        code="stock_moved",
        message=f"Item {count.item.number} moved in bin {count.bin.code} after stockAsOf.",
        movement=Movement(
            quantity_change=str(latest.quantity_change), occurred_at=latest.occurred_at.isoformat()
        ),
    )


def _corrects_latest_count(correction: Booking, history: ItemHistory) -> bool:
    count = history.latest_count
    return (
        count is not None
        and count.counted_by_id == correction.counted_by_id
        and count.quantity == correction.previous_qty
        and not _is_recounted_in_erp(count, history)
    )


def _is_recounted_in_erp(count: Booking, history: ItemHistory) -> bool:
    # An ERP's times can have whole seconds, so the order of its movements decides.
    references = [
        movement.reference
        for movement in history.movements
        if movement.is_count and movement.occurred_at >= count.submitted_at
    ]
    return bool(references) and references[-1] != count.erp_ref

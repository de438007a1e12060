"""Stock quantities: the ERP's before a booking, and the server's copy after it."""

import logging
from collections import defaultdict
from collections.abc import Sequence
from decimal import Decimal

from bookings.models import Booking, BookingType
from erp.connector import ErpConnector
from inventory.models import Bin, Item
from inventory.stock import save_booked_quantities
from messaging.live_updates import announce_stock_change

logger = logging.getLogger(__name__)

Stock = dict[tuple[Bin, Item], Decimal]


def read_stock(connector: ErpConnector, bookings: Sequence[Booking]) -> Stock:
    """Read from the ERP each quantity that `bookings` change. They share one warehouse."""
    bin_ids = {stock_bin.erp_id for booking in bookings for stock_bin in booking.affected_bins}
    rows = connector.list_stock(bookings[0].bin.warehouse.erp_id, bin_ids)
    quantities = defaultdict(Decimal, {(row.bin_id, row.item_id): row.quantity for row in rows})
    return {
        (stock_bin, booking.item): quantities[stock_bin.erp_id, booking.item.erp_id]
        for booking in bookings
        for stock_bin in booking.affected_bins
    }


def calculate_new_quantity(booking: Booking, system_qty: Decimal) -> Decimal:
    """Return what `booking.bin` holds after `booking`, if it held `system_qty` before."""
    if booking.type == BookingType.TRANSFER:
        return system_qty - booking.quantity
    if booking.type == BookingType.CORRECTION:
        assert booking.previous_qty is not None
        return system_qty + booking.quantity - booking.previous_qty
    return booking.quantity


def calculate_new_stock(bookings: Sequence[Booking], stock: Stock) -> Stock:
    """Return the entries of `stock` that `bookings` change. They have distinct items."""
    new_stock = {}
    for booking in bookings:
        source = (booking.bin, booking.item)
        new_stock[source] = calculate_new_quantity(booking, stock[source])
        if booking.target_bin:
            target = (booking.target_bin, booking.item)
            new_stock[target] = stock[target] + booking.quantity
    return new_stock


def publish_stock(stock: Stock) -> None:
    """Save `stock` in the server's copy and announce it to the devices. Never raises."""
    quantities_by_bin: dict[Bin, dict[Item, Decimal]] = defaultdict(dict)
    for (stock_bin, item), quantity in stock.items():
        quantities_by_bin[stock_bin][item] = quantity
    for stock_bin, quantities in quantities_by_bin.items():
        try:
            save_booked_quantities(stock_bin, quantities)
            announce_stock_change(stock_bin, quantities.keys())
        except Exception:
            # The lines are booked in the ERP, and the next catalog refresh repairs the copy.
            logger.exception("The stock of bin %s was not published.", stock_bin.pk)

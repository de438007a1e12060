import { bookLine, setCount } from '../../src/store/counts/actions';
import { selectAllBookings } from '../../src/store/outbox/selectors';

export const BIN_LOCKED_ERROR = {
  code: 'erp_rejected',
  message: 'Bin B-07 is locked for picking.',
};

export function buildStockMovedError() {
  return {
    code: 'stock_moved',
    message: 'The stock has moved.',
    movement: { quantityChange: -5, occurredAt: new Date().toISOString() },
  };
}

export function countItem(device, item, countedQty) {
  return device.dispatch(setCount({ itemId: item.id, countedQty }));
}

export function getLastBooking(device) {
  return device.select(selectAllBookings).at(-1);
}

/** Counts and books `item` in the current bin of a `TestDevice`, and returns the booking. */
export async function bookItem(device, item, countedQty) {
  await countItem(device, item, countedQty);
  await device.dispatch(bookLine(item.id));
  return getLastBooking(device);
}

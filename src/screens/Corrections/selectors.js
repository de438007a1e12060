import { createSelector } from '@reduxjs/toolkit';

import { isBooked, isQueued } from '../../domain/booking';
import { sortNaturally } from '../../domain/naturalOrder';
import { selectStockAsOf } from '../../store/catalog/selectors';
import { selectSystemQty } from '../../store/counts/stockSelectors';
import { selectCountHistory } from '../../store/outbox/correctionSelectors';

/** Returns the bins of the user's counts as `{id, code}`, in natural order. */
export const selectCountedBins = createSelector(selectCountHistory, entries => {
  const binsById = new Map(
    entries.map(({ count }) => [
      count.binId,
      { id: count.binId, code: count.binCode },
    ]),
  );
  return sortNaturally([...binsById.values()], bin => bin.code);
});

/** Returns the counts of `binId`, or of all bins if it is null, as one `{key, data}` per day. */
export const selectDaySections = createSelector(
  [selectCountHistory, (_state, binId) => binId],
  (allEntries, binId) => {
    const entries = allEntries.filter(
      ({ count }) => binId === null || count.binId === binId,
    );
    const sectionsByDay = new Map();
    for (const entry of entries) {
      const key = String(new Date(entry.count.createdAt).setHours(0, 0, 0, 0));
      if (!sectionsByDay.has(key)) {
        sectionsByDay.set(key, { key, data: [] });
      }
      sectionsByDay.get(key).data.push(entry);
    }
    return [...sectionsByDay.values()];
  },
);

/** Returns the stock that includes `booking` and all later movements, or null if it is unknown. */
export function selectQtyAfterBooking(state, booking) {
  const { binId, itemId } = booking;
  const stockAsOf = selectStockAsOf(state, binId);
  const isIncluded =
    isQueued(booking) || (isBooked(booking) && stockAsOf !== booking.stockAsOf);
  return stockAsOf !== null && isIncluded
    ? selectSystemQty(state, binId, itemId)
    : null;
}

import { createSelector } from '@reduxjs/toolkit';

import { sortNaturally } from '../../domain/naturalOrder';
import { normalizeSearchText } from '../../domain/searchText';
import { selectItemsById } from '../../store/catalog/selectors';
import { listLines } from '../../store/counts/binCounts';
import { selectBinCounts } from '../../store/counts/selectors';
import { selectSystemQuantities } from '../../store/counts/stockSelectors';
import { selectLatestBookingsByCountId } from '../../store/outbox/selectors';

// An unbooked count replaces the system quantity, because a transfer books it first.
const selectAvailableQuantities = createSelector(
  [selectSystemQuantities, selectBinCounts, selectLatestBookingsByCountId],
  (systemQuantities, binCounts, bookings) =>
    new Map([
      ...systemQuantities,
      ...listLines(binCounts)
        .filter(({ countId }) => countId !== null && !bookings.has(countId))
        .map(({ itemId, countedQty }) => [itemId, countedQty]),
    ]),
);

/** Returns what the bin `binId` holds as `{item, quantity, searchText}`, by item number. */
export const selectAvailableStock = createSelector(
  [selectAvailableQuantities, selectItemsById],
  (quantities, itemsById) => {
    const rows = [...quantities]
      .filter(([itemId, quantity]) => quantity > 0 && itemsById.has(itemId))
      .map(([itemId, quantity]) => {
        const item = itemsById.get(itemId);
        const searchText = normalizeSearchText(
          `${item.number} ${item.description}`,
        );
        return { item, quantity, searchText };
      });
    return sortNaturally(rows, ({ item }) => item.number);
  },
);

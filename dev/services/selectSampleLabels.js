import { createSelector } from '@reduxjs/toolkit';

import {
  selectBinStock,
  selectItemsById,
  selectSortedBins,
} from '../../src/store/catalog/selectors';
import { selectCurrentBinId } from '../../src/store/warehouses/selectors';

const BIN_ITEM_COUNT = 6;
const OTHER_ITEM_COUNT = 2;
const BIN_CODES = ['B-07', 'B-08', 'C-01'];
const UNKNOWN_LABEL = { code: '4012345000993', caption: 'Not in the ERP' };

function listItemLabels({ number, barcodes }) {
  if (barcodes.length === 0) {
    return [{ code: number, caption: `Item ${number}` }];
  }
  return barcodes.map(({ code, packQty }) => ({
    code,
    caption: packQty === 1 ? `Item ${number}` : `Item ${number} × ${packQty}`,
  }));
}

/** Selects the labels of the current bin's items, some other items and bins, and an unknown code. */
export const selectSampleLabels = createSelector(
  selectItemsById,
  selectSortedBins,
  state => selectBinStock(state, selectCurrentBinId(state)),
  (itemsById, bins, binStock) => {
    const items = binStock ? [...itemsById.values()] : [];
    const isInBin = item => binStock.quantities.has(item.id);
    const sampleItems = [
      ...items.filter(isInBin).slice(0, BIN_ITEM_COUNT),
      ...items.filter(item => !isInBin(item)).slice(0, OTHER_ITEM_COUNT),
    ];
    const binLabels = bins
      .filter(({ code }) => BIN_CODES.includes(code))
      .map(({ code }) => ({ code, caption: `Shelf ${code}` }));
    return [
      ...sampleItems.flatMap(listItemLabels),
      ...binLabels,
      UNKNOWN_LABEL,
    ];
  },
);

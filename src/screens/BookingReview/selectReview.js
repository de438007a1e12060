import { createSelector } from '@reduxjs/toolkit';

import { isLargeDifference } from '../../domain/quantity';
import {
  selectLineViews,
  selectRowItemsById,
} from '../../store/counts/binSelectors';

/** Returns what a bulk booking would book and skip. Each line is a `LineView` with its `item`. */
export const selectReview = createSelector(
  [selectLineViews, selectRowItemsById],
  (views, itemsById) => {
    const listLines = state =>
      views
        .filter(view => view.state === state)
        .map(view => ({ ...view, item: itemsById.get(view.itemId) }));
    const countedLines = listLines('counted');

    return {
      countedLines,
      skippedLines: listLines('uncounted'),
      largeDifferenceLines: countedLines.filter(line =>
        isLargeDifference(line.systemQty, line.countedQty),
      ),
    };
  },
);

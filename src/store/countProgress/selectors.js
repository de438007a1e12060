import { createSelector } from '@reduxjs/toolkit';

import { sortNaturally } from '../../domain/naturalOrder';

export const selectIsProgressOpen = state => state.countProgress.isOpen;

export const selectProgress = state => state.countProgress.progress;

export const selectProgressError = state => state.countProgress.error;

/** Returns `{lines, hasMore}`, largest difference first. */
export const selectDifferences = state => state.countProgress.differences;

export const selectAisles = createSelector(selectProgress, progress =>
  sortNaturally(progress?.aisles ?? [], ({ aisle }) => aisle),
);

export const selectIsCommandRunning = (state, key) =>
  state.countProgress.runningCommandKeys.includes(key);

export function* watchCounts() {}
export function* restoreCounts() {}

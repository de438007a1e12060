/** Returns `{isLoading, error}` of the running or failed stock request of any bin, or null. */
export const selectStockRequest = (state, binId) =>
  state.catalog.binRefreshes.get(binId) ?? null;

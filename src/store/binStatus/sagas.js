export function* watchBinStatus() {}

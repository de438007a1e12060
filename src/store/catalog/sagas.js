export function* watchCatalog() {}

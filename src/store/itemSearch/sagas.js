export function* watchItemSearch() {}

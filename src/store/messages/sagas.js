export function* watchMessages() {}

export function* watchPush() {}

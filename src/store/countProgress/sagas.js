export function* watchCountProgress() {}

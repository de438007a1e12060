export function* watchOutbox() {}
export function* restoreBookings() {}

export const selectQueuedCount = () => 0;
export const selectFailedCount = () => 0;
export const selectOutboxCount = () => 0;
export const selectHasPreviousBookings = () => false;

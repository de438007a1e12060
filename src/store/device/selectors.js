export const selectIsOnline = state => state.device.isOnline;

export const selectIsForeground = state => state.device.isForeground;

export const selectIsMotionReduced = state => state.device.isMotionReduced;

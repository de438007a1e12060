export const selectIsStartupFinished = state => state.startup.isFinished;

export const selectStartupError = state => state.startup.error;

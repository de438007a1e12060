export const selectToast = state => state.feedback.toast;

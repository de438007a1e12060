export const selectUnreadCount = () => 0;

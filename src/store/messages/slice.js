export const messagesReducer = (state = {}) => state;

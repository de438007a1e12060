export const itemSearchReducer = (state = {}) => state;

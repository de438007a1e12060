export const binStatusReducer = (state = {}) => state;

export const catalogReducer = (state = {}) => state;

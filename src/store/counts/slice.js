export const countsReducer = (state = {}) => state;

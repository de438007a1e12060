export const countProgressReducer = (state = {}) => state;

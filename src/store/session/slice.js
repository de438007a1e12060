import { createAction, createSlice } from '@reduxjs/toolkit';

export const signOut = createAction('session/signOut');

const initialState = {
  current: null,
  isExpired: false,
  isSigningIn: false,
  signInError: null,
};

const slice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    /** The payload is `{tenantHost, username, password, oneTimeCode?}`. */
    signIn(state) {
      state.isSigningIn = true;
      state.signInError = null;
    },
    failSignIn(state, { payload: error }) {
      state.isSigningIn = false;
      state.signInError = error;
    },
    /** The payload is `{session, warehouses}`. */
    startSession: (_state, { payload: { session } }) => ({
      ...initialState,
      current: session,
    }),
    resumeSession(state, { payload: session }) {
      state.current = session;
    },
    // Only the server's 401 expires a session, so a wrong device clock cannot stop a count.
    expireSession(state) {
      state.isExpired = state.current !== null;
    },
    endSession: () => initialState,
  },
});

export const {
  signIn,
  failSignIn,
  startSession,
  resumeSession,
  expireSession,
  endSession,
} = slice.actions;
export const sessionReducer = slice.reducer;

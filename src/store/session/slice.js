import { createAction, createSlice } from '@reduxjs/toolkit';

export const signOut = createAction('session/signOut');

const initialState = {
  current: null,
  isExpired: false,
  isSignInPostponed: false,
  isSigningIn: false,
  signInError: null,
  needsOneTimeCode: false,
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
      if (error.code === 'one_time_code_required') {
        state.needsOneTimeCode = true;
      } else {
        state.signInError = error;
      }
    },
    resetSignIn(state) {
      state.signInError = null;
      state.needsOneTimeCode = false;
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
    postponeSignIn(state) {
      state.isSignInPostponed = true;
    },
    endPostponement(state) {
      state.isSignInPostponed = false;
    },
    endSession: () => initialState,
  },
});

export const {
  signIn,
  failSignIn,
  resetSignIn,
  startSession,
  resumeSession,
  expireSession,
  postponeSignIn,
  endPostponement,
  endSession,
} = slice.actions;
export const sessionReducer = slice.reducer;

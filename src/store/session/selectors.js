import { createSelector } from '@reduxjs/toolkit';

import { getOwnerKey } from '../../domain/owner';
import { selectIsOnline } from '../device/selectors';

export const selectSession = state => state.session.current;

export const selectToken = state => selectSession(state)?.token ?? null;

export const selectOwnerKey = createSelector(
  selectSession,
  session => session && getOwnerKey(session),
);

export const selectIsLead = state =>
  selectSession(state)?.roles.includes('lead') ?? false;

export const selectIsSessionExpired = state => state.session.isExpired;

/** While offline nobody can sign in, so the user keeps counting with the expired session. */
export const selectMustSignInAgain = state =>
  selectIsSessionExpired(state) &&
  selectIsOnline(state) &&
  !state.session.isSignInPostponed;

export const selectIsSigningIn = state => state.session.isSigningIn;

export const selectSignInError = state => state.session.signInError;

export const selectNeedsOneTimeCode = state => state.session.needsOneTimeCode;

export const selectCanCallServer = state =>
  selectIsOnline(state) &&
  selectSession(state) !== null &&
  !selectIsSessionExpired(state);

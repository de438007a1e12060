import { useSelector } from 'react-redux';

import { selectMustSignInAgain } from '../../store/session/selectors';
import { SessionExpiredSheet } from './SessionExpiredSheet';

/** Covers the current screen, which keeps its state until the user has signed in again. */
export function SessionExpiredPrompt() {
  return useSelector(selectMustSignInAgain) ? <SessionExpiredSheet /> : null;
}

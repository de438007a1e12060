import { useIsFocused } from '@react-navigation/native';
import { useContext, useLayoutEffect } from 'react';

import { ScannerContext } from './ScannerContext';

/** Lets a text field keep the focus while `isPaused`, until its screen is hidden. */
export function useWedgePause(isPaused) {
  const { wedgeFocus } = useContext(ScannerContext);
  const isScreenFocused = useIsFocused();

  useLayoutEffect(
    () => (isPaused ? wedgeFocus.startPause() : undefined),
    [isPaused, wedgeFocus],
  );

  useLayoutEffect(() => {
    if (isPaused && !isScreenFocused) {
      wedgeFocus.takeFocus();
    }
  }, [isPaused, isScreenFocused, wedgeFocus]);
}

import { useEffect } from 'react';
import { AccessibilityInfo, AppState } from 'react-native';
import { useDispatch } from 'react-redux';

import { setIsForeground, setIsMotionReduced } from '../store/device/slice';

/** Keeps the foreground state and the reduce-motion setting current in the store. */
export function useSystemStatus() {
  const dispatch = useDispatch();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      // iOS reports 'inactive' on the way to the background, which is no return to the app.
      if (appState !== 'inactive') {
        dispatch(setIsForeground(appState !== 'background'));
      }
    });
    return () => subscription.remove();
  }, [dispatch]);

  useEffect(() => {
    const saveSetting = isEnabled => dispatch(setIsMotionReduced(isEnabled));
    AccessibilityInfo.isReduceMotionEnabled().then(saveSetting);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      saveSetting,
    );
    return () => subscription.remove();
  }, [dispatch]);
}

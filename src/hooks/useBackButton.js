import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from './useServices';

/**
 * While the component's screen is focused, Android's back button calls `onPress` instead of
 * navigating. Of several components, the one that mounted last receives it.
 */
export function useBackButton(onPress) {
  const { device } = useServices();
  const isFocused = useIsFocused();
  const handlePress = useEffectEvent(onPress);

  useEffect(
    () =>
      isFocused ? device.interceptBackButton(() => handlePress()) : undefined,
    [device, isFocused],
  );
}

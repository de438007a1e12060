import { useEffect } from 'react';

import { useServices } from './useServices';

/** While the component is mounted, Android's back button calls `onPress` instead of navigating. */
export function useBackButton(onPress) {
  const { device } = useServices();

  useEffect(() => device.interceptBackButton(onPress), [device, onPress]);
}

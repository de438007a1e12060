import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useSelector } from 'react-redux';

import { selectIsMotionReduced } from '../store/device/selectors';
import { ANIMATION_DURATION_MS } from '../theme';

/** Returns a value that goes from 0 to 1 after mounting, or starts at 1 if motion is reduced. */
export function useEntranceAnimation() {
  const isMotionReduced = useSelector(selectIsMotionReduced);
  const [progress] = useState(
    () => new Animated.Value(isMotionReduced ? 1 : 0),
  );

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: ANIMATION_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [progress]);

  return progress;
}

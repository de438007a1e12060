import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { useSelector } from 'react-redux';

import { Card } from '../../../components/Card';
import { selectLastScan } from '../../../store/counts/selectors';
import { selectIsMotionReduced } from '../../../store/device/selectors';
import { createStyleHook, shadows, spacing } from '../../../theme';

export const LINE_GAP = spacing.sm;

const FLASH_DURATION_MS = 600;

/** The frame of a line. The active one is outlined, and flashes when a scan counts. */
export function LineCard({ isActive, style, children, ...viewProps }) {
  const styles = useStyles();

  return (
    <Card
      style={[styles.card, isActive && styles.active, style]}
      {...viewProps}
    >
      {isActive && <ScanFlash />}
      {children}
    </Card>
  );
}

function ScanFlash() {
  const styles = useStyles();
  const lastScan = useSelector(selectLastScan);
  const isMotionReduced = useSelector(selectIsMotionReduced);
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (lastScan === null || isMotionReduced) {
      return undefined;
    }
    opacity.setValue(1);
    Animated.timing(opacity, {
      toValue: 0,
      duration: FLASH_DURATION_MS,
      useNativeDriver: true,
    }).start();
    return () => opacity.setValue(0);
  }, [lastScan, isMotionReduced, opacity]);

  return <Animated.View style={[styles.flash, { opacity }]} />;
}

const useStyles = createStyleHook(colors => ({
  // The padding gives way to the wider border, so the content does not move.
  card: { marginBottom: LINE_GAP, padding: 1 },
  active: {
    padding: 0,
    borderWidth: 2,
    borderColor: colors.primary,
    boxShadow: shadows.raised,
  },
  flash: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.successContainer,
    pointerEvents: 'none',
  },
}));

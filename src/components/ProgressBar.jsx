import { View } from 'react-native';

import { createStyleHook, radii } from '../theme';

/** `progress` is from 0 to 1. `highlightedProgress` is the part of it that is drawn in the accent color. */
export function ProgressBar({
  label,
  progress,
  highlightedProgress = 0,
  style,
}) {
  const styles = useStyles();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={[styles.track, style]}
    >
      <View
        style={[
          styles.fill,
          { width: `${(progress - highlightedProgress) * 100}%` },
        ]}
      />
      <View
        style={[styles.highlight, { width: `${highlightedProgress * 100}%` }]}
      />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  track: {
    flexDirection: 'row',
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  fill: { backgroundColor: colors.success },
  highlight: { backgroundColor: colors.accent },
}));

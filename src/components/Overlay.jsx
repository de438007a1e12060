import { Animated, Pressable, StyleSheet, View } from 'react-native';

import { useBackButton } from '../hooks/useBackButton';
import { useEntranceAnimation } from '../hooks/useEntranceAnimation';
import { usePromptScanner } from '../scanner/useScanner';
import { createStyleHook } from '../theme';

/**
 * Dims the screen behind a sheet or a menu. It is drawn inside the screen, because a native
 * `Modal` takes the focus from the wedge input. Without `onScan`, a scan is refused.
 */
export function Overlay({
  label,
  onClose,
  style,
  children,
  ...scannerHandlers
}) {
  const styles = useStyles();
  const opacity = useEntranceAnimation();
  useBackButton(onClose);
  usePromptScanner(scannerHandlers);

  return (
    <View
      role="dialog"
      aria-label={label}
      aria-modal
      onAccessibilityEscape={onClose}
      style={[styles.overlay, style]}
    >
      <Animated.View aria-hidden style={[styles.scrim, { opacity }]}>
        <Pressable
          focusable={false}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      {children}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
}));

import { useRef } from 'react';
import { Animated, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useEntranceAnimation } from '../hooks/useEntranceAnimation';
import { useLayout } from '../hooks/useLayout';
import { createStyleHook, radii, sizes, spacing } from '../theme';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { IconTile } from './IconTile';
import { Overlay } from './Overlay';
import { Text } from './Text';

const SLIDE_RANGE = { inputRange: [0, 1], outputRange: [64, 0] };

/**
 * A bottom sheet, centered on tablets. Pass it to the `sheet` prop of `Screen`.
 * Its content scrolls, while its buttons stay in view. `closeLabel` adds one that calls `onClose`.
 * `isScrolledToEnd` keeps the last child in view when the content grows or the keyboard opens.
 */
export function Sheet({
  title,
  label = title,
  text,
  icon,
  tone,
  closeLabel,
  secondaryAction,
  primaryAction,
  isFullScreen = false,
  isScrolledToEnd = false,
  children,
  ...overlayProps
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isHandheld, isTablet } = useLayout();
  const translateY = useEntranceAnimation().interpolate(SLIDE_RANGE);
  const padding = isHandheld ? spacing.md : spacing.lg;
  const scrollViewRef = useRef(null);

  function handleResize() {
    if (isScrolledToEnd) {
      scrollViewRef.current?.scrollToEnd({ animated: false });
    }
  }

  return (
    <Overlay
      label={label}
      style={[
        styles.overlay,
        isTablet && styles.centeredOverlay,
        { paddingTop: insets.top },
      ]}
      {...overlayProps}
    >
      <Animated.View
        style={[
          styles.sheet,
          isTablet ? styles.centeredSheet : { paddingBottom: insets.bottom },
          isFullScreen && styles.fullScreenSheet,
          { transform: [{ translateY }] },
        ]}
      >
        <ScrollView
          ref={scrollViewRef}
          onLayout={handleResize}
          onContentSizeChange={handleResize}
          keyboardShouldPersistTaps="always"
          contentContainerStyle={[styles.content, { padding }]}
        >
          {icon && !isHandheld && <IconTile icon={icon} tone={tone} />}
          {title && (
            <Text role="heading" variant="sheetTitle">
              {title}
            </Text>
          )}
          {text && <Text color="textSecondary">{text}</Text>}
          {children}
        </ScrollView>
        <ButtonRow style={{ padding, paddingTop: padding - spacing.xs }}>
          {closeLabel && (
            <Button
              variant="secondary"
              label={closeLabel}
              onPress={overlayProps.onClose}
            />
          )}
          {secondaryAction}
          {primaryAction}
        </ButtonRow>
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createStyleHook(colors => ({
  overlay: { alignItems: 'center', justifyContent: 'flex-end' },
  centeredOverlay: { justifyContent: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.formWidth,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  centeredSheet: {
    margin: spacing.xl,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sheet,
  },
  fullScreenSheet: {
    flexGrow: 1,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  content: { flexGrow: 1, gap: spacing.md, paddingBottom: spacing.xs },
}));

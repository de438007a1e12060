import { useIsFocused } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { IconButton } from '../components/IconButton';
import { Text } from '../components/Text';
import { useLayout } from '../hooks/useLayout';
import { useServices } from '../hooks/useServices';
import { selectIsForeground } from '../store/device/selectors';
import { createStyleHook, radii, sizes, spacing } from '../theme';
import { LabelTracker } from './LabelTracker';
import { ScannerContext } from './ScannerContext';

/** The camera's picture with its frame, hint and torch. It stays dark until `isPermitted`. */
export function Viewfinder({ hint, isPermitted }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isHandheld, isTablet } = useLayout();
  const { camera } = useServices();
  const { router } = useContext(ScannerContext);
  const isScreenFocused = useIsFocused();
  const isActive = useSelector(selectIsForeground) && isScreenFocused;
  const [hasTorch, setHasTorch] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [labelTracker] = useState(() => new LabelTracker());

  useEffect(() => {
    camera.hasTorch().then(setHasTorch);
  }, [camera]);

  useEffect(() => {
    if (isActive) {
      labelTracker.handleCameraStart();
    }
  }, [isActive, labelTracker]);

  const handleCodesDetected = useCallback(
    codes => {
      // Frames that were already being analyzed still arrive after the camera was stopped.
      const code = isActive ? labelTracker.processFrame(codes) : null;
      // A label is tracked during a prompt too, so that it does not count when the prompt closes.
      if (code !== null && router.acceptsCameraScans()) {
        router.sendScan(code);
      }
    },
    [isActive, labelTracker, router],
  );

  return (
    <View
      style={[
        styles.panel,
        isHandheld && styles.lowPanel,
        isTablet && styles.insetPanel,
      ]}
    >
      {isPermitted && (
        <camera.CameraView
          isActive={isActive}
          isTorchOn={isTorchOn && isActive}
          onCodesDetected={handleCodesDetected}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[styles.guides, isHandheld && styles.lowGuides]}>
        <View style={styles.frame} />
        <Text
          variant="label"
          color="onHeader"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.hint}
        >
          {hint}
        </Text>
      </View>
      {hasTorch && (
        <IconButton
          role="switch"
          aria-checked={isTorchOn}
          icon="flashlight"
          color={isTorchOn ? 'onAccent' : 'onHeader'}
          label={t('scanner.torch')}
          onPress={() => setIsTorchOn(!isTorchOn)}
          style={[styles.torch, isTorchOn && styles.activeTorch]}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  panel: { height: 200, overflow: 'hidden', backgroundColor: colors.header },
  lowPanel: { height: 128 },
  insetPanel: {
    alignSelf: 'center',
    width: '95%',
    maxWidth: sizes.formWidth,
    marginVertical: spacing.sm,
    borderRadius: radii.card,
  },
  guides: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.xl,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.sm,
    pointerEvents: 'none',
  },
  lowGuides: {
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  frame: {
    flex: 1,
    width: '64%',
    maxWidth: 264,
    borderWidth: 3,
    borderColor: colors.accent,
    borderRadius: radii.field,
  },
  // The scrim keeps the hint and the torch readable on a white label.
  hint: {
    paddingHorizontal: spacing.md,
    paddingVertical: 2,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.scrim,
    textAlign: 'center',
  },
  torch: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.scrim,
  },
  activeTorch: { backgroundColor: colors.accent },
}));

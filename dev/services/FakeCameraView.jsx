import { useEffect, useEffectEvent, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { spacing } from '../../src/theme';
import { LABEL_WIDTH, SampleLabel } from './SampleLabel';
import { selectSampleLabels } from './selectSampleLabels';

const FRAME_INTERVAL_MS = 100;

/** A shelf of sample labels. A tap shows one to the camera, and a long press holds it there. */
export function FakeCameraView({
  camera,
  isActive,
  isTorchOn,
  onCodesDetected,
  style,
}) {
  const labels = useSelector(selectSampleLabels);
  const [width, setWidth] = useState(LABEL_WIDTH);
  const emitFrame = useEffectEvent(() =>
    onCodesDetected(camera.captureFrame()),
  );

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const interval = setInterval(emitFrame, FRAME_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isActive]);

  useEffect(() => {
    Object.assign(camera, { isActive, isTorchOn });
    return () => {
      Object.assign(camera, { isActive: false, isTorchOn: false });
    };
  }, [camera, isActive, isTorchOn]);

  return (
    <View style={[styles.shelf, isTorchOn && styles.litShelf, style]}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        contentContainerStyle={[
          styles.labels,
          { paddingHorizontal: (width - LABEL_WIDTH) / 2 },
        ]}
      >
        {labels.map(({ code, caption }) => (
          <SampleLabel
            key={`${caption} ${code}`}
            code={code}
            caption={caption}
            onPress={() => camera.queueCode(code)}
            onLongPress={() => camera.showCodes([code])}
            onPressOut={() => camera.showCodes([])}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  shelf: { backgroundColor: '#6B5232' },
  litShelf: { backgroundColor: '#A98555' },
  labels: {
    alignItems: 'center',
    gap: 56,
    paddingBottom: spacing.xl,
  },
});

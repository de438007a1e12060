import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

import { listVisibleCodes } from './listVisibleCodes';

// A new array would create a new scanner and reconfigure the camera session.
const BARCODE_FORMATS = ['all-formats'];

// On iOS, only 'full' frames have the size that currentResolution reports.
// On Android, 'full' is the sensor's maximum, which is too slow to analyze.
const OUTPUT_RESOLUTION = Platform.OS === 'ios' ? 'full' : 'preview';

/** @param {import('../types').CameraViewProps} props */
export function CameraView({ isActive, isTorchOn, onCodesDetected, style }) {
  const device = useCameraDevice('back');
  const [isRunning, setIsRunning] = useState(false);
  const [viewSize, setViewSize] = useState({ width: 0, height: 0 });

  const scannerOutput = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    outputResolution: OUTPUT_RESOLUTION,
    onBarcodeScanned(barcodes) {
      // The result of the last frame can arrive after the output was disconnected.
      const sensorSize = scannerOutput.currentResolution;
      if (sensorSize) {
        onCodesDetected(listVisibleCodes(barcodes, sensorSize, viewSize));
      }
    },
    onError: console.error,
  });

  // Android rejects any torch mode, 'off' included, without a torch or a running session.
  const canSetTorch = isRunning && device?.hasTorch;
  const torchMode = isTorchOn ? 'on' : 'off';

  return (
    <View
      style={style}
      onLayout={event => setViewSize(event.nativeEvent.layout)}
    >
      {device && (
        <Camera
          device={device}
          isActive={isActive}
          outputs={[scannerOutput]}
          torchMode={canSetTorch ? torchMode : undefined}
          orientationSource="interface"
          // Android's default SurfaceView ignores rounded corners and screen transitions.
          implementationMode="compatible"
          onStarted={() => setIsRunning(true)}
          onStopped={() => setIsRunning(false)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

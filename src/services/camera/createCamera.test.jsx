import { act, fireEvent, render, screen } from '@testing-library/react-native';
import {
  Camera,
  getDefaultCameraDevice,
  useCameraDevice,
  VisionCamera,
} from 'react-native-vision-camera';

import { createCamera } from './createCamera';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(),
  VisionCamera: {},
  getDefaultCameraDevice: jest.fn(),
  useCameraDevice: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: ({ onBarcodeScanned }) => ({
    currentResolution: { width: 100, height: 100 },
    emitFrame: onBarcodeScanned,
  }),
}));

const BARCODE = {
  rawValue: 'B-07',
  boundingBox: { left: 40, right: 60, top: 40, bottom: 60 },
};

const { CameraView, getStatus } = createCamera();

function getCameraProps() {
  return Camera.mock.lastCall[0];
}

function renderCameraView({ hasTorch = true, ...props }) {
  useCameraDevice.mockReturnValue({ hasTorch });
  render(<CameraView isActive {...props} />);
  fireEvent(screen.root, 'layout', {
    nativeEvent: { layout: { width: 360, height: 180 } },
  });
}

describe('getStatus', () => {
  test.each([
    ['authorized', 'granted'],
    ['not-determined', 'undetermined'],
    ['denied', 'denied'],
    ['restricted', 'denied'],
  ])('maps the permission %s to %s', async (permission, expected) => {
    getDefaultCameraDevice.mockResolvedValue({});
    VisionCamera.cameraPermissionStatus = permission;

    await expect(getStatus()).resolves.toBe(expected);
  });

  test('is absent without a back camera', async () => {
    getDefaultCameraDevice.mockResolvedValue(undefined);

    await expect(getStatus()).resolves.toBe('absent');
  });

  test('is absent if the cameras cannot be listed', async () => {
    getDefaultCameraDevice.mockRejectedValue(new Error('No camera service'));

    await expect(getStatus()).resolves.toBe('absent');
  });
});

describe('CameraView', () => {
  test('reports each frame, including one with no code', () => {
    const onCodesDetected = jest.fn();
    renderCameraView({ onCodesDetected });

    getCameraProps().outputs[0].emitFrame([BARCODE]);
    getCameraProps().outputs[0].emitFrame([]);

    expect(onCodesDetected.mock.calls).toEqual([[['B-07']], [[]]]);
  });

  test('switches the torch on only after the session has started', () => {
    renderCameraView({ isTorchOn: true });
    expect(getCameraProps().torchMode).toBeUndefined();

    act(() => getCameraProps().onStarted());

    expect(getCameraProps().torchMode).toBe('on');
  });

  test('sets no torch mode on a camera without a torch', () => {
    renderCameraView({ isTorchOn: true, hasTorch: false });

    act(() => getCameraProps().onStarted());

    expect(getCameraProps().torchMode).toBeUndefined();
  });
});

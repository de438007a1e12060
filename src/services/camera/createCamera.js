import { Linking } from 'react-native';
import {
  getDefaultCameraDevice,
  VisionCamera,
} from 'react-native-vision-camera';

import { CameraView } from './CameraView';

const STATUSES_BY_PERMISSION = {
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
  'not-determined': 'undetermined',
};

async function getStatus() {
  // CameraX can fail to initialize on a handheld that has no camera.
  const device = await getDefaultCameraDevice('back').catch(() => undefined);
  return device
    ? STATUSES_BY_PERMISSION[VisionCamera.cameraPermissionStatus]
    : 'absent';
}

async function requestPermission() {
  return (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied';
}

/** @returns {import('../types').Camera} */
export function createCamera() {
  return {
    CameraView,
    getStatus,
    requestPermission,
    openSettings: () => Linking.openSettings(),
  };
}

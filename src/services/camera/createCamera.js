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

function findBackCamera() {
  // CameraX can fail to initialize on a handheld that has no camera.
  return getDefaultCameraDevice('back').catch(() => undefined);
}

async function hasTorch() {
  return (await findBackCamera())?.hasTorch ?? false;
}

async function getStatus() {
  return (await findBackCamera())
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
    hasTorch,
    requestPermission,
    openSettings: () => Linking.openSettings(),
  };
}

import { act, screen } from '@testing-library/react-native';

import { FakeCamera } from '../../dev/services/FakeCamera';
import { BOLT_BARCODE } from '../../dev/testing/fixtures';
import {
  advanceTime,
  pressButton,
  pressControl,
} from '../../dev/testing/renderApp';
import { renderScanner } from '../../dev/testing/renderScanner';
import { showToCamera } from '../../dev/testing/scanner';
import { startDevice } from '../../dev/testing/TestDevice';
import { setIsForeground } from '../store/device/slice';
import { CameraPanel } from './CameraPanel';
import { useScanner } from './useScanner';

function CameraScreen({ onScan }) {
  useScanner({ onScan });
  return <CameraPanel />;
}

let device;
let camera;
let onScan;

beforeEach(async () => {
  device = await startDevice();
  camera = new FakeCamera();
  device.services.camera = camera;
  onScan = jest.fn();
});

function openCamera() {
  return renderScanner(device, <CameraScreen onScan={onScan} />);
}

test('a label held in view for 3 s is one scan', async () => {
  await openCamera();

  await showToCamera(device, [BOLT_BARCODE], 3000);

  expect(onScan.mock.calls).toEqual([[BOLT_BARCODE]]);
});

test('a label that stayed in view while another screen was open is one scan', async () => {
  const navigation = await openCamera();
  await showToCamera(device, [BOLT_BARCODE]);

  act(() => navigation.navigate('Other'));
  await advanceTime(5000);
  act(() => navigation.goBack());
  await advanceTime(5000);

  expect(onScan).toHaveBeenCalledTimes(1);
});

test('the camera stops while its screen is hidden', async () => {
  const navigation = await openCamera();
  expect(camera.isActive).toBe(true);

  act(() => navigation.navigate('Other'));

  expect(camera.isActive).toBe(false);
});

test('the camera and its torch stop in the background', async () => {
  await openCamera();
  await pressControl('switch', 'Torch');
  expect(camera).toMatchObject({ isActive: true, isTorchOn: true });

  await act(() => device.dispatch(setIsForeground(false)));

  expect(camera).toMatchObject({ isActive: false, isTorchOn: false });
});

test('the camera starts once the user grants the permission', async () => {
  camera.status = 'undetermined';

  await openCamera();

  expect(camera.isActive).toBe(true);
});

test('a refused permission offers the system settings', async () => {
  camera.status = 'undetermined';
  camera.permissionResponse = 'denied';
  await openCamera();

  await pressButton('Enable camera in settings');

  expect(camera.settingsOpenCount).toBe(1);
});

test('a permission granted in the system settings applies on return', async () => {
  camera.status = 'denied';
  await openCamera();

  await act(() => device.dispatch(setIsForeground(false)));
  camera.status = 'granted';
  await act(() => device.dispatch(setIsForeground(true)));

  expect(camera.isActive).toBe(true);
});

test('a device without a camera says so', async () => {
  camera.status = 'absent';

  await openCamera();

  expect(screen.getByText('This device has no camera')).toBeOnTheScreen();
});

test('a camera without a torch has no torch button', async () => {
  camera.hasTorch = async () => false;

  await openCamera();

  expect(screen.queryByRole('switch', { name: 'Torch' })).toBeNull();
});

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Dimensions } from 'react-native';

import { App } from '../../src/App';
import { FakeCamera } from '../services/FakeCamera';

export const WINDOW_SIZES = {
  handheld: { width: 320, height: 533 },
  phone: { width: 390, height: 844 },
  tablet: { width: 1280, height: 800 },
};

export async function advanceTime(milliseconds) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export function setWindowSize(size) {
  const dimensions = { ...size, scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window: dimensions, screen: dimensions }));
}

export async function setAppState(appState) {
  const listeners = AppState.addEventListener.mock.calls.filter(
    ([type]) => type === 'change',
  );
  await act(async () =>
    listeners.forEach(([, listener]) => listener(appState)),
  );
}

/** Restarts a `TestDevice` as the whole app, which continues from what the device has stored. */
export async function renderApp(device, windowSize = WINDOW_SIZES.phone) {
  device.store?.stopSagas();
  device.services.camera ??= new FakeCamera();
  setWindowSize(windowSize);
  AppState.addEventListener.mockClear();
  render(<App services={device.services} config={device.config} />);
  await advanceTime(0);
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

export async function openMenuEntry(name) {
  await pressButton(/^Menu/);
  await pressControl('menuitem', name);
}

import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

const HUMAN_KEY_INTERVAL_MS = 250;

// Testing Library does not expose the text of an uncontrolled input.
const textsByInput = new WeakMap();

export function queryWedgeInput() {
  return screen.queryByTestId('wedge-input', { includeHiddenElements: true });
}

function editWedgeText(editText) {
  const input = queryWedgeInput();
  textsByInput.set(input, editText(textsByInput.get(input) ?? ''));
  fireEvent.changeText(input, textsByInput.get(input));
}

/** Sends 'Enter', 'Backspace' or text to the wedge input, without advancing the time. */
export function sendKey(key) {
  const input = queryWedgeInput();
  if (key === 'Enter') {
    fireEvent(input, 'submitEditing');
  } else if (key !== 'Backspace') {
    editWedgeText(text => text + key);
  } else if (textsByInput.get(input)) {
    editWedgeText(text => text.slice(0, -1));
  } else {
    fireEvent(input, 'keyPress', { nativeEvent: { key } });
  }
}

/** Sends `code` and Enter as a hardware scanner does. */
export async function scanCode(code) {
  sendKey(code);
  sendKey('Enter');
  await advanceTime(0);
}

/** Presses physical keys at human speed. `keys` is a string such as '12', or a list such as ['1', 'Enter']. */
export async function pressKeys(keys) {
  await advanceTime(HUMAN_KEY_INTERVAL_MS);
  for (const key of keys) {
    sendKey(key);
    await advanceTime(HUMAN_KEY_INTERVAL_MS);
  }
}

/** Keeps `codes` in the view of the open camera for `durationMs`. */
export async function showToCamera(device, codes, durationMs = 200) {
  device.services.camera.showCodes(codes);
  await advanceTime(durationMs);
}

import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';

import { BOLT_BARCODE } from '../../dev/testing/fixtures';
import { advanceTime } from '../../dev/testing/renderApp';
import { renderScanner } from '../../dev/testing/renderScanner';
import { queryWedgeInput, sendKey } from '../../dev/testing/scanner';
import { startDevice } from '../../dev/testing/TestDevice';
import { TextField } from '../components/TextField';
import { setIsForeground } from '../store/device/slice';
import { updatePreferences } from '../store/preferences/slice';
import { signOut } from '../store/session/slice';
import { useScanner } from './useScanner';

// The Jest preset gives all inputs one mock, and only the wedge input is focused by code.
const focusWedge = TextInput.prototype.focus;

function Form({ onScan }) {
  useScanner({ onScan });
  return <TextField label="Note" />;
}

let device;
let navigation;
let onScan;

beforeEach(async () => {
  device = await startDevice();
  onScan = jest.fn();
  navigation = await renderScanner(device, <Form onScan={onScan} />);
  focusWedge.mockClear();
});

async function focusTextField() {
  fireEvent(queryWedgeInput(), 'blur');
  fireEvent(screen.getByLabelText('Note'), 'focus');
  await advanceTime(100);
}

test('it never opens the soft keyboard', () => {
  expect(queryWedgeInput()).toHaveProp('showSoftInputOnFocus', false);
});

test('a Tab that only moves the focus ends a scan', () => {
  sendKey(BOLT_BARCODE);

  fireEvent(queryWedgeInput(), 'blur');

  expect(onScan.mock.calls).toEqual([[BOLT_BARCODE]]);
});

test.each([
  ['in camera mode', updatePreferences({ scanMode: 'camera' })],
  ['while signed out', signOut()],
])('it is absent %s', async (_name, action) => {
  await act(() => device.dispatch(action));

  expect(queryWedgeInput()).toBeNull();
});

test('it leaves the focus to a text field', async () => {
  await focusTextField();

  expect(focusWedge).not.toHaveBeenCalled();
});

describe('it takes the focus back', () => {
  test('after losing it', async () => {
    fireEvent(queryWedgeInput(), 'blur');
    await advanceTime(100);

    expect(focusWedge).toHaveBeenCalled();
  });

  test('when the app returns to the foreground', async () => {
    await act(() => device.dispatch(setIsForeground(false)));
    await act(() => device.dispatch(setIsForeground(true)));

    expect(focusWedge).toHaveBeenCalled();
  });

  test.each([
    ['loses it', () => fireEvent(screen.getByLabelText('Note'), 'blur')],
    [
      'has its keyboard hidden',
      () => DeviceEventEmitter.emit('keyboardDidHide', {}),
    ],
    ['is covered by another screen', () => navigation.navigate('Other')],
  ])('when a text field %s', async (_name, leaveTextField) => {
    await focusTextField();

    act(() => leaveTextField());
    await advanceTime(100);

    expect(focusWedge).toHaveBeenCalled();
  });
});

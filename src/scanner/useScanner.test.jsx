import { act, screen } from '@testing-library/react-native';

import { BOLT_BARCODE } from '../../dev/testing/fixtures';
import { renderScanner } from '../../dev/testing/renderScanner';
import { pressKeys, scanCode } from '../../dev/testing/scanner';
import { startDevice } from '../../dev/testing/TestDevice';
import { selectToast } from '../store/feedback/selectors';
import { usePromptScanner, useScanner } from './useScanner';

function Receiver({ children, ...handlers }) {
  useScanner(handlers);
  return children;
}

function Prompt(handlers) {
  usePromptScanner(handlers);
  return null;
}

let device;
let onScan;

beforeEach(async () => {
  device = await startDevice();
  onScan = jest.fn();
});

test('the same code scanned 30 times arrives 30 times', async () => {
  await renderScanner(device, <Receiver onScan={onScan} />);

  for (let index = 0; index < 30; index += 1) {
    await scanCode(BOLT_BARCODE);
  }

  expect(onScan.mock.calls).toEqual(Array(30).fill([BOLT_BARCODE]));
});

test('physical keys arrive as keys', async () => {
  const onKey = jest.fn();
  const keys = ['Backspace', '1', '2', 'Backspace', 'Enter'];
  await renderScanner(device, <Receiver onScan={onScan} onKey={onKey} />);

  await pressKeys(keys);

  expect(onKey.mock.calls.flat()).toEqual(keys);
});

test('a scan during a prompt is refused with the error tone and a message', async () => {
  await renderScanner(
    device,
    <Receiver onScan={onScan}>
      <Prompt />
    </Receiver>,
  );

  await scanCode(BOLT_BARCODE);

  expect(onScan).not.toHaveBeenCalled();
  expect(device.services.sound.playedTones).toEqual(['error']);
  expect(device.select(selectToast).textKey).toBe('scanner.notCountedInPrompt');
});

test('the newest prompt receives the scan', async () => {
  await renderScanner(device, [<Prompt key="older" />]);
  screen.rerender([
    <Prompt key="newer" onScan={onScan} />,
    <Prompt key="older" />,
  ]);

  await scanCode(BOLT_BARCODE);

  expect(onScan).toHaveBeenCalledWith(BOLT_BARCODE);
});

test('the screen receives scans again after its prompt has closed', async () => {
  await renderScanner(
    device,
    <Receiver onScan={onScan}>
      <Prompt />
    </Receiver>,
  );
  screen.rerender(<Receiver onScan={onScan} />);

  await scanCode(BOLT_BARCODE);

  expect(onScan).toHaveBeenCalledWith(BOLT_BARCODE);
});

test('a scan on a screen that does not scan is refused', async () => {
  const navigation = await renderScanner(device, <Receiver onScan={onScan} />);
  act(() => navigation.navigate('Other'));

  await scanCode(BOLT_BARCODE);

  expect(onScan).not.toHaveBeenCalled();
  expect(device.select(selectToast).textKey).toBe('scanner.notCountedOnScreen');
});

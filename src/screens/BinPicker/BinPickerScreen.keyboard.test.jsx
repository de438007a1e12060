import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { renderApp } from '../../../dev/testing/renderApp';
import { startDevice } from '../../../dev/testing/TestDevice';

function showKeyboard(height) {
  act(() =>
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height } }),
  );
}

beforeEach(async () => renderApp(await startDevice({ binId: null })));

test('the soft keyboard hides the footer', () => {
  showKeyboard(260);

  expect(screen.queryByText('Scan bin label')).toBeNull();
});

test("the wedge input's empty keyboard does not hide the footer", () => {
  showKeyboard(0);

  expect(screen.getByText('Scan bin label')).toBeVisible();
});

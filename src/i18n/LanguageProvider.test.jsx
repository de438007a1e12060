import { screen } from '@testing-library/react-native';

import {
  pressButton,
  pressControl,
  renderApp,
} from '../../dev/testing/renderApp';
import { TestDevice } from '../../dev/testing/TestDevice';

function createDevice(locales) {
  const device = new TestDevice();
  device.services.device.locales = locales;
  return device;
}

test.each([
  [['de-AT'], 'Anmelden'],
  [['es-MX'], 'Iniciar sesión'],
  [['fr-CA'], 'Se connecter'],
  [['pl-PL', 'de-DE'], 'Zaloguj się'],
  [['uk-UA', 'ro-RO'], 'Intră în cont'],
])(
  'a device set to %j starts in its first supported language',
  async (locales, expectedName) => {
    await renderApp(createDevice(locales));

    expect(screen.getByRole('button', { name: expectedName })).toBeVisible();
  },
);

test('a device without a supported language starts in English', async () => {
  await renderApp(createDevice(['zh-Hans-CN']));

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test("a chosen language replaces the device's at once", async () => {
  await renderApp(createDevice(['de-DE']));

  await pressButton('Sprache: Deutsch');
  await pressControl('radio', 'Polski');

  expect(screen.getByRole('button', { name: 'Zaloguj się' })).toBeVisible();
});

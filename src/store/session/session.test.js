import logins from '../../../dev/seed/logins.json';
import { startDevice, TENANT_HOST } from '../../../dev/testing/TestDevice';
import { DAY_MS } from '../../domain/duration';
import { selectToast } from '../feedback/selectors';
import {
  selectIsSessionExpired,
  selectSession,
  selectToken,
} from './selectors';
import { signOut } from './slice';

function readUnencryptedStorage({ services: { storage } }) {
  return [...storage.records.entries, ...storage.cache.entries].join();
}

test('the session survives a restart', async () => {
  const device = await startDevice();
  const token = device.select(selectToken);

  await device.startApp();

  expect(device.select(selectSession)).toMatchObject({
    token,
    username: 'operator',
  });
});

test('the token is stored only in the keychain', async () => {
  const device = await startDevice();
  const token = device.select(selectToken);

  expect(await device.services.secureStorage.readSecret()).toContain(token);
  expect(readUnencryptedStorage(device)).not.toContain(token);
});

test('the password is kept nowhere', async () => {
  const device = await startDevice();

  const keptTexts = [
    await device.services.secureStorage.readSecret(),
    readUnencryptedStorage(device),
    JSON.stringify(device.store.getState()),
  ];

  expect(keptTexts.join()).not.toContain(logins.password);
});

test('the address and the username are normalized', async () => {
  const device = await startDevice({ username: null });

  await device.signIn(' operator ', 'HTTPS://ERP.example.com/odoo');

  expect(device.select(selectSession)).toMatchObject({
    tenantHost: TENANT_HOST,
    username: 'operator',
  });
});

test("a captive portal's JSON starts no session", async () => {
  const device = await startDevice({ username: null });
  device.server.setHandler('POST /auth/login', () => ({
    body: { captive: true },
  }));

  await device.signIn('operator');

  expect(device.select(selectSession)).toBeNull();
});

test('a session that the keychain cannot store is reported', async () => {
  const device = await startDevice({ username: null });
  jest
    .spyOn(device.services.secureStorage, 'writeSecret')
    .mockRejectedValue(new Error('Locked.'));

  await device.signIn('operator');

  expect(device.select(selectToast).textKey).toBe(
    'errors.storage_write_failed',
  );
});

test('after damage to the keychain entry, the user can sign in again', async () => {
  const device = await startDevice();
  await device.services.secureStorage.writeSecret('{"token');
  await device.startApp();

  await device.signIn('operator');

  expect(device.select(selectSession)).toMatchObject({ username: 'operator' });
});

test("the device's clock does not expire a session", async () => {
  const device = await startDevice();
  jest.setSystemTime(Date.now() + DAY_MS);

  await device.startApp();

  expect(device.select(selectIsSessionExpired)).toBe(false);
});

test('sign-out ends the session on the server', async () => {
  const device = await startDevice();
  const token = device.select(selectToken);

  await device.dispatch(signOut());

  const [request] = device.server.listRequests('POST /auth/logout');
  expect(request.headers.Authorization).toBe(`Bearer ${token}`);
});

test('sign-out clears the keychain while offline', async () => {
  const device = await startDevice();
  await device.setIsOnline(false);

  await device.dispatch(signOut());

  expect(await device.services.secureStorage.readSecret()).toBeNull();
});

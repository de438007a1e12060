import { Platform } from 'react-native';
import { getGenericPassword } from 'react-native-keychain';

import { createSecureStorage } from './createSecureStorage';

jest.mock('react-native-keychain', () => ({ getGenericPassword: jest.fn() }));

test('reads the stored secret', async () => {
  getGenericPassword.mockResolvedValue({ password: 'secret' });

  await expect(createSecureStorage().readSecret()).resolves.toBe('secret');
});

test('reads null from an empty keychain', async () => {
  getGenericPassword.mockResolvedValue(false);

  await expect(createSecureStorage().readSecret()).resolves.toBeNull();
});

test('reads null if Android cannot decrypt the entry', async () => {
  Platform.OS = 'android';
  getGenericPassword.mockRejectedValue(new Error('Decryption failed'));

  await expect(createSecureStorage().readSecret()).resolves.toBeNull();
});

test('rejects while the iOS keychain is locked', async () => {
  Platform.OS = 'ios';
  getGenericPassword.mockRejectedValue(new Error('Interaction not allowed'));

  await expect(createSecureStorage().readSecret()).rejects.toThrow(
    'Interaction not allowed',
  );
});

import { setItemAsync } from 'expo-secure-store';

import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  setItemAsync: jest.fn(),
}));

test.each([
  ['secret.a-1', 'secret.a-1'],
  ['secret:a', 'secret_58_a'],
  ['secret_58_a', 'secret_95_58_95_a'],
])('stores key %p as %p', async (key, expectedKey) => {
  await secureStorage.setItem(key, 'value');

  expect(setItemAsync).toHaveBeenLastCalledWith(expectedKey, 'value', expect.anything());
});

test('binds an item to this device', async () => {
  await secureStorage.setItem('secret', 'value');

  expect(setItemAsync).toHaveBeenLastCalledWith('secret', 'value', {
    keychainAccessible: 'thisDeviceOnly',
  });
});

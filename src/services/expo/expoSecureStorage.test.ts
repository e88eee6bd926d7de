import * as SecureStore from 'expo-secure-store';

import { createExpoSecureStorage } from './expoSecureStorage';

jest.mock('expo-secure-store', () => {
  const values = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key: string) => values.get(key) ?? null,
    setItemAsync: jest.fn(async (key: string, value: string) => void values.set(key, value)),
    deleteItemAsync: async (key: string) => void values.delete(key),
  };
});

it('reads a stored value until it is deleted', async () => {
  const storage = createExpoSecureStorage();
  await storage.setItem('refreshToken', 'secret');
  expect(await storage.getItem('refreshToken')).toBe('secret');

  await storage.deleteItem('refreshToken');
  expect(await storage.getItem('refreshToken')).toBeNull();
});

it('stores values so that a backup cannot restore them to another iPhone', async () => {
  await createExpoSecureStorage().setItem('installId', 'id');

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('installId', 'id', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

import * as SecureStore from 'expo-secure-store';

import { secureTokenStorage } from './tokenStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('the token is stored so that a locked iPhone can read it', async () => {
  await secureTokenStorage.writeToken('token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), 'token', {
    keychainAccessible: 'afterFirstUnlock',
  });
});

test('a read error is not reported as a missing token', async () => {
  await secureTokenStorage.writeToken('token');
  jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error('keychain is locked'));

  await expect(secureTokenStorage.readToken()).rejects.toThrow('keychain is locked');
});

test('a written token is read back', async () => {
  await secureTokenStorage.writeToken('token');
  jest.mocked(SecureStore.getItemAsync).mockResolvedValue('token');

  expect(await secureTokenStorage.readToken()).toBe('token');
});

test('a token that the keychain kept from a deleted installation signs nobody in', async () => {
  jest.mocked(SecureStore.getItemAsync).mockResolvedValue('token-of-previous-owner');

  expect(await secureTokenStorage.readToken()).toBeNull();
});

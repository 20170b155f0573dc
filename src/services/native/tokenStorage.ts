import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from '../device';

const TOKEN_KEY = 'sessionToken';
/** iOS keeps the keychain when the app is deleted, but not AsyncStorage, so this entry marks the token as current. */
const INSTALLATION_MARKER_KEY = 'session.isTokenWritten';

/** The default makes the token unreadable on a locked iPhone, where position updates still need it. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStorage: TokenStorage = {
  readToken: async () => {
    const isTokenWritten = (await AsyncStorage.getItem(INSTALLATION_MARKER_KEY)) !== null;
    return isTokenWritten ? SecureStore.getItemAsync(TOKEN_KEY, OPTIONS) : null;
  },
  writeToken: async (token) => {
    await SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS);
    await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
  },
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};

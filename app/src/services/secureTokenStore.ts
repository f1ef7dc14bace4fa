import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '../config/parts';

// A refresh that finishes just after the phone locks must still be able to save its tokens.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  read: (key) => SecureStore.getItemAsync(key, OPTIONS),
  write: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  clear: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};

import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '../config/parts';

const KEY = 'certspar.session';
// A refresh that finishes just after the phone locks must still be able to save its tokens.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (value) => SecureStore.setItemAsync(KEY, value, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};

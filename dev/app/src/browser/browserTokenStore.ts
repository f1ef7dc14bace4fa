import type { TokenStore } from '@certspar/app/src/config/parts';

/** A browser has no keychain. */
export const browserTokenStore: TokenStore = {
  read: async (key) => localStorage.getItem(key),
  write: async (key, value) => localStorage.setItem(key, value),
  clear: async (key) => localStorage.removeItem(key),
};

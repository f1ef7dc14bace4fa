import type { TokenStore } from '@certspar/app/src/config/parts';

const KEY = 'certspar.session';

/** A browser has no keychain. */
export const browserTokenStore: TokenStore = {
  read: async () => localStorage.getItem(KEY),
  write: async (value) => localStorage.setItem(KEY, value),
  clear: async () => localStorage.removeItem(KEY),
};

import type { TokenStorage } from './tokenStorage';

const KEY = 'session';

/** A browser has no keychain, so the token lasts only as long as its tab. */
export const tokenStorage: TokenStorage = {
  read: async () => sessionStorage.getItem(KEY),
  write: async (value) => sessionStorage.setItem(KEY, value),
  remove: async () => sessionStorage.removeItem(KEY),
};

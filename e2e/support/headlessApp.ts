import axios, { AxiosError } from 'axios';
import { vi } from 'vitest';

const forever = () => new Promise(() => {});

/** What survives a restart of the app. */
export const newDevice = () => new Map();

/**
 * Starts the app's real stores and services, without its screens, on what `device` holds.
 * `faultOf(call)` may name a fault for each HTTP call: 'lost request', 'lost reply', 500 or 'portal'.
 */
export async function launchApp(apiUrl, device, faultOf = () => undefined) {
  let isAlive = true;
  const storage = {
    getItem: async (key) => device.get(key) ?? null,
    setItem: async (key, value) => (isAlive ? void device.set(key, value) : forever()),
    removeItem: async (key) => (isAlive ? void device.delete(key) : forever()),
  };
  vi.resetModules();
  vi.doMock('@react-native-async-storage/async-storage', () => ({ default: storage }));
  vi.doMock('expo-crypto', () => import('node:crypto'));
  const app = {
    ...(await import('../../app/src/config/parts')),
    ...(await import('../../app/src/services/http')),
    ...(await import('../../app/src/store/practice/answers')),
    ...(await import('../../app/src/store/practice/heldSets')),
    ...(await import('../../app/src/store/practice/outbox')),
    ...(await import('../../app/src/store/practice/refresh')),
    ...(await import('../../app/src/store/practice/startSet')),
    ...(await import('../../app/src/store/practice/usePackStore')),
    ...(await import('../../app/src/store/practice/useStudyStore')),
    ...(await import('../../app/src/store/practice/useTrialStore')),
    ...(await import('../../app/src/store/restoreDevice')),
    ...(await import('../../app/src/store/useAccountStore')),
  };

  app.installParts({
    apiUrl,
    tokenStore: { read: storage.getItem, write: storage.setItem, clear: storage.removeItem },
  });
  app.httpClient.defaults.adapter = async (config) => {
    if (!isAlive) return forever();
    const fault = await faultOf(config);
    if (fault === 'lost request') throw new AxiosError('Network Error');
    if (fault === 500)
      throw new AxiosError('Failed', undefined, config, undefined, { status: 500 });
    if (fault === 'portal') return { status: 200, data: '<html>Sign in to the Wi-Fi', config };
    const reply = await axios.getAdapter('http')({ ...config, proxy: false });
    if (fault === 'lost reply') throw new AxiosError('Network Error');
    return reply;
  };
  await app.restoreDevice();
  await app.useAccountStore.getState().matchSession();

  return {
    ...app,
    account: () => app.useAccountStore.getState(),
    /** Ends the app where it stands. A call that has left still reaches the server. */
    kill() {
      isAlive = false;
    },
  };
}

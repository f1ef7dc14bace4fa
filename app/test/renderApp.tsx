import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import {
  act,
  cleanup,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { createApp } from '../App';
import { phoneParts } from '../src/config/phoneParts';
import { navigationRef } from '../src/navigation/ref';
import { queryClient } from '../src/services/queryClient';
import { DEVICE_STORES } from '../src/store/restoreDevice';
import { useAccountStore } from '../src/store/useAccountStore';
import { fakeServer, memoryTokenStore } from './fakeServer';
import { fakeSocket } from './fakeSocket';

export const MIKA = {
  id: '11111111-1111-4111-8111-111111111111',
  authId: 'mika',
  email: 'mika@example.com',
  role: 'learner',
  displayName: 'Mika',
  avatarUrl: null,
  plan: 'free',
  planInterval: null,
  trialEndsAt: null,
  targetCertId: 'comptia-network-plus',
  targetCertName: 'CompTIA Network+',
  examDate: null,
  reminderTime: '19:00',
  timezone: 'UTC',
  streak: 0,
  lastStudyDate: null,
  freezeUsedWeek: null,
  createdAt: '2027-01-01T00:00:00.000Z',
};

// React records a stack for every element that it makes, and Jest would have each be 100 deep.
Error.stackTraceLimit = 10;
configure({ asyncUtilTimeout: 20_000 });
// No timer may outlive a test, and a failure should show without a wait.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity, retry: false },
  mutations: { ...mutations, gcTime: Infinity },
});

// The whole app runs here on real timers, as on a phone, and a test waits for what it expects.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  cleanup();
  queryClient.clear();
  for (const store of DEVICE_STORES) store.setState(store.getInitialState(), true);
  await AsyncStorage.clear();
  jest.clearAllMocks();
  fakeSocket.emitWithAck.mockReset().mockResolvedValue({ ok: true });
});

const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };

export const shownScreen = () => navigationRef.getCurrentRoute().name;
export const untilReady = () =>
  waitFor(() => expect(navigationRef.isReady()).toBe(true), { timeout: 60_000 });
export const signInAs = (user) => act(() => useAccountStore.getState().signIn({ user, ...TOKENS }));

/** Starts the whole app on the device as it is, against a table of replies. Returns its HTTP calls. */
export function launchApp({ tokenStore, replies = {}, parts = {}, online = true }) {
  const calls = fakeServer({ 'GET /v1/me': () => useAccountStore.getState().user, ...replies });
  onlineManager.setOnline(online);
  const App = createApp({ ...phoneParts, apiUrl: 'https://server.test', tokenStore, ...parts });
  render(<App />);
  return { calls, tokenStore };
}

/** Starts the app as `user` (null for a guest), and navigates with the arguments in `at`. */
export async function renderApp({ user = MIKA, at, ...setup } = {}) {
  useAccountStore.setState({ user, hasExpired: false });
  const session = user && JSON.stringify({ userId: user.id, ...TOKENS });
  const app = launchApp({
    tokenStore: memoryTokenStore({ 'certspar.session': session }),
    ...setup,
  });
  await untilReady();
  await act(async () => at && navigationRef.navigate(...at));
  return app;
}

export async function type(label, text) {
  const box = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(box, text));
}

export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

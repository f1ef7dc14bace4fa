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
import { useAccountStore } from '../src/store/useAccountStore';
import { fakeServer, memoryTokenStore } from './fakeServer';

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
  await AsyncStorage.clear();
});

/**
 * Starts the whole app as `user` (null for a guest) against a table of replies, and navigates with
 * the arguments in `at`. Returns the HTTP calls that it makes.
 */
export async function renderApp({ user = MIKA, replies = {}, parts = {}, at, online = true } = {}) {
  const calls = fakeServer({ 'GET /v1/me': () => useAccountStore.getState().user, ...replies });
  const session = user && { userId: user.id, accessToken: 'access', refreshToken: 'refresh' };
  useAccountStore.setState({ user, hasExpired: false });
  onlineManager.setOnline(online);

  const App = createApp({ ...phoneParts, tokenStore: memoryTokenStore(session), ...parts });
  render(<App />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  await act(async () => at && navigationRef.navigate(...at));
  return { calls };
}

export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

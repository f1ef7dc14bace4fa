import { navigationRef } from '@certspar/app/src/navigation/ref';
import { useAccountStore } from '@certspar/app/src/store/useAccountStore';
import { MIKA, press, renderApp, signInAs } from '@certspar/app/test/renderApp';
import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { system } from '../../test/fakeNotifications';
import { createPhonePush } from './phonePush';

// The presets pose as Expo Go, in which the library warns of having no remote push.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications', () => {
  const core = jest.requireMock('expo-modules-core');
  const { nativeModules } = jest.requireActual('../../test/fakeNotifications');
  const { requireNativeModule } = core;
  core.requireNativeModule = (name) => nativeModules[name] ?? requireNativeModule(name);
  return jest.requireActual('expo-notifications');
});

const launch = (options) => renderApp({ parts: { push: createPhonePush() }, ...options });
const openScreens = () => navigationRef.getRootState().routes.map(({ name }) => name);
const reminders = () => Object.values(system.scheduled);
const expectReminderAt = (hour, minute) =>
  waitFor(() => expect(reminders()).toMatchObject([{ trigger: { type: 'daily', hour, minute } }]));

beforeEach(() => system.reset(true));

it('asks after onboarding, follows the chosen time, and stops only at sign-out', async () => {
  await launch({ user: { ...MIKA, targetCertId: null } });
  expect(system.prompts).toBe(0);
  await act(async () => useAccountStore.getState().receiveUser(MIKA));
  await expectReminderAt(19, 0);
  const [{ content, trigger }] = reminders();
  expect(system.channelsWhenAsked).toEqual(Platform.OS === 'android' ? [trigger.channelId] : []);
  expect(system.categories[content.categoryIdentifier]).toMatchObject([
    { options: { opensAppToForeground: true } },
  ]);

  await act(async () => useAccountStore.getState().receiveUser({ ...MIKA, reminderTime: '07:05' }));
  await expectReminderAt(7, 5);
  await screen.unmountAsync();
  expect(reminders()).toHaveLength(1);

  await launch();
  await act(() => useAccountStore.getState().signOut());
  await waitFor(() => expect(reminders()).toEqual([]));
  expect(system.prompts).toBe(1);
});

it("leads from a refusal to the system's settings, and schedules on the way back", async () => {
  system.reset(false);
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await launch();
  await press(/Turn on reminders/);
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(reminders()).toEqual([]);

  focusManager.setFocused(false);
  system.permission = { status: 'granted' };
  await act(async () => focusManager.setFocused(true));
  await expectReminderAt(19, 0);
  expect(screen.queryByText('Turn on reminders')).toBeNull();
});

it('opens the Daily Question once for a tap that starts the app, and not at the next start', async () => {
  system.tap(1);
  await launch();
  await waitFor(() => expect(openScreens()).toEqual(['Tabs', 'DailyQuestion']));
  await act(async () => system.tap(1));
  await press('Close');
  await act(async () => system.tap(1));
  expect(openScreens()).toEqual(['Tabs']);

  for (const laterDay of [2, 3]) await act(async () => system.tap(laterDay));
  expect(openScreens()).toEqual(['Tabs', 'DailyQuestion']);

  await screen.unmountAsync();
  await launch();
  expect(openScreens()).toEqual(['Tabs']);
});

it('opens the Daily Question after signing in, for a tap that found the session expired', async () => {
  system.tap(1);
  await launch({ user: null });
  await signInAs(MIKA);
  await waitFor(() => expect(openScreens()).toEqual(['Tabs', 'DailyQuestion']));
});

it('says that reminders are unavailable when no service is handed in', async () => {
  await renderApp({ at: ['Tabs', { screen: 'ProfileTab' }] });
  expect(await screen.findByText(/Reminders are unavailable/)).toBeOnTheScreen();
});

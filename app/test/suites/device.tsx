import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { readdirSync, readFileSync } from 'node:fs';
import { forgetStudyData } from '../../src/store/practice/forgetStudyData';
import { changeRecord, useStudyStore } from '../../src/store/practice/useStudyStore';
import { DEVICE_STORES } from '../../src/store/restoreDevice';
import { useAccountStore } from '../../src/store/useAccountStore';
import { fakeServer, memoryTokenStore } from '../fakeServer';
import { openLink } from '../phone';
import { launchApp, MIKA, press, renderApp, shownScreen, signInAs, untilReady } from '../renderApp';
import { SET, studyReplies } from '../study';

const FOLDER = `${__dirname}/../deviceStores`;
const RELEASES = readdirSync(FOLDER);
const readRelease = (file) => JSON.parse(readFileSync(`${FOLDER}/${file}`, 'utf8'));
const SIGN_OUT = 'POST /v1/auth/sign-out';

/** Puts on the device what a release left there. Returns its keychain. */
async function install(file = RELEASES[0]) {
  const { asyncStorage, keychain } = readRelease(file);
  for (const [key, value] of Object.entries(asyncStorage)) {
    await AsyncStorage.setItem(key, JSON.stringify(value));
  }
  return memoryTokenStore(keychain);
}
const storedStudy = async () => (await AsyncStorage.multiGet(['certspar.study']))[0][1];

describe('after an update', () => {
  it.each(RELEASES)('opens all that %s holds offline, and then uploads it', async (file) => {
    const replies = { ...studyReplies(), [SIGN_OUT]: {} };
    const { calls } = launchApp({ tokenStore: await install(file), replies, online: false });
    await screen.findByText('Resume at 2');
    await openLink('practice');
    await screen.findByText('Which port does HTTPS use?');
    await openLink('new-post');
    expect(await screen.findByLabelText('Your post')).toHaveDisplayValue('書きかけ');
    await openLink('glossary');
    await screen.findByText('Finds a MAC address.');
    expect(useStudyStore.getState().records[MIKA.id].cards).toMatchObject([{ term: 'ARP' }]);

    await act(async () => onlineManager.setOnline(true));
    const sent = (field) => calls.flatMap(({ body }) => body?.[field] ?? []);
    await waitFor(() => expect(sent('marks')).toMatchObject([{ known: false }]));
    expect(sent('attempts')).toMatchObject([
      { mode: 'practice', sessionId: SET.id, choiceIndex: 2 },
      { mode: 'trial', choiceIndex: 1 },
    ]);
    expect(sent('sessions')).toMatchObject([{ id: SET.id }]);
    expect(sent('value')).toEqual(['good']);
    expect(sent('refreshToken')).toContain('of-an-earlier-account');
  });

  it("has a fixture of every store's present format", () => {
    const held = RELEASES.flatMap((file) => Object.entries(readRelease(file).asyncStorage));
    for (const { persist } of DEVICE_STORES) {
      const { name, version } = persist.getOptions();
      expect(held).toContainEqual([name, expect.objectContaining({ version })]);
    }
  });
});

describe('a device that fails', () => {
  it('keeps the session when the keychain fails once', async () => {
    const tokenStore = await install();
    const { read } = tokenStore;
    let failures = 0;
    tokenStore.read = (key) =>
      key === 'certspar.session' && failures++ === 0
        ? Promise.reject(new Error('Locked'))
        : read(key);
    launchApp({ tokenStore, online: false });
    await untilReady();
    expect(shownScreen()).toBe('Home');
  });

  it.each([
    ['Try again', 'Resume at 2'],
    ['Start without it', 'Needs connection.'],
  ])('writes over nothing that it could not read, until "%s"', async (choice, outcome) => {
    const tokenStore = await install();
    const before = await storedStudy();
    const read = AsyncStorage.getItem.getMockImplementation();
    AsyncStorage.getItem.mockImplementation((key) =>
      key === 'certspar.study' ? Promise.reject(new Error('Busy')) : read(key),
    );
    launchApp({ tokenStore, online: false });
    await screen.findByText(choice).finally(() => AsyncStorage.getItem.mockImplementation(read));
    expect(await storedStudy()).toBe(before);
    await press(choice);
    expect(await screen.findByText(outcome)).toBeOnTheScreen();
  });

  it('sets a damaged value aside, until its account is deleted', async () => {
    const damaged = '{"state":{"records":{"leaver":{"outb';
    await AsyncStorage.setItem('certspar.study', damaged);
    await renderApp({ online: false });
    expect(await AsyncStorage.getItem('certspar.study.damaged')).toBe(damaged);
    await forgetStudyData('leaver');
    expect(await AsyncStorage.getItem('certspar.study.damaged')).toBeNull();
  });

  it('keeps the last value rather than one that Android could not read back', async () => {
    expect(await changeRecord(MIKA.id, { cards: ['a'.repeat(700_000)] })).toBe(true);
    expect(await changeRecord(MIKA.id, { cards: ['資'.repeat(700_000)] })).toBe(false);
    expect((await storedStudy()).includes('資')).toBe(false);
  });
});

describe('signing out', () => {
  it('reaches the server at the next start when it was made offline', async () => {
    const { tokenStore } = await renderApp({ online: false });
    await act(() => useAccountStore.getState().signOut());
    await screen.unmountAsync();

    const { calls } = launchApp({ tokenStore, replies: { [SIGN_OUT]: {} } });
    await untilReady();
    await waitFor(() => expect(tokenStore.values).toEqual({}));
    expect(calls).toContainEqual(expect.objectContaining({ body: { refreshToken: 'refresh' } }));
  });

  it('works when the keychain does not', async () => {
    const { tokenStore } = await renderApp();
    const calls = fakeServer({ [SIGN_OUT]: {} });
    tokenStore.write = tokenStore.clear = () => Promise.reject(new Error('Locked'));
    await act(() => useAccountStore.getState().signOut());
    expect(shownScreen()).toBe('Welcome');
    expect(calls.map(({ route }) => route)).toContain(SIGN_OUT);
  });

  it('leaves, once another account signs in, only records with something to upload', async () => {
    await renderApp({ user: null, online: false });
    await changeRecord('settled', { sets: [SET] });
    await changeRecord('waiting', { outbox: { attempts: [{}] } });
    await signInAs(MIKA);
    expect(Object.keys(useStudyStore.getState().records)).toEqual(['waiting']);
  });
});

import { act, screen, waitFor } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { navigationRef } from '../../src/navigation/ref';
import { useAccountStore } from '../../src/store/useAccountStore';
import { goBack, openLink } from '../phone';
import { MIKA, renderApp, shownScreen, signInAs } from '../renderApp';
import { QUESTION } from '../study';

const CHALLENGE = { name: 'Challenge', params: { code: 'ABCDEF' } };
const startByLink = (setup) => {
  getLinkingURL.mockReturnValueOnce('certspar://challenge/ABCDEF');
  return renderApp(setup);
};

it('starts at the screen of a link, with Home behind it', async () => {
  await startByLink();
  expect(navigationRef.getCurrentRoute()).toMatchObject(CHALLENGE);
  await goBack();
  expect(shownScreen()).toBe('Home');
});

it.each([
  ['starts the app', () => startByLink({ user: null })],
  ['comes later', () => renderApp({ user: null }).then(() => openLink('challenge/ABCDEF'))],
])("opens a guest's link that %s after sign-up and onboarding", async (_, arrive) => {
  await arrive();
  await screen.findByText(/your link will open/);
  await signInAs({ ...MIKA, targetCertId: null });
  expect(shownScreen()).toBe('Onboarding');
  await act(async () => useAccountStore.getState().receiveUser(MIKA));
  await waitFor(() => expect(navigationRef.getCurrentRoute()).toMatchObject(CHALLENGE));
  await goBack();
  expect(shownScreen()).toBe('Home');
});

it('stays put for an unknown or malformed link, and hands a screen nothing unasked for', async () => {
  await renderApp();
  for (const path of [
    'nowhere',
    'sign-in',
    'signed-in?code=1',
    'posts/%E0%A4%A',
    'conversations/..',
    'rankings?certId=a&certId=b',
    `questions/${QUESTION.id}?choiceIndex=9`,
  ]) {
    await openLink(path);
    expect([path, shownScreen()]).toEqual([path, 'Home']);
  }
  expect(await screen.findByText(/That link does not lead/)).toBeOnTheScreen();

  await openLink('challenge/ABCDEF?screen=Plans&utm_source=chat');
  expect(navigationRef.getCurrentRoute().params).toEqual(CHALLENGE.params);
});

import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { fakeSocket } from '../fakeSocket';
import { goBack, openLink } from '../phone';
import { MIKA, press, renderApp, shownScreen } from '../renderApp';

const LOBBY = ['Tabs', { screen: 'BattleTab' }];
const battleId = 'battle-1';
const START = {
  battleId,
  certId: MIKA.targetCertId,
  certName: MIKA.targetCertName,
  kind: 'ranked',
  playerIds: ['tobren', MIKA.id],
  players: [{ displayName: 'Tobren', avatarUrl: null }, MIKA],
  side: 1,
};
const PROGRESS = {
  battleId,
  phase: 'countdown',
  questionIndex: 0,
  remainingMs: 3_000,
  scores: [0, 0],
  answered: [false, false],
  ownChoice: null,
  forfeitInMs: [null, null],
  reveal: null,
};
const ENDING = { state: 'finished', winner: 0, reason: 'left', disrupted: true };
const RESULT = { ...START, ...ENDING, scores: [0, 0], rounds: [], ratings: null };

const hear = (event, payload) => act(async () => void fakeSocket.emit(event, payload));
const sent = (name) =>
  fakeSocket.emitWithAck.mock.calls.flatMap(([event, payload]) => (event === name ? payload : []));

function hearQuestion(questionIndex) {
  const question = { id: `q${questionIndex}`, stem: 'Which?', choices: ['W', 'X', 'Y', 'Z'] };
  return hear('battle:question', { battleId, questionIndex, question, remainingMs: 15_000 });
}

beforeEach(() => {
  fakeSocket.emitWithAck.mockReset().mockResolvedValue({ ok: true, battleId });
});

it('says that battles need a connection', async () => {
  await renderApp({ at: LOBBY, online: false });
  expect(await screen.findByText(/Battles need a connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Ranked' })).toBeDisabled();
});

it('searches only while in front, again after a reconnection, and asks after 30 s', async () => {
  await renderApp({ at: LOBBY });
  await press('Ranked');
  await hear('connect');
  await act(async () => focusManager.setFocused(false));
  expect(sent('queue:cancel')).toHaveLength(1);
  await act(async () => focusManager.setFocused(true));
  expect(sent('queue:join')).toEqual(Array(3).fill({ certId: MIKA.targetCertId, ranked: true }));

  const realNow = performance.now.bind(performance);
  performance.now = () => realNow() + 30_000;
  await press('Keep waiting');
  expect(await screen.findByText('Finding an opponent…')).toBeOnTheScreen();
  performance.now = realNow;

  await hear('queue:status', { bank: { state: 'filling', published: 2, needed: 5 } });
  expect(await screen.findByLabelText('2 of 5 questions ready')).toBeOnTheScreen();
  await hear('queue:closed', { message: 'No questions today.' });
  expect(await screen.findByText('No questions today.')).toBeOnTheScreen();
});

it('sends a tap made offline once it can, but never for the next question', async () => {
  await renderApp();
  await hear('battle:start', START);
  await hear('battle:progress', PROGRESS);
  await hearQuestion(0);
  await act(async () => fakeSocket.disconnect());
  await press('B: X');
  await act(async () => fakeSocket.connect());
  await waitFor(() => expect(sent('battle:answer')).toHaveLength(1));

  await hearQuestion(1);
  await act(async () => fakeSocket.disconnect());
  await press('C: Y');
  await hearQuestion(2);
  await act(async () => fakeSocket.connect());
  await new Promise((resolve) => setTimeout(resolve, 600));
  await press('D: Z');
  expect(sent('battle:answer')).toEqual([
    { battleId, questionId: 'q0', choiceIndex: 1 },
    { battleId, questionId: 'q2', choiceIndex: 3 },
  ]);
});

it('asks before going back forfeits, and holds a link until the battle is over', async () => {
  await renderApp();
  await hear('battle:start', START);
  await hear('battle:progress', PROGRESS);
  await openLink('plans');
  await openLink('battle/room');
  await goBack();
  expect(screen.UNSAFE_getByType(Modal).props).toMatchObject({
    visible: true,
    animationType: Platform.select({ ios: 'none', android: 'fade' }),
  });
  expect(shownScreen()).toBe('BattleRoom');
  await hear('battle:end', RESULT);
  await waitFor(() => expect(shownScreen()).toBe('Plans'));
  await goBack();
  expect(shownScreen()).toBe('BattleResult');
  await openLink('battle/room');
  expect(shownScreen()).toBe('BattleResult');
});

it('finds the result of a battle that ended on another device, and says why it is unrated', async () => {
  await renderApp({ replies: { [`GET /v1/battles/${battleId}`]: RESULT } });
  await hear('battle:start', START);
  await hear('battle:replaced', { battleId });
  fakeSocket.emitWithAck.mockResolvedValue({ ok: true, battleId: null });
  await press('Play here');
  expect(await screen.findByText('You left the battle.')).toBeOnTheScreen();
  expect(screen.getByText('Unrated: our outage cost a question')).toBeOnTheScreen();
});

import { ASK_AI } from '@certspar/core';
import { act, screen, waitFor } from '@testing-library/react-native';
import { fetch } from 'expo/fetch';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { installParts } from '../../src/config/parts';
import { phoneParts } from '../../src/config/phoneParts';
import { streamAnswer } from '../../src/services/askAi';
import { MIKA, press, renderApp, type } from '../renderApp';
import { GLOSSARY, studyReplies } from '../study';

const ID = '22222222-2222-4222-8222-222222222222';

/** Sends the events a byte at a time, and then nothing until the caller hangs up. */
function replyWith(...events) {
  const bytes = [...Buffer.from(events.map((one) => `data: ${JSON.stringify(one)}\n\n`).join(''))];
  fetch.mockImplementationOnce(async (_, { signal }) => {
    const read = async () =>
      bytes.length > 0
        ? { value: Uint8Array.of(bytes.shift()) }
        : new Promise((_, reject) => signal.addEventListener('abort', reject));
    return { ok: true, body: { getReader: () => ({ read }) } };
  });
}

it('draws an answer that comes in broken characters, after renewing a stale token', async () => {
  const exchange = { id: ID, text: 'なぜ?', answer: '**要点**です', askedAt: MIKA.createdAt };
  fetch.mockResolvedValueOnce({ ok: false, status: 401, json: async () => ({}) });
  replyWith({ type: 'waiting' }, { type: 'done', exchange, questionsLeft: 0 });
  const thread = {
    question: { sectionName: 'Ports', stem: 'Which?' },
    items: [],
    questionsLeft: 1,
  };
  await renderApp({
    at: ['AskAi', { questionId: ID }],
    replies: {
      [`GET /v1/questions/${ID}/thread`]: thread,
      'POST /v1/auth/refresh': { accessToken: 'fresh', refreshToken: 'next' },
    },
  });
  await type('Ask about this question', exchange.text);
  await press('Send');
  expect(await screen.findByText('要点')).toHaveStyle({ fontWeight: 'bold' });
  expect(screen.getByText(/used today's 20 questions/)).toBeOnTheScreen();
  expect(fetch.mock.lastCall[1].headers.Authorization).toBe('Bearer fresh');
});

it('flips a card, and marks it unknown at a swipe to the left', async () => {
  const { calls } = await renderApp({ at: ['Flashcards'], replies: studyReplies() });
  await press(/ARP/);
  expect(screen.getByText('Finds a MAC address.')).toBeOnTheScreen();
  await act(async () => fireGestureHandler(getByGestureTestId('swipe'), [{ translationX: -120 }]));
  expect(await screen.findByText('You knew 0 of 1')).toBeOnTheScreen();
  await waitFor(() =>
    expect(calls.flatMap(({ body }) => body?.marks ?? [])).toMatchObject([
      { termId: GLOSSARY.items[0].id, known: false },
    ]),
  );
});

it('gives up on a connection that has gone silent', async () => {
  jest.useFakeTimers();
  installParts(phoneParts);
  replyWith({ type: 'words', text: 'Because' });
  const listener = { call: new AbortController(), onWords: jest.fn() };
  const outcome = streamAnswer(ID, { text: 'Why?' }, listener).catch(({ message }) => message);
  await jest.advanceTimersByTimeAsync(2 * ASK_AI.heartbeatMs);
  expect(listener.onWords).toHaveBeenCalledWith('Because');
  expect(listener.call.signal.aborted).toBe(false);
  await jest.advanceTimersByTimeAsync(ASK_AI.heartbeatMs);
  expect(await outcome).toBe("Couldn't answer, try again.");
  jest.useRealTimers();
});

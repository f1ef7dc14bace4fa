import { setTimeout as sleep } from 'node:timers/promises';
import { CHOICE_COUNT, type BattleQuestion, type BattleRef } from '@certspar/core';
import type { Context } from '@certspar/server/context';
import { findQuestions } from '@certspar/server/db/queries/questions/questions';
import { signInNewLearner } from '@certspar/server/test/learners';
import { io } from 'socket.io-client';
import type { Booking } from './bookings';

const BOT_NAME = 'Sparring Bot';
const SHARE_RIGHT = 0.6;
const THINK_MS = { least: 2_000, spread: 4_000 };
const PATIENCE_MS = 6_000;

/** One battle by a bot, over a socket like anyone's. It peeks at the key, to miss at a set rate. */
export async function spar(context: Context, url: string, booking: Booking, signal: AbortSignal) {
  const { db, random } = context;
  const { email, playerId, certId, kind } = booking;
  const { accessToken } = await signInNewLearner(context, { email, displayName: BOT_NAME });
  const socket = io(url, {
    transports: ['websocket'],
    forceNew: true,
    auth: { token: accessToken },
  });

  async function answer({ battleId, question }: BattleQuestion) {
    const [{ correctIndex = 0 } = {}] = await findQuestions(db, [question.id]);
    const miss = random() < SHARE_RIGHT ? 0 : 1 + Math.floor(random() * (CHOICE_COUNT - 1));
    const choiceIndex = (correctIndex + miss) % CHOICE_COUNT;
    await sleep(THINK_MS.least + random() * THINK_MS.spread, undefined, { signal });
    socket.emit('battle:answer', { battleId, questionId: question.id, choiceIndex });
  }

  let playing: string | undefined;
  let leaveAt = Date.now() + PATIENCE_MS;
  socket.on('battle:start', ({ battleId }: BattleRef) => {
    [playing, leaveAt] = [battleId, Infinity];
  });
  // A question that it fails to answer simply times out.
  socket.on('battle:question', (open: BattleQuestion) => answer(open).catch(() => {}));
  socket.on('battle:end', ({ battleId }: BattleRef) => {
    if (battleId === playing) leaveAt = 0;
  });
  if (kind === 'friendly') socket.emit('invitation:accept', { fromId: playerId });
  else socket.emit('queue:join', { certId, ranked: kind === 'ranked' });

  while (Date.now() < leaveAt && !signal.aborted) await sleep(100);
  socket.disconnect();
}

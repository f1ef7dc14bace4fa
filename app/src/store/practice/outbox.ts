import type { MarkedAttempt } from '@certspar/core';
import { onlineManager } from '@tanstack/react-query';
import { hasErrorCode } from '../../services/http';
import { postAttempts, putVote } from '../../services/practice';
import { sendCardMarks } from '../study/cards';
import { markOvertaken } from './heldSets';
import { followServerClock } from './studyClock';
import {
  changeRecord,
  isOutboxEmpty,
  recordOf,
  useStudyStore,
  type CastVote,
  type Student,
} from './useStudyStore';

const BATCH_SIZE = 100;
const BACKOFF_MS = { first: 1_000, longest: 60_000 };
const FINAL_VOTE_REFUSALS = ['not_answered', 'not_found', 'invalid_input'];

/** True while the server's figures lack something. A waiting vote changes none. */
export function hasUnsentStudy(userId: string): boolean {
  const { attempts, sessions } = recordOf(userId).outbox;
  return attempts.length > 0 || sessions.length > 0;
}

/** Returns the ids that the server did not settle, which stay queued. */
async function sendBatch(student: Student, attempts: MarkedAttempt[]): Promise<string[]> {
  const before = recordOf(student.id);
  const { sessions } = before.outbox;
  const askedAt = Date.now();
  const batch = { certId: student.targetCertId, attempts, sessions };
  const { accepted, rejected, overview } = await postAttempts(student.id, batch);
  if (overview) followServerClock(overview.now, askedAt);
  const settled = new Set([...accepted, ...rejected.map(({ id }) => id)]);

  const now = recordOf(student.id);
  const outbox = {
    ...now.outbox,
    attempts: now.outbox.attempts.filter(({ id }) => !settled.has(id)),
    sessions: now.outbox.sessions.filter((set) => !sessions.includes(set)),
  };
  const sets = overview ? markOvertaken({ ...now, outbox }, before.sets, overview) : now.sets;
  await changeRecord(student.id, { overview, outbox, sets });
  return attempts.map(({ id }) => id).filter((id) => !settled.has(id));
}

async function sendVote(userId: string, vote: CastVote): Promise<void> {
  const { questionId, ...choice } = vote;
  await putVote(userId, questionId, choice).catch((error: unknown) => {
    if (!FINAL_VOTE_REFUSALS.some((code) => hasErrorCode(error, code))) throw error;
  });
  const { outbox } = recordOf(userId);
  const votes = outbox.votes.filter((other) => other !== vote);
  await changeRecord(userId, { outbox: { ...outbox, votes } });
}

async function drain(student: Student): Promise<void> {
  const postponed = new Set<string>();
  for (;;) {
    const { attempts, sessions, votes, marks } = recordOf(student.id).outbox;
    const batch = attempts.filter(({ id }) => !postponed.has(id)).slice(0, BATCH_SIZE);
    // The server takes a vote only after the answer.
    const vote = votes.find((cast) => !attempts.some((one) => one.questionId === cast.questionId));
    if (batch.length > 0 || sessions.length > 0) {
      for (const id of await sendBatch(student, batch)) postponed.add(id);
    } else if (vote) {
      await sendVote(student.id, vote);
    } else if (marks.length > 0) {
      await sendCardMarks(student.id, marks.slice(0, BATCH_SIZE));
    } else {
      return;
    }
  }
}

const drains = new Map<string, Promise<void>>();

/** Sends all that waits, also what joins meanwhile. Callers share one run, which a fault ends. */
export function sendOutbox(student: Student): Promise<void> {
  const run = drains.get(student.id) ?? drain(student).finally(() => drains.delete(student.id));
  drains.set(student.id, run);
  return run;
}

/** Sends whatever enters the outbox from now on, and tries again ever more slowly after a fault. */
export function keepSending(student: Student): { sendNow(): void; stop(): void } {
  let state: 'idle' | 'sending' | 'waiting' | 'stopped' = 'idle';
  let pauseMs = BACKOFF_MS.first;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const isEmpty = () => isOutboxEmpty(recordOf(student.id));

  async function send() {
    state = 'sending';
    clearTimeout(timer);
    if (onlineManager.isOnline()) await sendOutbox(student).catch(() => {});
    if (state !== 'sending') return;
    state = isEmpty() ? 'idle' : 'waiting';
    // The spread keeps a crowd of devices from coming back all at once.
    if (state === 'waiting') timer = setTimeout(send, pauseMs * (0.75 + Math.random() / 2));
    pauseMs = state === 'idle' ? BACKOFF_MS.first : Math.min(pauseMs * 2, BACKOFF_MS.longest);
  }

  const unsubscribe = useStudyStore.subscribe(() => {
    if (state === 'idle' && !isEmpty()) void send();
  });
  void send();

  return {
    sendNow() {
      pauseMs = BACKOFF_MS.first;
      if (state === 'waiting') void send();
    },
    stop() {
      state = 'stopped';
      clearTimeout(timer);
      unsubscribe();
    },
  };
}

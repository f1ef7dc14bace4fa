import {
  attemptSchema,
  utcDateOf,
  type Attempt,
  type AttemptMode,
  type LocalDate,
  type RejectedAttempt,
} from '@certspar/core';
import { z } from 'zod';
import { localDateIn } from '../../calendar';
import type { AttemptRow, KnownSet, QuestionKey } from '../../db/queries/practice/attempts';

/** A question left open for longer was not being thought about. */
const LONGEST_ANSWER_MS = 3_600_000;

export interface Arrival {
  now: Date;
  timezone: string;
}

const anyIdSchema = z.object({ id: z.string().max(100) });

/** Parts a batch into its well-formed attempts, each id once, and what is wrong with the others. */
export function readAttempts(items: readonly unknown[]) {
  const attempts = new Map<string, Attempt>();
  const rejected: RejectedAttempt[] = [];
  for (const item of items) {
    const { data, error } = attemptSchema.safeParse(item);
    if (data && !attempts.has(data.id)) attempts.set(data.id, data);
    if (!error) continue;
    const id = anyIdSchema.safeParse(item).data?.id ?? null;
    const faults = error.issues.map(
      ({ path, message }) => `${path.join('.') || 'attempt'}: ${message}`,
    );
    rejected.push({ id, code: 'invalid_input', message: faults.join('; ') });
  }
  return { attempts: [...attempts.values()], rejected };
}

/** A device's moment, held between `earliest` and now, with the local day on which it fell. */
export function placeInTime(
  claim: { at: string; utcOffsetMinutes?: number; earliest?: string | null },
  { now, timezone }: Arrival,
): { at: string; on: LocalDate } {
  const { at, utcOffsetMinutes, earliest } = claim;
  const notBefore = earliest ? Date.parse(earliest) : Date.UTC(2000, 0);
  const moment = new Date(Math.min(now.getTime(), Math.max(Date.parse(at), notBefore)));
  const on =
    utcOffsetMinutes === undefined
      ? localDateIn(timezone, moment)
      : utcDateOf(moment.getTime() + utcOffsetMinutes * 60_000);
  return { at: moment.toISOString(), on };
}

/** Marks an answer afresh, and turns into practice the claims that no other answer could make true. */
export function markAttempt(
  attempt: Attempt,
  question: QuestionKey,
  set: KnownSet | undefined,
  arrival: Arrival,
): AttemptRow {
  const { id, mode, choiceIndex, utcOffsetMinutes, sessionId = null, guestId = null } = attempt;
  const claim = { at: attempt.answeredAt, utcOffsetMinutes, earliest: set?.serverStartedAt };
  const { at, on } = placeInTime(claim, arrival);
  const isFalse: Partial<Record<AttemptMode, boolean>> = {
    battle: true,
    daily: !question.dailyOn.includes(on),
    section: sessionId === null || set?.sectionId === null,
  };
  return {
    id,
    questionId: question.id,
    certId: question.certId,
    sectionId: question.sectionId,
    sessionId,
    guestId,
    claimedMode: isFalse[mode] ? 'practice' : mode,
    choiceIndex,
    correct: choiceIndex === question.correctIndex,
    ms: Math.min(Math.round(attempt.ms), LONGEST_ANSWER_MS),
    answeredAt: at,
    answeredOn: on,
  };
}

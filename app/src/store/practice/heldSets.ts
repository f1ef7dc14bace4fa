import {
  countsToLimit,
  type ReviewQuestion,
  type StudyOverview,
  type UnsentSet,
} from '@certspar/core';
import { stampNow } from './studyClock';
import { changeRecord, recordOf, type HeldSet, type StudyRecord } from './useStudyStore';

const SETS_KEPT = { unfinished: 8, finished: 3 };

export function isUnfinished({ questions, answers }: HeldSet): boolean {
  return answers.length < questions.length;
}

/** The sets that starting Practice or Section Practice may lead back into, newest first. */
export function resumableSets(sets: readonly HeldSet[], certId: string): HeldSet[] {
  return sets.filter(
    (set) =>
      set.certId === certId && countsToLimit(set.mode) && isUnfinished(set) && !set.isOvertaken,
  );
}

/** A set that was left on its last explanation, so that its results and retry have yet to show. */
export function leftBeforeResults(sets: readonly HeldSet[], certId: string): HeldSet[] {
  return sets.filter(
    (set) =>
      set.certId === certId &&
      countsToLimit(set.mode) &&
      !isUnfinished(set) &&
      set.position < set.questions.length,
  );
}

/**
 * The learner's sets, marking those that an overview shows to have gone on elsewhere. It speaks only
 * for a set that has not changed since `before` it was asked for, and has nothing left to upload.
 */
export function markOvertaken(
  { sets, outbox }: Pick<StudyRecord, 'sets' | 'outbox'>,
  before: readonly HeldSet[],
  { certId, openSets }: StudyOverview,
): HeldSet[] {
  const unsentIds = [
    ...outbox.sessions.map(({ id }) => id),
    ...outbox.attempts.map(({ sessionId }) => sessionId),
  ];
  const overtaken = resumableSets(before, certId).filter(({ id, answers }) => {
    const open = openSets.find((set) => set.id === id);
    return !unsentIds.includes(id) && (!open || open.answered > answers.length);
  });
  return sets.map((set) => (overtaken.includes(set) ? { ...set, isOvertaken: true } : set));
}

/** What a retry would ask. */
export function missedQuestions({ questions, answers }: HeldSet): ReviewQuestion[] {
  return questions.filter(({ correctIndex, status }, position) => {
    const answer = answers[position];
    return status === 'active' && answer !== undefined && answer.choiceIndex !== correctIndex;
  });
}

/**
 * Keeps a set on the device. `news` also tells the server of it: one that is `new` counts against
 * this week from now on, and one that is `shortened` has been counted already.
 */
export function holdSet(userId: string, set: HeldSet, news?: 'new' | 'shortened'): void {
  const { sets, outbox } = recordOf(userId);
  const others = sets.filter(({ id }) => id !== set.id);
  const { at, on, utcOffsetMinutes } = stampNow();
  const { id, certId, sectionId } = set;
  const unsent: UnsentSet = {
    ...{ id, certId, sectionId, startedAt: at, utcOffsetMinutes },
    drawnOn: news === 'new' ? on : null,
    ...outbox.sessions.find((waiting) => waiting.id === id),
    questionIds: set.questions.map((question) => question.id),
  };
  const sessions = [...outbox.sessions.filter((waiting) => waiting.id !== id), unsent];
  void changeRecord(userId, {
    outbox: news ? { ...outbox, sessions } : outbox,
    sets: [
      set,
      ...others.filter(isUnfinished).slice(0, SETS_KEPT.unfinished),
      ...others.filter((other) => !isUnfinished(other)).slice(0, SETS_KEPT.finished),
    ],
  });
}

/** Moves on to the first unanswered question, so that a second tap skips nothing. */
export function moveOn(userId: string, setId: string): void {
  const sets = recordOf(userId).sets.map((set) =>
    set.id === setId ? { ...set, position: set.answers.length } : set,
  );
  void changeRecord(userId, { sets });
}

/** Takes removed questions out of what is still to be asked. Answered ones stay, marked as removed. */
export function dropFromSets(userId: string, removedIds: readonly string[]): void {
  if (removedIds.length === 0) return;
  const sets = recordOf(userId).sets.map((set) => ({
    ...set,
    questions: set.questions.flatMap((question, position): ReviewQuestion[] => {
      if (!removedIds.includes(question.id)) return [question];
      return position < set.answers.length ? [{ ...question, status: 'removed' }] : [];
    }),
  }));
  void changeRecord(userId, { sets });
}

import type { AttemptMode } from './attemptSchemas';
import { stepAfterAnswer, type AnswerTime, type ReviewStep } from './review';
import { TRIAL_SIZE } from './setSchemas';

export interface ClaimedAttempt extends AnswerTime {
  id: string;
  questionId: string;
  sessionId: string | null;
  guestId: string | null;
  claimedMode: AttemptMode;
  correct: boolean;
}

/** Answers clamped to one instant tie. The miss goes first, as it is what a later claim rests on. */
function inAnswerOrder(a: ClaimedAttempt, b: ClaimedAttempt): number {
  return (
    Date.parse(a.answeredAt) - Date.parse(b.answeredAt) ||
    Number(a.correct) - Number(b.correct) ||
    (a.id < b.id ? -1 : 1)
  );
}

/**
 * Goes through a learner's answers in the order in which they were given, whatever order they came
 * in. Returns each with its true mode, a false claim being practice, and each question's review step.
 * It needs every attempt on the questions concerned, and every one that stands as a trial.
 */
export function replayAttempts<Claimed extends ClaimedAttempt>(attempts: readonly Claimed[]) {
  const placeInSet = ({ sessionId, questionId }: Claimed) => `${sessionId} ${questionId}`;
  const missed = new Set(
    attempts
      .filter(
        ({ sessionId, claimedMode, correct }) => sessionId && claimedMode !== 'retry' && !correct,
      )
      .map(placeInSet),
  );
  const steps = new Map<string, ReviewStep | null>();
  const uses = new Map<string, number>();

  function spend(quota: string, most: number): boolean {
    const used = uses.get(quota) ?? 0;
    uses.set(quota, used + 1);
    return used < most;
  }

  function isClaimTrue(attempt: Claimed): boolean {
    switch (attempt.claimedMode) {
      case 'retry':
        return missed.has(placeInSet(attempt));
      case 'review':
        return Boolean(steps.get(attempt.questionId));
      case 'daily':
        return spend(`daily ${attempt.questionId} ${attempt.answeredOn}`, 1);
      case 'trial':
        return spend(`trial ${attempt.guestId}`, TRIAL_SIZE);
      default:
        return true;
    }
  }

  const judged = [...attempts].sort(inAnswerOrder).map((attempt) => {
    const mode: AttemptMode = isClaimTrue(attempt) ? attempt.claimedMode : 'practice';
    const step = steps.get(attempt.questionId) ?? null;
    steps.set(attempt.questionId, stepAfterAnswer(step, { ...attempt, mode }));
    return { attempt, mode };
  });
  return { judged, steps };
}

import { DAY_MS, shiftDate, type LocalDate } from '../common/dates';

/** How many days an item waits at each stage. */
const WAITS = [1, 1, 3, 7, 14, 30];

/** Where an item stands on the review ladder. */
export interface ReviewStep {
  stage: number;
  dueAt: string;
  /** It is listed from the start of this local day. */
  dueOn: LocalDate;
}

/** When an answer was given, as an instant and as the learner's local day. */
export interface AnswerTime {
  answeredAt: string;
  answeredOn: LocalDate;
}

/** Null above the top stage, where an item leaves the queue. */
function enterStage(stage: number, { answeredAt, answeredOn }: AnswerTime): ReviewStep | null {
  const days = WAITS[stage];
  if (days === undefined) return null;
  const dueAt = new Date(Date.parse(answeredAt) + days * DAY_MS).toISOString();
  return { stage, dueAt, dueOn: shiftDate(answeredOn, days) };
}

export function isDue(step: Pick<ReviewStep, 'dueOn'>, today: LocalDate): boolean {
  return step.dueOn <= today;
}

/**
 * An item's step after an answer; null is outside the queue. A review before its day earns nothing,
 * so that two devices reviewing one item raise it once.
 */
export function stepAfterAnswer(
  step: ReviewStep | null,
  answer: AnswerTime & { correct: boolean; mode: string },
): ReviewStep | null {
  if (!answer.correct) return enterStage(0, answer);
  const climbs = step !== null && answer.mode === 'review' && isDue(step, answer.answeredOn);
  return climbs ? enterStage(step.stage + 1, answer) : step;
}

import type { Plan } from '../account/schemas';
import { mondayOf, shiftDate, type LocalDate } from '../common/dates';
import { PLAN_ALLOWANCES } from '../plans/allowances';
import type { AttemptMode } from './attemptSchemas';
import { SET_SIZE } from './setSchemas';
import type { Allowance, WeeklyUsage } from './studySchemas';

export type PracticeLimit = 'practice_limit' | 'section_limit';

export function countsToLimit(mode: AttemptMode): boolean {
  return mode === 'practice' || mode === 'section';
}

/** The day on which the allowances come back. */
export function nextMonday(today: LocalDate): LocalDate {
  return shiftDate(mondayOf(today), 7);
}

export function allowanceOf(plan: Plan, usage: WeeklyUsage, today: LocalDate): Allowance {
  const { practiceQuestionsAWeek, sectionPracticesAWeek } = PLAN_ALLOWANCES[plan];
  const left = (limit: number | null, used: number) =>
    limit === null ? null : Math.max(0, limit - used);
  return {
    questionsLeft: left(practiceQuestionsAWeek, usage.practiceQuestions),
    sectionPracticesLeft: left(sectionPracticesAWeek, usage.sectionPracticeUsed),
    resetsOn: nextMonday(today),
  };
}

export function nextSetSize({ questionsLeft }: Allowance, bankSize = SET_SIZE): number {
  return Math.min(SET_SIZE, questionsLeft ?? SET_SIZE, bankSize);
}

/** The limit, if any, that stands in the way of a new set. */
export function limitOnNewSet(
  mode: 'practice' | 'section',
  allowance: Allowance,
): PracticeLimit | undefined {
  if (allowance.questionsLeft === 0) return 'practice_limit';
  return mode === 'section' && allowance.sectionPracticesLeft === 0 ? 'section_limit' : undefined;
}

type SetStart<Open> =
  | { limit: PracticeLimit }
  /** `size` is how many more questions may be asked, in the resumed set or else a new one. */
  | { limit?: undefined; resume: Open | undefined; size: number };

/**
 * What starting Practice (a null section) or Section Practice leads to, given a certification's
 * unfinished sets, newest first. Once the week's one is spent, any section leads back into it.
 */
export function decideSetStart<Open extends { sectionId: string | null }>(
  sectionId: string | null,
  unfinished: readonly Open[],
  allowance: Allowance,
): SetStart<Open> {
  const limit = limitOnNewSet(sectionId === null ? 'practice' : 'section', allowance);
  const isSpent = limit === 'section_limit';
  const resume =
    unfinished.find((set) => set.sectionId === sectionId) ??
    unfinished.find((set) => isSpent && set.sectionId !== null);
  return limit && !(isSpent && resume) ? { limit } : { resume, size: nextSetSize(allowance) };
}

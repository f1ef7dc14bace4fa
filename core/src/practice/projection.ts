import { isoWeekOf, mondayOf, shiftDate, type LocalDate } from '../common/dates';
import { countsToLimit } from './allowance';
import type { Attempt } from './attemptSchemas';
import type { DeviceSet } from './setSchemas';
import { extendStreak } from './streak';
import type { StudyOverview } from './studySchemas';

/** An attempt with the device's own marking, which the server does again for itself. */
export interface MarkedAttempt extends Attempt {
  certId: string;
  sectionId: string;
  correct: boolean;
  answeredOn: LocalDate;
}

export interface UnsentSet extends DeviceSet {
  /** The day on which the device drew it, or null for one that the server has already counted. */
  drawnOn: LocalDate | null;
}

/** The server's last overview, carried forward to today and through what it has yet to hear. */
export function projectOverview(
  overview: StudyOverview,
  unsent: { attempts: readonly MarkedAttempt[]; sessions: readonly UnsentSet[] },
  today: LocalDate,
): StudyOverview {
  const isoWeek = isoWeekOf(today);
  // This runs at every tap over the whole outbox, so it does no date arithmetic for each answer.
  const monday = mondayOf(today);
  const sunday = shiftDate(monday, 6);
  const isThisWeek = (date: LocalDate | null) => date !== null && date >= monday && date <= sunday;
  const known = overview.usage.isoWeek === isoWeek ? overview.usage : undefined;
  const charged = unsent.attempts.filter(
    ({ mode, answeredOn }) => countsToLimit(mode) && isThisWeek(answeredOn),
  );
  const sectionSets = unsent.sessions.filter(
    ({ sectionId, drawnOn }) => sectionId !== null && isThisWeek(drawnOn),
  );
  const dates = [...new Set(unsent.attempts.map(({ answeredOn }) => answeredOn))];
  const unsentDaily = unsent.attempts.find(
    ({ mode, certId, answeredOn }) =>
      mode === 'daily' && certId === overview.certId && answeredOn === today,
  );

  return {
    ...overview,
    ...extendStreak(overview, dates),
    today,
    studyDates: [...new Set([...overview.studyDates, ...dates])].filter(isThisWeek).sort(),
    usage: {
      isoWeek,
      practiceQuestions: (known?.practiceQuestions ?? 0) + charged.length,
      sectionPracticeUsed: (known?.sectionPracticeUsed ?? 0) + sectionSets.length,
    },
    sections: overview.sections.map((section) => {
      const more = unsent.attempts.filter(({ sectionId }) => sectionId === section.id);
      return {
        ...section,
        answered: section.answered + more.length,
        correct: section.correct + more.filter(({ correct }) => correct).length,
      };
    }),
    dailyAnswer: (overview.today === today ? overview.dailyAnswer : null) ?? unsentDaily ?? null,
  };
}

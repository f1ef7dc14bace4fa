import {
  allowanceOf,
  dueCards,
  isDue,
  projectOverview,
  type Allowance,
  type DueCard,
  type StudyOverview,
} from '@certspar/core';
import { isUnfinished, resumableSets } from '../../store/practice/heldSets';
import { refreshOverview } from '../../store/practice/refresh';
import type { HeldSet } from '../../store/practice/useStudyStore';
import { useCards } from '../study/useCards';
import { useLearner } from '../useLearner';
import { useServerData, type Loadable } from '../useServerData';
import { useOfflinePack } from './useOfflinePack';
import { useStudyRecord } from './useStudyRecord';
import { useToday } from './useToday';

const REFRESH_MS = 60_000;

export interface StudyProgress extends StudyOverview {
  allowance: Allowance;
  /** `reviewsDue` counts these as well as the questions. */
  cardsDue: DueCard[];
  /** The Practice set that this device would resume. */
  openSet: HeldSet | undefined;
}

/** The server's figures, with whatever the device has done since. They hold offline. */
export function useStudyProgress(): Loadable<StudyProgress> {
  const learner = useLearner();
  const certId = learner.targetCertId;
  const today = useToday();
  const { overview, outbox, sets } = useStudyRecord((record) => record);
  const pack = useOfflinePack().data;
  const cardsDue = dueCards(useCards(), today);
  const isSettled = outbox.attempts.length === 0;
  // An outbox that has emptied shows that the server is back, so it asks again and clears any error.
  const source = useServerData(
    ['study', certId, today, isSettled],
    () => refreshOverview(learner).then(() => null),
    { pollMs: REFRESH_MS },
  );
  if (overview?.certId !== certId) return { ...source, data: undefined };

  const projected = projectOverview(overview, outbox, today);
  const isCurrent = overview.today === today && isSettled;
  const dueOnDevice = pack?.reviews.filter((item) => isDue(item, today)).length;
  const questionsDue = isCurrent ? overview.reviewsDue : (dueOnDevice ?? overview.reviewsDue);
  const open = resumableSets(sets, certId);
  const isFinishedHere =
    !isCurrent &&
    sets.some((set) => set.sectionId === overview.openSectionId && !isUnfinished(set));

  const data: StudyProgress = {
    ...projected,
    reviewsDue: questionsDue + cardsDue.length,
    cardsDue,
    allowance: allowanceOf(learner.plan, projected.usage, today),
    openSet: open.find(({ sectionId }) => sectionId === null),
    openSectionId:
      open.find(({ sectionId }) => sectionId !== null)?.sectionId ??
      (isFinishedHere ? null : overview.openSectionId),
  };
  return { ...source, data };
}

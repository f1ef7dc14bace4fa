import { countsToLimit, type Attempt } from '@certspar/core';
import type { Db } from '../../db/connection';
import { listLatestSets, type StartedSet } from '../../db/queries/practice/latestSets';

const SETS_RECALLED = 10;
/** How far a device's clock may be behind for its answer to be taken as part of a set. */
const CLOCK_SLACK_MS = 5 * 60_000;

const lacksSet = ({ sessionId, mode }: Attempt) =>
  !sessionId && (countsToLimit(mode) || mode === 'retry');

function belongsTo(set: StartedSet, { questionId, mode, answeredAt }: Attempt): boolean {
  if (Date.parse(answeredAt) < set.startedAt.getTime() - CLOCK_SLACK_MS) return false;
  if (mode === 'retry') return set.questionIds.includes(questionId);
  return set.unansweredIds.includes(questionId) && (mode === 'section') === Boolean(set.sectionId);
}

/** Naming the set is optional. An answer that names none joins the latest one that asked it. */
export async function withTheirSets(db: Db, userId: string, attempts: Attempt[]) {
  if (!attempts.some(lacksSet)) return attempts;
  const sets = await listLatestSets(db, userId, SETS_RECALLED);
  return attempts.map((attempt) =>
    lacksSet(attempt)
      ? { ...attempt, sessionId: sets.find((set) => belongsTo(set, attempt))?.id }
      : attempt,
  );
}

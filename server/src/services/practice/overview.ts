import { allowanceOf, type StudyOverview, type UsageReply } from '@certspar/core';
import type { DataContext } from '../../context';
import { findStudyOverview } from '../../db/queries/practice/studyOverview';
import { findWeeklyUsage } from '../../db/queries/practice/usage';
import type { Learner } from '../../db/tables/accounts';
import { found } from '../../errors';
import { learnerCalendar } from './today';

/** Null where neither the caller nor the learner's target names a known certification. */
export async function findOverview(
  context: DataContext,
  learner: Learner,
  certId = learner.targetCertId,
): Promise<StudyOverview | null> {
  const { now, today } = learnerCalendar(context, learner);
  const overview = certId && (await findStudyOverview(context.db, learner.id, certId, today));
  return overview ? { ...overview, now: now.toISOString() } : null;
}

export async function requireOverview(context: DataContext, learner: Learner, certId?: string) {
  return found(await findOverview(context, learner, certId), 'certification');
}

export async function describeUsage(context: DataContext, learner: Learner): Promise<UsageReply> {
  const { today } = learnerCalendar(context, learner);
  const usage = await findWeeklyUsage(context.db, learner.id, today);
  return { userId: learner.id, ...usage, ...allowanceOf(learner.plan, usage, today) };
}

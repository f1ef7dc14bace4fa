import { allowanceOf, type StudyOverview, type UsageReply } from '@certspar/core';
import type { DataContext } from '../../context';
import { findStudyOverview } from '../../db/queries/studyOverview';
import { findWeeklyUsage } from '../../db/queries/usage';
import type { Learner } from '../../db/tables/accounts';
import { notFound } from '../../errors';
import { learnerCalendar } from './today';

/** Null where neither the caller nor the learner's target names a known certification. */
export async function findOverview(
  context: DataContext,
  learner: Learner,
  certId = learner.targetCertId,
): Promise<StudyOverview | null> {
  const { now, today } = learnerCalendar(context, learner);
  const found = certId && (await findStudyOverview(context.db, learner.id, certId, today));
  return found ? { ...found, now: now.toISOString() } : null;
}

export async function requireOverview(context: DataContext, learner: Learner, certId?: string) {
  const overview = await findOverview(context, learner, certId);
  if (!overview) throw notFound('certification');
  return overview;
}

export async function describeUsage(context: DataContext, learner: Learner): Promise<UsageReply> {
  const { today } = learnerCalendar(context, learner);
  const usage = await findWeeklyUsage(context.db, learner.id, today);
  return { userId: learner.id, ...usage, ...allowanceOf(learner.plan, usage, today) };
}

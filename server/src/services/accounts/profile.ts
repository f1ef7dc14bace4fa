import { randomInt, randomUUID } from 'node:crypto';
import {
  examDateProblem,
  liveStreak,
  profileSchema,
  type ProfileChange,
  type User,
} from '@certspar/core';
import { isTimezone, localDateIn } from '../../calendar';
import type { DataContext } from '../../context';
import type { Db } from '../../db/connection';
import { findCertification } from '../../db/queries/catalog/certifications';
import { insertUser, updateUser } from '../../db/queries/accounts/users';
import type { Learner } from '../../db/tables/accounts';
import { invalidInput, unauthorized } from '../../errors';
import { requireActiveCertification } from '../catalog/lookup';

/** The account with this proven address, made now if there is none. */
export function enrol(db: Db, email: string | null, suggestedName?: unknown): Promise<Learner> {
  // Other learners see the name, so it is never taken from the address.
  const displayName =
    profileSchema.shape.displayName.safeParse(suggestedName).data ??
    `Learner ${randomInt(1_000, 10_000)}`;
  return insertUser(db, { authId: randomUUID(), email, displayName });
}

/** A plan is Free from the moment that its paid time ends, whether or not a job has noticed. */
export function withCurrentPlan(learner: Learner, now: Date): Learner {
  const lapsed = learner.planEndsAt !== null && learner.planEndsAt <= now;
  return lapsed ? { ...learner, plan: 'free', planInterval: null } : learner;
}

export async function describeUser({ db, clock }: DataContext, learner: Learner): Promise<User> {
  const { planEndsAt, trialEndsAt, createdAt, ...shown } = withCurrentPlan(learner, clock.now());
  const target = shown.targetCertId ? await findCertification(db, shown.targetCertId) : undefined;
  return {
    ...shown,
    streak: liveStreak(learner, localDateIn(learner.timezone, clock.now())),
    targetCertName: target?.name ?? null,
    trialEndsAt: trialEndsAt?.toISOString() ?? null,
    createdAt: createdAt.toISOString(),
  };
}

export async function changeProfile(
  context: DataContext,
  learner: Learner,
  change: ProfileChange,
): Promise<User> {
  const { db, clock } = context;
  const { timezone = learner.timezone, examDate, targetCertId } = change;
  if (!isTimezone(timezone)) throw invalidInput('timezone: This is not a time zone.');
  // What is already saved may be sent back as it is, even after the exam or a retirement.
  if (examDate && examDate !== learner.examDate) {
    const problem = examDateProblem(examDate, localDateIn(timezone, clock.now()));
    if (problem) throw invalidInput(`examDate: ${problem}`);
  }
  if (targetCertId && targetCertId !== learner.targetCertId) {
    await requireActiveCertification(db, targetCertId);
  }
  const isEmpty = Object.keys(change).length === 0;
  const changed = isEmpty ? learner : await updateUser(db, learner.id, change);
  if (!changed) throw unauthorized();
  return describeUser(context, changed);
}

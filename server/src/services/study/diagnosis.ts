import {
  accuracyOf,
  allowanceOf,
  dueCards,
  suggestNextSteps,
  weakestSection,
  type Diagnosis,
} from '@certspar/core';
import { ModelFailure } from '../../ai/model';
import { wordSuggestions } from '../../ai/tasks/wordSuggestions';
import type { Context } from '../../context';
import type { Db } from '../../db/connection';
import { findDiagnosis, rewordDiagnosis, saveDiagnosis } from '../../db/queries/study/diagnoses';
import { enqueueJob } from '../../db/queries/operations/jobs';
import { findUser } from '../../db/queries/accounts/users';
import { requireSyllabus } from '../catalog/lookup';
import { findOverview } from '../practice/overview';
import { listFlashcards } from './flashcards';

export const DIAGNOSE_JOB = 'diagnose';

/** Later diagnoses of one learner's day keep the rules' words, which cost nothing. */
const WORDINGS_A_DAY = 20;

interface Subject {
  userId: string;
  certId: string;
}

/** For the transaction that finishes a set, which therefore never waits for the model. */
export function queueDiagnosis(db: Db, { userId, certId }: Subject): Promise<void> {
  const key = `${DIAGNOSE_JOB} ${userId} ${certId}`;
  const options = { key, userId, priority: 10, maxAttempts: 3 };
  return enqueueJob(db, DIAGNOSE_JOB, { userId, certId }, options);
}

/** Stores the diagnosis in the rules' words, then asks the model for better ones. */
export async function diagnose(context: Context, { userId, certId }: Subject): Promise<void> {
  const { db, model, random, closing } = context;
  const learner = await findUser(db, userId);
  const overview = learner && (await findOverview(context, learner, certId));
  if (!learner || !overview) return;

  const { sections, usage, today } = overview;
  const cards = dueCards(await listFlashcards(db, userId, certId), today);
  const attempted = sections.filter(({ answered }) => answered > 0);
  const diagnosis: Diagnosis = {
    certId,
    sectionAccuracy: Object.fromEntries(attempted.map((one) => [one.id, accuracyOf(one)])),
    weakestSectionId: weakestSection(sections)?.id ?? null,
    suggestions: suggestNextSteps({
      sections,
      reviewsDue: overview.reviewsDue + cards.length,
      allowance: allowanceOf(learner.plan, usage, today),
    }),
    computedAt: overview.now,
  };
  if ((await saveDiagnosis(db, userId, diagnosis, today)) > WORDINGS_A_DAY) return;

  const setting = { model, random, signal: closing, syllabus: await requireSyllabus(db, certId) };
  try {
    const suggestions = await wordSuggestions(setting, sections, diagnosis.suggestions);
    await rewordDiagnosis(db, userId, { ...diagnosis, suggestions });
  } catch (error) {
    if (!(error instanceof ModelFailure) && !closing.aborted) throw error;
    context.log.info({ reason: String(error) }, 'a diagnosis keeps its rule-written suggestions');
  }
}

export async function readDiagnosis(db: Db, { userId, certId }: Subject) {
  return { diagnosis: (await findDiagnosis(db, userId, certId)) ?? null };
}

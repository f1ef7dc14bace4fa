import { TRIAL_SIZE, type BankStatus, type TrialSet } from '@certspar/core';
import type { Context } from '../../context';
import { findQuestions, listOldestPracticeIds } from '../../db/queries/questions/questions';
import { requireActiveCertification } from '../catalog/lookup';
import { requireQuestions } from './awaitedBank';

/** Every guest gets the same questions, so that the bank cannot be read without an account. */
export async function startTrial(
  context: Context,
  certId: string,
  address: string,
): Promise<TrialSet | BankStatus> {
  const { db } = context;
  const { name } = await requireActiveCertification(db, certId);
  let ids = await listOldestPracticeIds(db, certId, TRIAL_SIZE);
  if (ids.length < TRIAL_SIZE) {
    const demand = { learner: null, address, needed: TRIAL_SIZE };
    const status = await requireQuestions(context, certId, demand);
    if (status.state !== 'ready') return status;
    ids = await listOldestPracticeIds(db, certId, TRIAL_SIZE);
  }
  return { certId, certName: name, questions: await findQuestions(db, ids) };
}

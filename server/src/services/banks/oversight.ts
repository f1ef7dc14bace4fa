import { sumOf, type FillProgress, type GenerationReport } from '@certspar/core';
import type { DataContext } from '../../context';
import type { Db } from '../../db/connection';
import {
  countQuestionStages,
  countRejections,
  listCoverage,
  sumUsage,
} from '../../db/queries/generation/generationReport';
import { countLiveCalls } from '../../db/queries/generation/modelCalls';
import { notFound } from '../../errors';
import { requireActiveCertification, requireSyllabus } from '../catalog/lookup';
import { budgetDay } from '../generation/capacity';
import { growBank } from './demand';
import { requireStanding } from './status';

export async function readFillProgress(db: Db, certId: string): Promise<FillProgress> {
  const standing = await requireStanding(db, { certId, kind: 'questions' });
  const { state, activeCount, target, lastError } = standing;
  if (state === null || target === null) throw notFound('fill');
  return { certId, state, activeCount, target, lastError, callsUnderWay: await countLiveCalls(db) };
}

/** Asks for at least `count` more questions. The running servers write them. */
export async function orderQuestions(context: DataContext, certId: string, count: number) {
  await requireActiveCertification(context.db, certId);
  const { activeCount } = await requireStanding(context.db, { certId, kind: 'questions' });
  await growBank(context, certId, activeCount + count);
  return readFillProgress(context.db, certId);
}

export async function reportGeneration(db: Db, certId?: string): Promise<GenerationReport> {
  if (certId) await requireSyllabus(db, certId);
  const [coverage, stages, rejections, usage] = await Promise.all([
    listCoverage(db, certId),
    countQuestionStages(db, certId),
    countRejections(db, certId),
    sumUsage(db, budgetDay(), certId),
  ]);
  const rejected = sumOf(rejections, ({ kind, count }) => (kind === 'questions' ? count : 0));
  const checked = stages.published + stages.held + rejected;
  const share = checked > 0 ? stages.published / checked : null;
  return { coverage, ...stages, rejected, yield: share, rejections, usage };
}

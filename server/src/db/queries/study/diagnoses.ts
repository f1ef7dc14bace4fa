import type { Diagnosis, LocalDate } from '@certspar/core';
import { sql } from 'kysely';
import type { Db } from '../../connection';

export async function findDiagnosis(db: Db, userId: string, certId: string) {
  const row = await db
    .selectFrom('diagnoses')
    .select(['certId', 'sectionAccuracy', 'weakestSectionId', 'suggestions', 'computedAt'])
    .where('userId', '=', userId)
    .where('certId', '=', certId)
    .executeTakeFirst();
  return row && { ...row, computedAt: row.computedAt.toISOString() };
}

/** Replaces the learner's diagnosis, and returns how often that has now happened today. */
export async function saveDiagnosis(db: Db, userId: string, fresh: Diagnosis, today: LocalDate) {
  const row = {
    ...fresh,
    sectionAccuracy: JSON.stringify(fresh.sectionAccuracy),
    suggestions: JSON.stringify(fresh.suggestions),
    computedAt: new Date(fresh.computedAt),
    computedOn: today,
  };
  const { runs } = await db
    .insertInto('diagnoses')
    .values({ ...row, userId })
    .onConflict((conflict) =>
      conflict.columns(['userId', 'certId']).doUpdateSet({
        ...row,
        runs: sql`case when diagnoses.computed_on = ${today} then diagnoses.runs + 1 else 1 end`,
      }),
    )
    .returning('runs')
    .executeTakeFirstOrThrow();
  return runs;
}

/** Changes nothing if a later diagnosis has taken this one's place. */
export async function rewordDiagnosis(db: Db, userId: string, worded: Diagnosis): Promise<void> {
  await db
    .updateTable('diagnoses')
    .set({ suggestions: JSON.stringify(worded.suggestions) })
    .where('userId', '=', userId)
    .where('certId', '=', worded.certId)
    .where('computedAt', '=', new Date(worded.computedAt))
    .execute();
}

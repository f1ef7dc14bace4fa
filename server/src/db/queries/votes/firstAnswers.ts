import type { SuspectKey, SuspectQuery } from '@certspar/core';
import { sql } from 'kysely';
import type { Db } from '../../connection';

const QUESTIONS_A_RECOUNT = 500;

/** Learners by the choice that they first gave. */
export async function countFirstAnswers(db: Db, questionId: string): Promise<Map<number, number>> {
  const rows = await db
    .selectFrom('firstAnswers')
    .select(['choiceIndex', 'learners'])
    .where('questionId', '=', questionId)
    .execute();
  return new Map(rows.map(({ choiceIndex, learners }) => [choiceIndex, learners]));
}

/** Counts some of the questions whose answers have changed, and says whether others may wait. */
export async function recountSomeSuspectKeys(db: Db): Promise<boolean> {
  const { rows } = await sql`select where recount_suspect_keys(${QUESTIONS_A_RECOUNT})`.execute(db);
  return rows.length > 0;
}

/** As last counted, the widest majorities first. */
export async function findSuspectKeys(db: Db, query: SuspectQuery, limit: number) {
  const { rows } = await sql<SuspectKey>`
    select id, suspect.cert_id, stem, good_votes, bad_votes, favoured_by, learners,
           choices[correct_index + 1] as key, choices[choice_index + 1] as favourite
    from suspect_keys suspect, lateral (select * from questions where id = question_id limit 1) asked
    where learners >= ${query.minLearners}::bigint and status = 'active'
      and ${query.certId ? sql`suspect.cert_id = ${query.certId}` : sql`true`}
    order by majority desc, question_id
    limit ${sql.lit(limit)}`.execute(db);
  return rows;
}

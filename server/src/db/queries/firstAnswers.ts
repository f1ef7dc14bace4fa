import type { SuspectKey, SuspectQuery } from '@certspar/core';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../connection';

const CHOICE_COUNTS = [0, 1, 2, 3].map(
  (choice) => sql`count(*) filter (where choice_index = ${sql.lit(choice)})`,
);

/**
 * For each question, how many learners first gave each choice. Later answers only repeat the key
 * that they were shown. A running tally would make everyone who answers one question queue for its
 * row, so this reads the attempts, in one pass over an index.
 */
const firstAnswers = (isWanted: RawBuilder<unknown>) => sql<{ byChoice: number[] }>`
  select question_id, count(*) as learners, count(*) filter (where not correct) as mistaken,
         array[${sql.join(CHOICE_COUNTS)}]::integer[] as by_choice
  from (
    select distinct on (question_id, user_id) question_id, choice_index, correct from attempts
    where ${isWanted}
    order by question_id, user_id, answered_at
  ) firsts
  where choice_index is not null
  group by question_id`;

export async function countFirstAnswers(db: Db, questionId: string): Promise<Map<number, number>> {
  const { rows } = await firstAnswers(sql`question_id = ${questionId}`).execute(db);
  return new Map(rows[0]?.byChoice.entries());
}

/** The widest majorities first. */
export async function findSuspectKeys(
  db: Db,
  { certId, minLearners }: SuspectQuery,
  limit: number,
) {
  const isWanted = certId
    ? sql`question_id = any (array(select id from questions where cert_id = ${certId}))`
    : sql`true`;
  const { rows } = await sql<SuspectKey>`
    select id, cert_id, stem, good_votes, bad_votes, favoured_by, learners,
           choices[correct_index + 1] as key, choices[place] as favourite
    from (${firstAnswers(isWanted)}) answered,
         unnest(by_choice) with ordinality as choice (favoured_by, place),
         lateral (select * from questions where id = question_id limit 1) question
    where mistaken * 2 > learners and favoured_by * 2 > learners
      and learners >= ${minLearners}::bigint and status = 'active'
    order by favoured_by * 2 - learners desc, id
    limit ${limit}`.execute(db);
  return rows;
}

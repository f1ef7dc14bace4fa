import type { SuspectKey, SuspectQuery } from '@certspar/core';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../connection';

/** How many learners first gave each choice. Later answers only repeat the key they were shown. */
const firstAnswersTo = (questionId: RawBuilder<unknown> | string) => sql`
  select choice_index, count(*) as learners
  from (
    select distinct on (user_id) choice_index from attempts
    where question_id = ${questionId}
    order by user_id, answered_at
  ) firsts
  where choice_index is not null
  group by choice_index`;

export async function countFirstAnswers(db: Db, questionId: string): Promise<Map<number, number>> {
  const { rows } = await firstAnswersTo(questionId)
    .$castTo<{ choiceIndex: number; learners: number }>()
    .execute(db);
  return new Map(rows.map(({ choiceIndex, learners }) => [choiceIndex, learners]));
}

/** The widest majorities first. */
export async function findSuspectKeys(db: Db, query: SuspectQuery, limit: number) {
  const { rows } = await sql<SuspectKey>`
    select q.id, q.cert_id, q.stem, q.good_votes, q.bad_votes, top.favoured_by, top.learners,
           q.choices[q.correct_index + 1] as key, q.choices[top.choice_index + 1] as favourite
    from questions q, lateral (
      select choice_index, learners as favoured_by, (sum(learners) over ())::int as learners
      from (${firstAnswersTo(sql`q.id`)}) counts
      order by favoured_by desc limit 1
    ) top
    where q.status = 'active' and ${query.certId ? sql`q.cert_id = ${query.certId}` : sql`true`}
      and top.choice_index <> q.correct_index
      and top.favoured_by * 2 > top.learners and top.learners >= ${query.minLearners}::bigint
    order by top.favoured_by * 2 - top.learners desc, q.id
    limit ${limit}`.execute(db);
  return rows;
}

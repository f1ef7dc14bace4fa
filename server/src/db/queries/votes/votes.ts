import type { Vote } from '@certspar/core';
import { sql } from 'kysely';
import type { Db } from '../../connection';

interface Ballot {
  userId: string;
  questionId: string;
}

const hasAnswered = ({ userId, questionId }: Ballot) =>
  sql<boolean>`exists (select from attempts where user_id = ${userId} and question_id = ${questionId})`;

/** Casts, changes or withdraws a vote. It casts none on a question that is still unanswered. */
export async function saveVote(db: Db, ballot: Ballot, { value, reason = null }: Vote) {
  // The voter's row comes first, as it does when an account is deleted, so the two take turns.
  const voter = sql`select id from users where id = ${ballot.userId} for key share`;
  const statement = value
    ? sql`
        insert into votes (user_id, question_id, value, reason)
        select id, ${ballot.questionId}, ${value}, ${reason} from (${voter}) voter
        where ${hasAnswered(ballot)}
        on conflict (user_id, question_id) do update
        set value = excluded.value, reason = excluded.reason,
            overruled = votes.overruled and votes.value = excluded.value`
    : sql`delete from votes where user_id = (${voter}) and question_id = ${ballot.questionId}`;
  await statement.execute(db);
}

export function findTally(db: Db, ballot: Ballot) {
  return db
    .selectFrom('questions')
    .select(['goodVotes', 'badVotes', hasAnswered(ballot).as('answered')])
    .where('id', '=', ballot.questionId)
    .executeTakeFirst();
}

export async function overruleBadVotes(db: Db, questionId: string): Promise<void> {
  await db
    .updateTable('votes')
    .set({ overruled: true })
    .where('questionId', '=', questionId)
    .where('value', '=', 'bad')
    .execute();
}

export function countBadVoteReasons(db: Db, questionId: string) {
  return db
    .selectFrom('votes')
    .select(['reason', sql<number>`count(*)`.as('votes')])
    .where('questionId', '=', questionId)
    .where('value', '=', 'bad')
    .where('overruled', '=', false)
    .groupBy('reason')
    .orderBy(sql`count(*)`, 'desc')
    .orderBy('reason')
    .execute();
}

import { sql, type Expression, type RawBuilder } from 'kysely';

/**
 * A `uuid[]` of the questions in a learner's live battle, empty when they are in none. Whatever
 * gives out a key or an explanation leaves these out: `where q.id <> all (${liveQuestionIds(id)})`.
 */
export function liveQuestionIds(userId: string | Expression<string>): RawBuilder<string[]> {
  return sql<string[]>`array(
    select unnest(battles.question_ids)
    from battle_seats join battles on battles.id = battle_seats.battle_id
    where battle_seats.user_id = ${userId} and battles.ended_at is null
  )`;
}

import { ASK_AI, type AiExchange, type AskTally, type LocalDate } from '@certspar/core';
import { sql, type Insertable, type Updateable } from 'kysely';
import type { AskedQuestion } from '../../../ai/tasks/answerLearner';
import type { Db } from '../../connection';
import type { StudyTables } from '../../tables/study';
import { liveQuestionIds } from '../battles/liveQuestions';

type Row = StudyTables['aiExchanges'];

const THREAD_LENGTH = 50;
/** An answer is renewed at every heartbeat, and given up after this many missed ones. */
const LEASE_MS = 4 * ASK_AI.heartbeatMs;

interface ThreadFacts extends AskTally {
  isInBattle: boolean;
  /** Null unless the learner has attempted it. */
  question: AskedQuestion | null;
  /** The latest, oldest first. */
  exchanges: (AiExchange & Pick<Row, 'clientId'>)[];
}

export function findThreadFacts(
  db: Db,
  { userId, questionId, today }: { userId: string; questionId: string; today: LocalDate },
): Promise<ThreadFacts> {
  return db
    .selectFrom('aiExchanges')
    .where('userId', '=', userId)
    .where('askedOn', '=', today)
    .select([
      sql<number>`count(*) filter (where state = 'answered' or (state = 'writing'
        and renewed_at > now() - ${sql.lit(LEASE_MS)} * interval '1 ms'))`.as('taken'),
      sql<number>`count(*) filter (where state = 'interrupted')`.as('interrupted'),
      sql<boolean>`cardinality(${liveQuestionIds(userId)}) > 0`.as('isInBattle'),
      sql<ThreadFacts['question']>`(select to_json(asked) from (
        select (select name from certifications where id = q.cert_id) as "certName",
               (select name from sections where id = q.section_id) as "sectionName",
               stem, choices, correct_index as "correctIndex", explanation,
               choice_index as "choiceIndex"
        from attempts join questions q on q.id = attempts.question_id
        where attempts.user_id = ${userId} and attempts.question_id = ${questionId}
        order by answered_at desc limit 1) asked)`.as('question'),
      sql<ThreadFacts['exchanges']>`to_json(array(select latest from (
        select id, client_id as "clientId", text, answer, asked_at as "askedAt" from ai_exchanges
        where user_id = ${userId} and question_id = ${questionId} and state = 'answered'
        order by asked_at desc limit ${sql.lit(THREAD_LENGTH)}) latest
        order by "askedAt"))`.as('exchanges'),
    ])
    .executeTakeFirstOrThrow();
}

export function insertExchange(db: Db, row: Insertable<Row>) {
  return db.insertInto('aiExchanges').values(row).returning('id').executeTakeFirstOrThrow();
}

/** Also renews it, which is all that happens without a `change`. */
export async function updateExchange(db: Db, id: string, change?: Updateable<Row>): Promise<void> {
  await db
    .updateTable('aiExchanges')
    .set({ ...change, renewedAt: sql`now()` })
    .where('id', '=', id)
    .execute();
}

export async function deleteExchange(db: Db, id: string): Promise<void> {
  await db.deleteFrom('aiExchanges').where('id', '=', id).execute();
}

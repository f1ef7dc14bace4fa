import type { GenerationReport } from '@certspar/core';
import { sql } from 'kysely';
import type { Db } from '../../connection';

const within = (certId?: string) => (certId ? sql<boolean>`cert_id = ${certId}` : sql.lit(true));

/** One certification's sections, or else every certification that has a bank. */
export async function listCoverage(db: Db, certId?: string) {
  const { rows } = await sql<GenerationReport['coverage'][number]>`
    select cert_id, ${certId ? sql`name` : sql`null::text`} as section,
           sum(questions)::integer as questions,
           sum(greatest(cardinality(topics), 1)) as topics,
           sum(covered)::integer as topics_covered
    from sections, lateral (
      select coalesce(sum(active_count), 0) as questions,
             case when topics = '{}' then least(count(*), 1)
                  else count(*) filter (where topic = any (topics)) end as covered
      from bank_topics
      where cert_id = sections.cert_id and section_id = sections.id and active_count > 0
    ) counted
    where active and ${certId ? within(certId) : sql`cert_id in (select cert_id from banks)`}
    group by 1, 2
    order by cert_id, min(position)`.execute(db);
  return rows;
}

export function countQuestionStages(db: Db, certId?: string) {
  return db
    .selectFrom('drafts')
    .select([
      sql<number>`(select coalesce(sum(published), 0) from bank_topics
                   where ${within(certId)})`.as('published'),
      sql<number>`count(*) filter (where awaits = 'room')`.as('held'),
      sql<number>`count(*) filter (where awaits <> 'room')`.as('unchecked'),
    ])
    .where(within(certId))
    .executeTakeFirstOrThrow();
}

export function countRejections(db: Db, certId?: string) {
  return db
    .selectFrom('rejections')
    .select(['kind', 'reason', sql<number>`count(*)`.as('count')])
    .where(within(certId))
    .groupBy(['kind', 'reason'])
    .orderBy(sql`kind desc, count desc, reason`)
    .execute();
}

export function sumUsage(db: Db, today: string, certId?: string) {
  return db
    .selectFrom('modelUsage')
    .select([
      'task',
      sql<number>`sum(calls)`.as('calls'),
      sql<number>`coalesce(sum(calls) filter (where day = ${today}), 0)`.as('callsToday'),
      sql<number>`sum(failures)`.as('failures'),
      sql<number>`sum(input_tokens)::bigint`.as('inputTokens'),
      sql<number>`sum(output_tokens)::bigint`.as('outputTokens'),
    ])
    .where(within(certId))
    .groupBy('task')
    .orderBy('task', 'desc')
    .execute();
}

import type { NewReport, ReportedItem, ReportTarget } from '@certspar/core';
import { sql } from 'kysely';
import type { Db } from '../../connection';
import { asInstant } from '../fragments';
import { imageUrlOf } from './images';
import { personOf } from './people';
import type { Slice } from './slice';

const TARGET_TYPE = sql<ReportTarget['targetType']>`case
  when reports.post_id is not null then 'post'
  when reports.comment_id is not null then 'comment'
  else 'message' end`;

// Written out, since a parameter would keep a prepared statement from using the partial indexes.
const isOpenOn = (targetId: string) => sql<boolean>`target_id = ${targetId} and not dismissed`;

/** A second report of one thing by one person changes nothing. */
export async function insertReport(
  db: Db,
  { targetType, targetId, ...report }: NewReport & { reporterId: string; createdAt: Date },
): Promise<void> {
  await db
    .insertInto('reports')
    .values({ ...report, [`${targetType}Id`]: targetId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Leaves out deleted accounts, or one person could sign up, report and leave five times over. */
export async function countOpenReporters(db: Db, targetId: string): Promise<number> {
  const { count } = await db
    .selectFrom('reports')
    .select(({ fn }) => fn.count<number>('reporterId').as('count'))
    .where(isOpenOn(targetId))
    .executeTakeFirstOrThrow();
  return count;
}

export function findOpenReport(db: Db, targetId: string): Promise<ReportTarget | undefined> {
  return db
    .selectFrom('reports')
    .select(['targetId', TARGET_TYPE.as('targetType')])
    .where(isOpenOn(targetId))
    .limit(1)
    .executeTakeFirst();
}

export async function dismissReports(db: Db, targetId: string): Promise<void> {
  await db.updateTable('reports').set({ dismissed: true }).where(isOpenOn(targetId)).execute();
}

/** One row for each thing with open reports, at the place of its first. */
export async function selectReportedItems(db: Db, { cursor = 0, limit }: Slice) {
  // The cursor is hidden in a subquery, or these joins would be planned anew for each page.
  const { rows } = await sql<ReportedItem & { position: number }>`
    select reports.id as position, ${TARGET_TYPE} as target_type, target_id,
           ${personOf(sql`coalesce(posts.user_id, comments.user_id, sender_id)`)} as author,
           coalesce(posts.text, comments.text, messages.text) as text,
           ${imageUrlOf(sql`images.id`)} as image_url, coalesce(hidden, false) as hidden,
           ${asInstant(sql`reports.created_at`)} as first_reported_at,
           (select json_object_agg(reason, count) from (
              select reason, count(*) from reports same
              where same.target_id = reports.target_id and not same.dismissed
              group by reason order by reason) tally) as reasons
    from reports
    left join posts on posts.id = reports.post_id
    left join images on images.post_id = reports.post_id
    left join comments on comments.id = reports.comment_id
    left join messages on messages.id = reports.message_id
    where not dismissed and reports.id > (select ${cursor}::bigint) and not exists (
      select from reports earlier
      where earlier.target_id = reports.target_id and not earlier.dismissed
        and earlier.id < reports.id)
    order by reports.id limit ${sql.lit(limit)}`.execute(db);
  return rows;
}

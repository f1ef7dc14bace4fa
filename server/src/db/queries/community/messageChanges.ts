import type { Message } from '@certspar/core';
import { sql } from 'kysely';
import type { Db } from '../../connection';
import { opaqueList } from '../fragments';
import { MESSAGE_COLUMNS } from './messages';
import { hasBlocked } from './people';

/** PostgreSQL's record of which transactions had finished at some moment. */
type Snapshot = string;

export async function takeSnapshot(db: Db): Promise<Snapshot> {
  const { snapshot } = await db
    .selectNoFrom(sql<Snapshot>`pg_current_snapshot()`.as('snapshot'))
    .executeTakeFirstOrThrow();
  return snapshot;
}

/**
 * The messages sent or deleted between two snapshots, in each conversation's order, with those of
 * `userIds` who may read them. Unlike "every id above the last one seen", this also finds a
 * transaction that began early and committed late.
 */
export async function selectMessageChanges(
  db: Db,
  { since, until, userIds }: { since: Snapshot; until: Snapshot; userIds: string[] },
) {
  const { rows } = await sql<Message & { readerIds: string[] }>`
    select ${MESSAGE_COLUMNS}, array(
      select member.user_id from conversation_members member
      where member.conversation_id = messages.conversation_id
        and member.user_id = any (${opaqueList(userIds)})
        and not ${hasBlocked(sql`member.user_id`, sql`sender_id`)}
    ) as reader_ids
    from messages
    where changed_in between pg_snapshot_xmin(${since}) and pg_snapshot_xmax(${until})
      and not pg_visible_in_snapshot(changed_in, ${since})
      and pg_visible_in_snapshot(changed_in, ${until})
    order by position`.execute(db);
  return rows;
}

/** A dump from another server can name transactions that this one has yet to reach. */
export async function settleRestoredMessages(db: Db): Promise<void> {
  await sql`
    update messages set changed_in = '1'
    where changed_in >= pg_snapshot_xmax(pg_current_snapshot())`.execute(db);
}

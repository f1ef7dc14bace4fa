import { sql } from 'kysely';
import type { Db } from '../../connection';

/** The DMs whose other member has already left, which nobody could read again. */
export async function deleteDesertedDms(transaction: Db, userId: string): Promise<void> {
  await sql`
    delete from conversations where id in (
      select conversation_id from dm_members where user_id = ${userId} and peer_id is null)`.execute(
    transaction,
  );
}

/** Only the last in each conversation is announced, which makes its readers fetch it all again. */
export async function blankMessagesOf(transaction: Db, userId: string): Promise<void> {
  await sql`
    update messages set text = '', deleted = true, client_id = null,
      changed_in = case when position = latest then pg_current_xact_id() else changed_in end
    from (select conversation_id, max(position) as latest from messages
          where sender_id = ${userId} group by conversation_id) spoken
    where sender_id = ${userId} and messages.conversation_id = spoken.conversation_id`.execute(
    transaction,
  );
  await sql`
    delete from reports using messages
    where messages.id = message_id and sender_id = ${userId}`.execute(transaction);
}

export async function lockDmsOf(transaction: Db, userId: string): Promise<void> {
  await sql`
    select from conversations
    where id in (select conversation_id from dm_members where user_id = ${userId})
    for no key update`.execute(transaction);
}

export async function lockPostsTouchedBy(transaction: Db, userId: string): Promise<void> {
  await sql`
    select from posts where id in (
      select id from posts where user_id = ${userId}
      union all select post_id from post_likes where user_id = ${userId}
      union all select post_id from comments where user_id = ${userId}
      union all select post_id from reports where reporter_id = ${userId})
    for no key update`.execute(transaction);
}

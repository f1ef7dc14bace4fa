import type { Message, NewMessage } from '@certspar/core';
import { sql } from 'kysely';
import type { Db } from '../../connection';
import { asInstant } from '../fragments';
import { hasBlocked, personOf } from './people';
import { newestFirst, type Slice } from './slice';

export const MESSAGE_COLUMNS = sql`
  messages.id, messages.conversation_id as "conversationId", messages.position, text, deleted,
  sender_id as "senderId", ${personOf(sql`sender_id`)} as sender,
  ${asInstant(sql`messages.created_at`)} as "createdAt"`;

/** Does not judge whether the viewer is a member. */
export const messagesVisibleTo = (viewerId: string) => sql`
  select ${MESSAGE_COLUMNS} from messages where not ${hasBlocked(viewerId, sql`sender_id`)}`;

export async function selectMessages(
  db: Db,
  viewerId: string,
  conversationId: string,
  slice: Slice,
): Promise<Message[]> {
  const { rows } = await sql<Message>`
    ${messagesVisibleTo(viewerId)} and conversation_id = ${conversationId}
    and ${newestFirst(sql`position`, slice)}`.execute(db);
  return rows;
}

/** A message that the viewer can read. It cannot be deleted until the transaction ends. */
export async function lockVisibleMessage(transaction: Db, viewerId: string, id: string) {
  const { rows } = await sql<Message>`
    ${messagesVisibleTo(viewerId)} and id = ${id} and exists (
      select from conversation_members member
      where member.conversation_id = messages.conversation_id and member.user_id = ${viewerId})
    for no key update`.execute(transaction);
  return rows[0];
}

/**
 * Saves the message at the next position, or returns the one already saved under the same client
 * id. The caller holds the conversation's lock, so positions are committed in order.
 */
export async function appendMessage(
  transaction: Db,
  message: NewMessage & { senderId: string; createdAt: Date },
) {
  const { conversationId, senderId, clientId = null, text, createdAt } = message;
  const { rows } = await sql<Message>`
    with earlier as (
      select * from messages
      where sender_id = ${senderId} and conversation_id = ${conversationId}
        and client_id = ${clientId}
    ), advanced as (
      update conversations set last_position = last_position + 1
      where id = ${conversationId} and not exists (select from earlier)
      returning id, last_position
    ), listed as (
      update dm_members set activity = nextval('dm_activity'),
        unread_position = case user_id when ${senderId} then unread_position else last_position end
      from advanced where conversation_id = advanced.id
    ), added as (
      insert into messages (conversation_id, position, sender_id, client_id, text, created_at)
      select id, last_position, ${senderId}, ${clientId}, ${text}, ${createdAt} from advanced
      returning *
    )
    select ${MESSAGE_COLUMNS} from (table earlier union all table added) messages`.execute(
    transaction,
  );
  return rows[0];
}

/** Keeps its place in the conversation, and erases its words and the reports about them. */
export async function blankMessage(transaction: Db, id: string): Promise<void> {
  await transaction
    .updateTable('messages')
    .set({ text: '', deleted: true, changedIn: sql`default` })
    .where('id', '=', id)
    .where('deleted', '=', false)
    .execute();
  await transaction.deleteFrom('reports').where('messageId', '=', id).execute();
}

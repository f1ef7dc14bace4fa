import { DELETED_USER_NAME, UNREAD_WINDOW, type Conversation } from '@certspar/core';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../connection';
import type { CommunityTables } from '../../tables/community';
import { messagesVisibleTo } from './messages';
import { hasBlocked, personOf } from './people';
import { newestFirst, type Slice } from './slice';

// These fragments read a row of `conversations` and the viewer's own `member` row.
const IS_CLOSED = sql<boolean>`conversations.cert_id is null and (
  member.peer_id is null
  or ${hasBlocked(sql`member.user_id`, sql`member.peer_id`)}
  or ${hasBlocked(sql`member.peer_id`, sql`member.user_id`)})`;

const UNREAD = sql<number>`(
  select count(*) from messages
  where messages.conversation_id = conversations.id
    and messages.position <= last_position
    and messages.position > greatest(last_position - ${sql.lit(UNREAD_WINDOW)}, (
      select position from read_marks
      where read_marks.user_id = member.user_id and read_marks.conversation_id = conversations.id))
    and not deleted and sender_id <> member.user_id
    and sender_id <> all (array(select blocked_id from blocks where user_id = member.user_id)))`;

const describe = (viewerId: string, members: RawBuilder<unknown>) => sql`
  select member.*, conversations.id, cert_id, peer, ${IS_CLOSED} as closed, ${UNREAD} as unread,
         case when cert_id is null then 'dm' else 'group' end as type,
         coalesce((select name from certifications where certifications.id = cert_id),
                  peer ->> 'displayName', ${sql.lit(DELETED_USER_NAME)}) as title,
         (select to_json(latest) from (
            ${messagesVisibleTo(viewerId)} and messages.conversation_id = conversations.id
            order by position desc limit 1) latest) as last_message
  from (${members}) member
  join conversations on conversations.id = member.conversation_id
  left join lateral ${personOf(sql`member.peer_id`)} as other (peer) on true`;

export async function findConversation(db: Db, viewerId: string, id: string | RawBuilder<unknown>) {
  const member = sql`
    select * from conversation_members where user_id = ${viewerId} and conversation_id = ${id}`;
  const { rows } = await describe(viewerId, member).$castTo<Conversation>().execute(db);
  return rows[0];
}

export const findGroup = (db: Db, viewerId: string, certId: string) =>
  findConversation(db, viewerId, sql`(select id from conversations where cert_id = ${certId})`);

export const findDm = (db: Db, viewerId: string, peerId: string) =>
  findConversation(
    db,
    viewerId,
    sql`(select conversation_id from dm_members where user_id = ${viewerId} and peer_id = ${peerId})`,
  );

/** The DMs that hold a message, the latest first. */
export async function selectDms(db: Db, viewerId: string, slice: Slice) {
  const members = sql`
    select * from dm_members
    where user_id = ${viewerId} and not ${hasBlocked(viewerId, sql`peer_id`)}
      and ${newestFirst(sql`activity`, slice)}`;
  const { rows } = await sql<Conversation & { activity: number }>`
    ${describe(viewerId, members)} order by activity desc`.execute(db);
  return rows;
}

/** Undefined unless the user is a member. */
export function findMembership(db: Db, userId: string, conversationId: string) {
  return db
    .selectFrom('conversationMembers as member')
    .innerJoin('conversations', 'conversations.id', 'member.conversationId')
    .select(['lastPosition', IS_CLOSED.as('closed')])
    .where('member.userId', '=', userId)
    .where('member.conversationId', '=', conversationId)
    .executeTakeFirst();
}

export function sumUnread(db: Db, userId: string) {
  const total = sql<number>`(
    select coalesce(sum(${UNREAD}), 0)::integer
    from (
      select conversation_id, user_id from dm_members
      where user_id = ${userId} and unread_position is not null
      union all
      select conversation_id, user_id from group_members where user_id = ${userId}
    ) member
    join conversations on conversations.id = member.conversation_id)`;
  return db.selectNoFrom(total.as('unread')).executeTakeFirstOrThrow();
}

export async function insertGroup(db: Db, certId: string): Promise<void> {
  await db
    .insertInto('conversations')
    .values({ certId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function insertDm(db: Db, userId: string, peerId: string): Promise<void> {
  await sql`
    with dm as (insert into conversations default values returning id)
    insert into dm_members (conversation_id, user_id, peer_id)
    values ((table dm), ${userId}, ${peerId}), ((table dm), ${peerId}, ${userId})`.execute(db);
}

/** A mark never moves back, whichever device reports last. */
export async function advanceReadMark(
  db: Db,
  { userId, conversationId, position }: CommunityTables['readMarks'],
): Promise<void> {
  await sql`
    with caught_up as (
      update dm_members set unread_position = null
      where conversation_id = ${conversationId} and user_id = ${userId}
        and unread_position <= ${position}
    )
    insert into read_marks (user_id, conversation_id, position)
    values (${userId}, ${conversationId}, ${position})
    on conflict (user_id, conversation_id) do update set position = excluded.position
    where read_marks.position < excluded.position`.execute(db);
}

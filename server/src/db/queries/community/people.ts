import type { Person } from '@certspar/core';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../connection';

type UserId = string | RawBuilder<unknown>;

/** A user's public side as JSON, or null if there is no such user. */
export const personOf = (userId: UserId) => sql<Person>`(
  select json_build_object('id', person.id, 'displayName', display_name, 'avatarUrl', avatar_url)
  from users person where person.id = ${userId})`;

export const hasBlocked = (userId: UserId, otherId: UserId) => sql<boolean>`exists (
  select from blocks where blocks.user_id = ${userId} and blocks.blocked_id = ${otherId})`;

/** Keeps the account from being deleted until the transaction ends. False if it is gone. */
export async function holdAccount(transaction: Db, userId: string): Promise<boolean> {
  const held = await sql`select from users where id = ${userId} for key share`.execute(transaction);
  return held.rows.length > 0;
}

export async function isBlockedBy(db: Db, userId: string, blockerId: string): Promise<boolean> {
  const { rows } = await sql`select where ${hasBlocked(blockerId, userId)}`.execute(db);
  return rows.length > 0;
}

export async function insertBlock(db: Db, userId: string, blockedId: string): Promise<void> {
  await db
    .insertInto('blocks')
    .values({ userId, blockedId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteBlock(db: Db, userId: string, blockedId: string): Promise<void> {
  await db
    .deleteFrom('blocks')
    .where('userId', '=', userId)
    .where('blockedId', '=', blockedId)
    .execute();
}

export function selectBlockedPeople(
  db: Db,
  userId: string,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<Person[]> {
  const people = db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blockedId')
    .select(['id', 'displayName', 'avatarUrl'])
    .where('userId', '=', userId)
    .orderBy('blockedId')
    .limit(limit);
  return (cursor ? people.where('blockedId', '>', cursor) : people).execute();
}

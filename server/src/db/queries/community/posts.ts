import type { Post } from '@certspar/core';
import { sql, type Insertable } from 'kysely';
import type { Db } from '../../connection';
import type { CommunityTables } from '../../tables/community';
import { asInstant } from '../fragments';
import { imageUrlOf } from './images';
import { hasBlocked, personOf } from './people';
import { newestFirst, type Slice } from './slice';

const isVisibleTo = (viewerId: string) => sql<boolean>`
  (not posts.hidden or posts.user_id = ${viewerId})
  and not ${hasBlocked(viewerId, sql`posts.user_id`)}`;

const postsVisibleTo = (viewerId: string) => sql`
  select posts.id, posts.position, posts.user_id, ${personOf(sql`posts.user_id`)} as author, text,
         ${imageUrlOf(sql`images.id`)} as image_url, images.aspect as image_aspect, likes, comments,
         own_like.post_id is not null as liked, hidden, false as deleted,
         ${asInstant(sql`posts.created_at`)} as created_at
  from posts
  left join images on images.post_id = posts.id
  left join post_likes own_like on own_like.post_id = posts.id and own_like.user_id = ${viewerId}
  where ${isVisibleTo(viewerId)}`;

export async function selectPosts(db: Db, viewerId: string, slice: Slice) {
  const { rows } = await sql<Post & { position: number }>`
    ${postsVisibleTo(viewerId)} and ${newestFirst(sql`posts.position`, slice)}`.execute(db);
  return rows;
}

export async function findPost(db: Db, viewerId: string, id: string): Promise<Post | undefined> {
  const { rows } = await sql<Post>`${postsVisibleTo(viewerId)} and posts.id = ${id}`.execute(db);
  return rows[0];
}

/** Whatever hangs on a post locks it first, as its deletion does, so that none can deadlock. */
export function lockVisiblePost(transaction: Db, viewerId: string, id: string) {
  return transaction
    .selectFrom('posts')
    .select('userId')
    .where('id', '=', id)
    .where(isVisibleTo(viewerId))
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** Saves the post, or finds the one that this user already saved under the same client id. */
export async function insertPost(db: Db, post: Insertable<CommunityTables['posts']>) {
  const inserted = await db
    .insertInto('posts')
    .values(post)
    .onConflict((conflict) => conflict.columns(['userId', 'clientId']).doNothing())
    .returning('id')
    .executeTakeFirst();
  if (inserted) return { id: inserted.id, isNew: true };
  const { id } = await db
    .selectFrom('posts')
    .select('id')
    .where('userId', '=', post.userId)
    .where('clientId', '=', post.clientId ?? null)
    .executeTakeFirstOrThrow();
  return { id, isNew: false };
}

export async function setPostHidden(db: Db, id: string, hidden: boolean): Promise<void> {
  await db.updateTable('posts').set({ hidden }).where('id', '=', id).execute();
}

export async function deletePost(db: Db, id: string): Promise<void> {
  await db.deleteFrom('posts').where('id', '=', id).execute();
}

export async function insertLike(db: Db, userId: string, postId: string): Promise<void> {
  await db
    .insertInto('postLikes')
    .values({ userId, postId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteLike(db: Db, userId: string, postId: string): Promise<void> {
  await db
    .deleteFrom('postLikes')
    .where('postId', '=', postId)
    .where('userId', '=', userId)
    .execute();
}

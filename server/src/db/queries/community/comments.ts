import type { PostComment } from '@certspar/core';
import { sql, type Insertable } from 'kysely';
import type { Db } from '../../connection';
import type { CommunityTables } from '../../tables/community';
import { asInstant } from '../fragments';
import { hasBlocked, personOf } from './people';
import { newestFirst, type Slice } from './slice';

const COMMENT_COLUMNS = sql`
  id, position, post_id, user_id, ${personOf(sql`comments.user_id`)} as author, text,
  ${asInstant(sql`created_at`)} as created_at`;

const commentsVisibleTo = (viewerId: string) => sql`
  select ${COMMENT_COLUMNS} from comments where not ${hasBlocked(viewerId, sql`comments.user_id`)}`;

export async function selectComments(db: Db, viewerId: string, postId: string, slice: Slice) {
  const { rows } = await sql<PostComment & { position: number }>`
    ${commentsVisibleTo(viewerId)} and post_id = ${postId}
    and ${newestFirst(sql`position`, slice)}`.execute(db);
  return rows;
}

/** Does not judge whether the viewer may see its post. */
export async function findComment(db: Db, viewerId: string, id: string) {
  const found = await sql<PostComment>`${commentsVisibleTo(viewerId)} and id = ${id}`.execute(db);
  return found.rows[0];
}

/** Saves the comment, or returns the one already saved under the same client id. */
export async function insertComment(db: Db, comment: Insertable<CommunityTables['comments']>) {
  const { postId, userId, clientId = null, text, createdAt } = comment;
  const { rows } = await sql<PostComment>`
    insert into comments (post_id, user_id, client_id, text, created_at)
    values (${postId}, ${userId}, ${clientId}, ${text}, ${createdAt})
    on conflict (user_id, post_id, client_id) do update set text = comments.text
    returning ${COMMENT_COLUMNS}`.execute(db);
  return rows[0];
}

/** Locks the comment's post first, whose count is about to change. */
export async function deleteComment(db: Db, id: string): Promise<void> {
  await sql`
    delete from comments where id = ${id} and post_id = (
      select posts.id from posts join comments on comments.post_id = posts.id
      where comments.id = ${id} for no key update of posts)`.execute(db);
}

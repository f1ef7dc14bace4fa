import type { NewComment, NewPost, Page, Post, PostComment } from '@certspar/core';
import type { DataContext } from '../../context';
import type { Db } from '../../db/connection';
import { insertComment, selectComments } from '../../db/queries/community/comments';
import { attachUpload } from '../../db/queries/community/images';
import { isBlockedBy } from '../../db/queries/community/people';
import {
  deleteLike,
  findPost,
  insertLike,
  insertPost,
  lockVisiblePost,
  selectPosts,
} from '../../db/queries/community/posts';
import { forbidden, found, notFound } from '../../errors';
import { readPage } from '../paging';
import { writeAs } from './writeAs';

export function listPosts(db: Db, viewerId: string, cursor?: number): Promise<Page<Post>> {
  return readPage(
    (limit) => selectPosts(db, viewerId, { cursor, limit }),
    (post) => post.position,
  );
}

export async function readPost(db: Db, viewerId: string, id: string): Promise<Post> {
  return found(await findPost(db, viewerId, id), 'post');
}

export function publishPost(
  { db, clock }: DataContext,
  userId: string,
  { imageId, ...post }: NewPost,
): Promise<Post> {
  return writeAs(db, userId, async (transaction) => {
    const saved = await insertPost(transaction, { ...post, userId, createdAt: clock.now() });
    if (saved.isNew && imageId) {
      const isAttached = await attachUpload(transaction, { imageId, userId, postId: saved.id });
      if (!isAttached) throw notFound('photo');
    }
    return readPost(transaction, userId, saved.id);
  });
}

export function setLiked(db: Db, userId: string, postId: string, liked: boolean): Promise<Post> {
  return writeAs(db, userId, async (transaction) => {
    found(await lockVisiblePost(transaction, userId, postId), 'post');
    await (liked ? insertLike : deleteLike)(transaction, userId, postId);
    return readPost(transaction, userId, postId);
  });
}

export async function listComments(
  db: Db,
  viewerId: string,
  postId: string,
  cursor?: number,
): Promise<Page<PostComment>> {
  await readPost(db, viewerId, postId);
  return readPage(
    (limit) => selectComments(db, viewerId, postId, { cursor, limit }),
    (comment) => comment.position,
  );
}

export function addComment(
  { db, clock }: DataContext,
  userId: string,
  postId: string,
  comment: NewComment,
): Promise<PostComment> {
  return writeAs(db, userId, async (transaction) => {
    const post = found(await lockVisiblePost(transaction, userId, postId), 'post');
    // Its author could neither see nor report such a comment, while everyone else would read it.
    if (await isBlockedBy(transaction, userId, post.userId)) {
      throw forbidden("You can't comment on this post.");
    }
    const row = { ...comment, postId, userId, createdAt: clock.now() };
    return found(await insertComment(transaction, row), 'comment');
  });
}

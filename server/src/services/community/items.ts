// An item is a post, a comment or a message: whatever can be deleted or reported.
import type { ReportTarget } from '@certspar/core';
import type { DataContext } from '../../context';
import type { Bus } from '../../db/bus';
import type { Db } from '../../db/connection';
import { deleteComment, findComment } from '../../db/queries/community/comments';
import { blankMessage, lockVisibleMessage } from '../../db/queries/community/messages';
import { deletePost, lockVisiblePost } from '../../db/queries/community/posts';
import { forbidden, found } from '../../errors';
import { MESSAGES_CHANGED, POST_GONE } from './channels';
import { writeAs } from './writeAs';

interface ItemKind {
  /** Keeps the item from going, and returns its author's id if the viewer can see it. */
  lock(transaction: Db, viewerId: string, id: string): Promise<string | undefined>;
  erase(transaction: Db, id: string): Promise<void>;
  /** Takes it off the screens that are showing it. */
  announceGone?(bus: Bus, id: string): Promise<void>;
}

export const ITEM_KINDS: Record<ReportTarget['targetType'], ItemKind> = {
  post: {
    async lock(transaction, viewerId, id) {
      return (await lockVisiblePost(transaction, viewerId, id))?.userId;
    },
    erase: deletePost,
    announceGone: (bus, id) => bus.publish(POST_GONE, { id }),
  },
  comment: {
    async lock(transaction, viewerId, id) {
      const comment = await findComment(transaction, viewerId, id);
      const post = comment && (await lockVisiblePost(transaction, viewerId, comment.postId));
      // The comment may have gone during the wait for its post.
      return post && (await findComment(transaction, viewerId, id))?.userId;
    },
    erase: deleteComment,
  },
  message: {
    async lock(transaction, viewerId, id) {
      const message = await lockVisibleMessage(transaction, viewerId, id);
      return message?.senderId && !message.deleted ? message.senderId : undefined;
    },
    erase: blankMessage,
    announceGone: (bus) => bus.publish(MESSAGES_CHANGED, null),
  },
};

export async function deleteOwnItem(
  { db, bus }: DataContext,
  userId: string,
  { targetType, targetId }: ReportTarget,
): Promise<void> {
  const kind = ITEM_KINDS[targetType];
  await writeAs(db, userId, async (transaction) => {
    const authorId = found(await kind.lock(transaction, userId, targetId), targetType);
    if (authorId !== userId) throw forbidden(`You can only delete your own ${targetType}s.`);
    await kind.erase(transaction, targetId);
  });
  await kind.announceGone?.(bus, targetId);
}

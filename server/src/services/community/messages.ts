import type { Message, NewMessage, Page } from '@certspar/core';
import type { DataContext } from '../../context';
import type { Db } from '../../db/connection';
import { findMembership } from '../../db/queries/community/conversations';
import { selectMessageChanges, takeSnapshot } from '../../db/queries/community/messageChanges';
import { appendMessage, selectMessages } from '../../db/queries/community/messages';
import { takeTurn } from '../../db/queries/locks';
import { found } from '../../errors';
import { readPage } from '../paging';
import { MESSAGES_CHANGED } from './channels';
import { conversationClosed } from './conversations';
import { writeAs } from './writeAs';

export async function listMessages(
  db: Db,
  viewerId: string,
  conversationId: string,
  cursor?: number,
): Promise<Page<Message>> {
  found(await findMembership(db, viewerId, conversationId), 'conversation');
  return readPage(
    (limit) => selectMessages(db, viewerId, conversationId, { cursor, limit }),
    (message) => message.position,
  );
}

export async function sendMessage(
  { db, bus, clock }: DataContext,
  senderId: string,
  message: NewMessage,
): Promise<Message> {
  const { conversationId } = message;
  const saved = await writeAs(db, senderId, async (transaction) => {
    const member = await findMembership(transaction, senderId, conversationId);
    if (found(member, 'conversation').closed) throw conversationClosed();
    await takeTurn(transaction, `conversation ${conversationId}`);
    return appendMessage(transaction, { ...message, senderId, createdAt: clock.now() });
  });
  await bus.publish(MESSAGES_CHANGED, null);
  return found(saved, 'message');
}

/**
 * Follows the messages sent and deleted on any instance. Each call of the returned function gives
 * the changes since the last call that succeeded, so calls must not overlap.
 */
export async function followMessages(db: Db, listeningUserIds: () => string[]) {
  let since = await takeSnapshot(db);
  return async function nextChanges() {
    const until = await takeSnapshot(db);
    const userIds = listeningUserIds();
    const isQuiet = until === since || userIds.length === 0;
    const changes = isQuiet ? [] : await selectMessageChanges(db, { since, until, userIds });
    since = until;
    return changes;
  };
}

import type { Conversation, Page, UnreadTotal } from '@certspar/core';
import type { Db } from '../../db/connection';
import {
  advanceReadMark,
  findConversation,
  findDm,
  findGroup,
  findMembership,
  insertDm,
  insertGroup,
  selectDms,
  sumUnread,
} from '../../db/queries/community/conversations';
import { holdAccount } from '../../db/queries/community/people';
import { takeTurn } from '../../db/queries/locks';
import type { Learner } from '../../db/tables/accounts';
import { found, invalidInput, notFound, Refusal } from '../../errors';
import { readPage } from '../paging';
import { writeAs } from './writeAs';

export const conversationClosed = () =>
  new Refusal(403, 'conversation_closed', "You can't message this person.");

/** A group is made when its first member looks for it. */
async function groupOf(db: Db, { id, targetCertId }: Learner): Promise<Conversation | undefined> {
  if (!targetCertId) return undefined;
  const group = await findGroup(db, id, targetCertId);
  if (group) return group;
  await insertGroup(db, targetCertId);
  return findGroup(db, id, targetCertId);
}

/** The learner's group leads the first page. */
export async function listConversations(
  db: Db,
  learner: Learner,
  cursor?: number,
): Promise<Page<Conversation>> {
  const [group, dms] = await Promise.all([
    cursor === undefined ? groupOf(db, learner) : undefined,
    readPage(
      (limit) => selectDms(db, learner.id, { cursor, limit }),
      (dm) => dm.activity,
    ),
  ]);
  return group ? { ...dms, items: [group, ...dms.items] } : dms;
}

export async function readConversation(db: Db, userId: string, id: string): Promise<Conversation> {
  return found(await findConversation(db, userId, id), 'conversation');
}

export function countUnread(db: Db, userId: string): Promise<UnreadTotal> {
  return sumUnread(db, userId);
}

/** The one DM between two people, made now if there is none. */
export async function openDm(db: Db, userId: string, peerId: string): Promise<Conversation> {
  if (peerId === userId) throw invalidInput("You can't message yourself.");
  return writeAs(db, userId, async (transaction) => {
    if (!(await holdAccount(transaction, peerId))) throw notFound('person');
    await takeTurn(transaction, `dm ${[userId, peerId].sort().join(' ')}`);
    const existing = await findDm(transaction, userId, peerId);
    if (!existing) await insertDm(transaction, userId, peerId);
    const dm = existing ?? found(await findDm(transaction, userId, peerId), 'conversation');
    if (dm.closed) throw conversationClosed();
    return dm;
  });
}

export function markRead(db: Db, userId: string, conversationId: string, upTo: number) {
  return writeAs(db, userId, async (transaction) => {
    const member = found(await findMembership(transaction, userId, conversationId), 'conversation');
    const position = Math.min(upTo, member.lastPosition);
    await advanceReadMark(transaction, { userId, conversationId, position });
  });
}

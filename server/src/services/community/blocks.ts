import type { Page, Person } from '@certspar/core';
import type { Db } from '../../db/connection';
import {
  deleteBlock,
  holdAccount,
  insertBlock,
  selectBlockedPeople,
} from '../../db/queries/community/people';
import { invalidInput, notFound } from '../../errors';
import { readPage } from '../paging';
import { writeAs } from './writeAs';

export function listBlocked(db: Db, userId: string, cursor?: string): Promise<Page<Person>> {
  return readPage(
    (limit) => selectBlockedPeople(db, userId, { cursor, limit }),
    (person) => person.id,
  );
}

export async function block(db: Db, userId: string, otherId: string): Promise<void> {
  if (otherId === userId) throw invalidInput("You can't block yourself.");
  await writeAs(db, userId, async (transaction) => {
    if (!(await holdAccount(transaction, otherId))) throw notFound('person');
    await insertBlock(transaction, userId, otherId);
  });
}

export function unblock(db: Db, userId: string, otherId: string): Promise<void> {
  return deleteBlock(db, userId, otherId);
}

import type { Page } from '@certspar/core';
import type { Db } from '../../db/connection';
import { holdAccount } from '../../db/queries/community/people';
import { notFound, unauthorized } from '../../errors';

const PAGE_SIZE = 20;

/** Asks for one row more than a page holds, to learn whether another page follows. */
export async function readPage<Row>(
  select: (limit: number) => Promise<Row[]>,
  cursorOf: (row: Row) => string | number,
): Promise<Page<Row>> {
  const rows = await select(PAGE_SIZE + 1);
  const items = rows.slice(0, PAGE_SIZE);
  const last = items.at(-1);
  return { items, nextCursor: last && rows.length > PAGE_SIZE ? String(cursorOf(last)) : null };
}

/** What the caller may not see is refused just as what does not exist. */
export function found<Item>(item: Item | undefined, thing: string): Item {
  if (item === undefined) throw notFound(thing);
  return item;
}

/** A transaction that falls wholly before the deletion of the writer's account, or is refused. */
export function writeAs<Result>(
  db: Db,
  userId: string,
  write: (transaction: Db) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    if (!(await holdAccount(transaction, userId))) throw unauthorized();
    return write(transaction);
  });
}

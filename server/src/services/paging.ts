import type { Page } from '@certspar/core';

const USUAL_SIZE = 20;

/** Asks for one row more than a page holds, to learn whether another page follows. */
export async function readPage<Row>(
  select: (limit: number) => Promise<Row[]>,
  cursorOf: (row: Row) => string | number,
  size = USUAL_SIZE,
): Promise<Page<Row>> {
  const rows = await select(size + 1);
  const items = rows.slice(0, size);
  const last = items.at(-1);
  return { items, nextCursor: last && rows.length > size ? String(cursorOf(last)) : null };
}

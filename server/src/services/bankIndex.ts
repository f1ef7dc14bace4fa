import { LRUCache } from 'lru-cache';
import { oncePer } from '../common/oncePer';
import type { DataContext } from '../context';
import type { Db } from '../db/connection';
import { findBankVersion, listBankEntries } from '../db/queries/questions/questions';

/** What a draw needs to know of a question, without its text. */
export type BankEntry = Awaited<ReturnType<typeof listBankEntries>>[number];

interface Remembered {
  version: number;
  entries: readonly BankEntry[];
}

const MOST_ENTRIES = 250_000;

const cacheOf = oncePer<Db, LRUCache<string, Remembered>>(
  () =>
    new LRUCache({ maxSize: MOST_ENTRIES, sizeCalculation: ({ entries }) => entries.length + 1 }),
);

/**
 * A certification's active questions. The same array comes back until the bank changes, so a draw
 * costs the same however large the bank is. Pass `version` if a query has just read it.
 */
export async function bankIndex(
  { db }: Pick<DataContext, 'db'>,
  certId: string,
  { version }: { version?: number } = {},
): Promise<readonly BankEntry[]> {
  const current = version ?? (await findBankVersion(db, certId));
  const remembered = cacheOf(db).get(certId);
  if (remembered?.version === current) return remembered.entries;
  const entries = await listBankEntries(db, certId);
  cacheOf(db).set(certId, { version: current, entries });
  return entries;
}

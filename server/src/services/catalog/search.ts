import {
  rankMatches,
  searchTextOf,
  searchWords,
  type CertificationPage,
  type CertificationQuery,
} from '@certspar/core';
import { LRUCache } from 'lru-cache';
import type { DataContext } from '../../context';
import type { Db } from '../../db/connection';
import {
  findBankSizes,
  findCatalogVersion,
  listSearchableCertifications,
} from '../../db/queries/catalog/certifications';

// Bank sizes only break ties and change all the time, so they may lag this far behind.
const BANK_SIZE_LAG_MS = 10_000;

const FRAGMENT_LENGTH = 3;
const MOST_FRAGMENTS = 2_000;

async function loadSearchable(db: Db) {
  const certifications = await listSearchableCertifications(db);
  return certifications.map((certification) => ({
    certification,
    searchText: searchTextOf(certification),
  }));
}

/** Remembers what `load` gave for the latest key. Callers that ask together share one load. */
function rememberLatest<Value extends object, Input>(load: (input: Input) => Promise<Value>) {
  const cache = new LRUCache<string, Value, { input: Input }>({
    max: 1,
    // A load that a newer key pushes out still has callers waiting for it.
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context }) => load(context.input),
  });
  return (key: string, input: Input) => cache.forceFetch(key, { context: { input } });
}

/** Narrows a query to the entries that hold its first few letters. It fills in as people search. */
function indexByFragment<Entry extends { searchText: string }>(entries: Entry[]) {
  const holders = new LRUCache<string, Entry[]>({
    max: MOST_FRAGMENTS,
    memoMethod: (fragment) => entries.filter(({ searchText }) => searchText.includes(fragment)),
  });
  return (query: string) => holders.memo(searchWords(query)[0]?.slice(0, FRAGMENT_LENGTH) ?? '');
}

/** Searches the active certifications in memory, after one look at the catalog's version. */
export function createCatalogSearch({ db, clock }: DataContext) {
  const catalogAt = rememberLatest(loadSearchable);
  const indexAt = rememberLatest(async (version: number) => {
    const [entries, sizes] = await Promise.all([catalogAt(`${version}`, db), findBankSizes(db)]);
    const fullestFirst = entries
      .filter(({ certification }) => certification.active)
      .map((entry) => ({ ...entry, size: sizes.get(entry.certification.id) ?? 0 }))
      .sort((a, b) => b.size - a.size);
    return indexByFragment(fullestFirst);
  });

  return async ({ q, cursor, limit }: CertificationQuery): Promise<CertificationPage> => {
    const version = await findCatalogVersion(db);
    const period = Math.floor(clock.now().getTime() / BANK_SIZE_LAG_MS);
    const candidatesFor = await indexAt(`${version} ${period}`, version);
    const matches = rankMatches(candidatesFor(q), q);
    const end = cursor + limit;
    return {
      items: matches.slice(cursor, end).map(({ certification }) => certification),
      total: matches.length,
      nextCursor: end < matches.length ? String(end) : null,
    };
  };
}

/** The operator's view: every match, inactive ones too, with the size of its bank. */
export async function listCatalog({ db }: DataContext, query: string) {
  const [entries, sizes] = await Promise.all([loadSearchable(db), findBankSizes(db)]);
  const items = rankMatches(entries, query).map(({ certification }) => ({
    ...certification,
    questionCount: sizes.get(certification.id) ?? 0,
  }));
  return { items };
}

import { readdir, readFile } from 'node:fs/promises';
import type { DataContext } from '../../context';
import { storeEntries, type StoredEntry } from '../../db/queries/catalog/catalogEntries';
import { listSearchableCertifications } from '../../db/queries/catalog/certifications';
import { CATALOG_FOLDER } from '../../paths';
import { checkDrafts, refuseProblems } from './drafts';
import { readJsonLines } from './files/jsonLines';
import { problemsOf, revise } from './revision';
import { inCatalogTurn } from './turn';

export async function readBundledCatalog(): Promise<StoredEntry[]> {
  const files = (await readdir(CATALOG_FOLDER)).filter((file) => file.endsWith('.jsonl'));
  const read = await Promise.all(
    files.map(async (file) =>
      readJsonLines(await readFile(new URL(file, CATALOG_FOLDER), 'utf8'), `${file}, line`),
    ),
  );
  const drafts = checkDrafts({
    drafts: read.flatMap((file) => file.drafts),
    problems: read.flatMap((file) => file.problems),
  });
  refuseProblems(drafts.flatMap((draft) => problemsOf(draft)));
  return drafts.map((draft) => revise(draft).entry);
}

/** Adds only certifications that the database lacks, so a restart never undoes an edit. */
export async function loadBundledCatalog({ db }: DataContext): Promise<void> {
  const entries = await readBundledCatalog();
  await inCatalogTurn(db, async (transaction) => {
    const known = new Set((await listSearchableCertifications(transaction)).map(({ id }) => id));
    const missing = entries.filter(({ id }) => !known.has(id));
    if (missing.length > 0) await storeEntries(transaction, missing);
  });
}

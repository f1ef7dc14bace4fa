import { readdir, readFile } from 'node:fs/promises';
import { catalogEntrySchema, type CatalogEntry } from '@certspar/core';
import type { DataContext } from '../../context';
import { insertNewCertifications } from '../../db/queries/certifications';
import { CATALOG_FOLDER } from '../../paths';

export async function readBundledCatalog(): Promise<CatalogEntry[]> {
  const files = (await readdir(CATALOG_FOLDER)).filter((file) => file.endsWith('.jsonl'));
  const texts = await Promise.all(
    files.map((file) => readFile(new URL(file, CATALOG_FOLDER), 'utf8')),
  );
  return texts
    .flatMap((text) => text.split('\n').filter(Boolean))
    .map((line) => catalogEntrySchema.parse(JSON.parse(line)));
}

/** Adds only certifications that the database lacks, so a restart never undoes an edit. */
export async function loadBundledCatalog({ db }: DataContext): Promise<void> {
  const entries = await readBundledCatalog();
  await db.transaction().execute((transaction) => insertNewCertifications(transaction, entries));
}

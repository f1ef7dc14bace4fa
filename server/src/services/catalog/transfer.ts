import type { CatalogFormat, CatalogReport } from '@certspar/core';
import type { DataContext } from '../../context';
import { invalidInput } from '../../errors';
import { checkDrafts } from './drafts';
import { readEntries, requireEntry, saveDrafts } from './editing';
import { readCsv, writeCsv } from './files/csv';
import { readJsonLines, writeJsonLines } from './files/jsonLines';

const FORMATS = {
  jsonl: { read: readJsonLines, write: writeJsonLines },
  csv: { read: readCsv, write: writeCsv },
};

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw invalidInput('This file is not UTF-8 text. In a spreadsheet, save it as "CSV UTF-8".');
  }
}

export async function importCatalog(
  context: DataContext,
  bytes: Uint8Array,
  { format, dryRun }: { format: CatalogFormat; dryRun: boolean },
): Promise<CatalogReport> {
  const file = FORMATS[format].read(decode(bytes));
  const drafts = checkDrafts(file);
  if (drafts.length === 0) throw invalidInput('This file holds no certifications.');
  return { ...(await saveDrafts(context, drafts, { dryRun })), skipped: file.skipped };
}

export async function exportCatalog(
  context: DataContext,
  { format, certId }: { format: CatalogFormat; certId?: string | undefined },
): Promise<string> {
  const entries = certId ? [await requireEntry(context, certId)] : await readEntries(context);
  return FORMATS[format].write(entries);
}

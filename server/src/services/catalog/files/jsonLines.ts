import type { CatalogEntry } from '@certspar/core';
import type { CatalogFile } from '../drafts';

/** A path in the operator's terms, counting from 1: `sections 2 weight`. */
const spell = (path: PropertyKey[]) =>
  path.map((step) => (typeof step === 'number' ? step + 1 : String(step))).join(' ');

export function readJsonLines(text: string, label = 'Line'): CatalogFile {
  const file: CatalogFile = { drafts: [], problems: [], skipped: [] };
  for (const [index, line] of text.split(/\r\n|\r|\n/).entries()) {
    if (line.trim() === '') continue;
    const place = `${label} ${index + 1}`;
    try {
      file.drafts.push({
        content: JSON.parse(line.trim()),
        placeOf: (path) => (path.length > 0 ? `${place}, ${spell(path)}` : place),
      });
    } catch (error) {
      const { message } = error as SyntaxError;
      file.problems.push(`${place}: Each line must be one whole JSON object. ${message}.`);
    }
  }
  return file;
}

export function writeJsonLines(entries: CatalogEntry[]): string {
  return entries.map((entry) => `${JSON.stringify(entry)}\n`).join('');
}

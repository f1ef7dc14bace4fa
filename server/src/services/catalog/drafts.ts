import { catalogChangeSchema, type CatalogChange } from '@certspar/core';
import { invalidInput } from '../../errors';

/** What a file or request says about one certification, not yet checked. */
export interface Draft {
  content: unknown;
  /** Where the operator wrote this part of it, such as `Row 4, weight`. */
  placeOf(path: PropertyKey[]): string;
}

export type CheckedDraft = Draft & { content: CatalogChange };

export interface CatalogFile {
  drafts: Draft[];
  /** What kept parts of the file from becoming drafts. */
  problems: string[];
  /** What was left unread on purpose. */
  skipped: string[];
}

const MOST_PROBLEMS_SHOWN = 20;

/** Refuses the whole change if there is any problem, and lists them to be mended in one go. */
export function refuseProblems(problems: string[]): void {
  if (problems.length === 0) return;
  const lines = problems.slice(0, MOST_PROBLEMS_SHOWN);
  if (problems.length > lines.length) lines.push(`And ${problems.length - lines.length} more.`);
  throw invalidInput([...lines, 'Nothing was changed.'].join('\n'));
}

export function checkDrafts(file: Omit<CatalogFile, 'skipped'>): CheckedDraft[] {
  const problems = [...file.problems];
  const checked = new Map<string, CheckedDraft>();
  for (const { content, placeOf } of file.drafts) {
    const { data, error } = catalogChangeSchema.safeParse(content);
    for (const { path, message } of error?.issues ?? []) {
      problems.push(`${placeOf(path)}: ${message}`);
    }
    if (!data) continue;
    const earlier = checked.get(data.id);
    if (earlier) problems.push(`${placeOf(['id'])}: ${earlier.placeOf([])} has this id too.`);
    else checked.set(data.id, { content: data, placeOf });
  }
  refuseProblems(problems);
  return [...checked.values()];
}

import type { CatalogChange, CatalogEntry, CatalogReport } from '@certspar/core';
import type { DataContext } from '../../context';
import type { Db } from '../../db/connection';
import { findStoredEntries, storeEntries } from '../../db/queries/catalog/catalogEntries';
import { lockSectionQuestions, markActive, markRemoved } from '../../db/queries/votes/removals';
import type { SectionRow } from '../../db/tables/catalog';
import { found, Refusal } from '../../errors';
import { replenishBanks } from '../banks/demand';
import { checkDrafts, refuseProblems, type CheckedDraft } from './drafts';
import { problemsOf, revise } from './revision';
import { inCatalogTurn } from './turn';

/** A dropped section's questions are set aside, and only those come back with it. */
async function questionsFollowing(transaction: Db, sections: SectionRow[]) {
  const back = new Set(sections.filter(({ active }) => active).map(({ id }) => id));
  const questions = await lockSectionQuestions(transaction, sections);
  return {
    leaving: questions
      .filter(({ sectionId, status }) => !back.has(sectionId) && status === 'active')
      .map(({ id }) => id),
    returning: questions
      .filter(({ sectionId, cause }) => back.has(sectionId) && cause === 'syllabus')
      .map(({ id }) => id),
  };
}

async function planRevisions(transaction: Db, drafts: CheckedDraft[], mustBeNew: boolean) {
  const ids = drafts.map(({ content }) => content.id);
  const entries = await findStoredEntries(transaction, ids);
  if (mustBeNew && entries.length > 0) {
    throw new Refusal(409, 'already_exists', 'That id is taken. Edit it, or choose another.');
  }
  const stored = new Map(entries.map((entry) => [entry.id, entry]));
  refuseProblems(drafts.flatMap((draft) => problemsOf(draft, stored.get(draft.content.id))));
  return drafts
    .map((draft) => revise(draft, stored.get(draft.content.id)))
    .filter(({ changes }) => changes.length > 0);
}

/** Adds and changes certifications, all or none. */
export async function saveDrafts(
  context: DataContext,
  drafts: CheckedDraft[],
  { dryRun = false, mustBeNew = false } = {},
): Promise<CatalogReport> {
  const { revisions, leaving, returning } = await inCatalogTurn(context.db, async (transaction) => {
    const planned = await planRevisions(transaction, drafts, mustBeNew);
    const entries = planned.map(({ entry }) => entry);
    // This waits for questions that are being published, so that the next step finds them too.
    if (!dryRun) await storeEntries(transaction, entries);
    const sections = planned.flatMap(({ droppedOrBack }) => droppedOrBack);
    const questions = await questionsFollowing(transaction, sections);
    if (!dryRun) {
      await markRemoved(transaction, questions.leaving, 'syllabus', context.clock.now());
      await markActive(transaction, questions.returning);
    }
    return { revisions: planned, ...questions };
  });

  const changed = revisions.filter(({ isNew }) => !isNew);
  const toRefill = changed.flatMap(({ changesSyllabus, entry }) =>
    changesSyllabus ? entry.id : [],
  );
  if (!dryRun) await replenishBanks(context, toRefill);
  return {
    added: revisions.filter(({ isNew }) => isNew).map(({ entry }) => entry.id),
    changed: changed.map(({ entry, changes }) => ({ id: entry.id, changes })),
    unchanged: drafts.length - revisions.length,
    questionsSetAside: leaving.length,
    questionsBroughtBack: returning.length,
    skipped: [],
  };
}

/** Fields as a request or a command line gave them. */
type Given = { id: string } & { [Field in keyof CatalogChange]?: unknown };

const checkGiven = (content: Given) =>
  checkDrafts({ drafts: [{ content, placeOf: (path) => path.join('.') }], problems: [] });

export async function addCertification(context: DataContext, given: Given) {
  return saveDrafts(context, checkGiven(given), { mustBeNew: true });
}

export async function editCertification(context: DataContext, given: Given) {
  await requireEntry(context, given.id);
  return saveDrafts(context, checkGiven(given));
}

/** The entries with these ids, or else all, each with its current syllabus. */
export async function readEntries({ db }: DataContext, ids?: string[]): Promise<CatalogEntry[]> {
  const entries = await findStoredEntries(db, ids);
  return entries.map((entry) => ({
    ...entry,
    sections: entry.sections
      .filter(({ active }) => active)
      .map(({ name, weight, topics }) => ({ name, weight, topics })),
  }));
}

export async function requireEntry(context: DataContext, id: string): Promise<CatalogEntry> {
  const [entry] = await readEntries(context, [id]);
  return found(entry, 'certification');
}

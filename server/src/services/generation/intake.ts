import {
  createChoiceShuffler,
  DuplicateIndex,
  findTermFlaw,
  isExplained,
  keyGroupOf,
  screenItem,
  slotName,
  type GlossaryEntry,
  type Item,
  type Random,
  type Slot,
} from '@certspar/core';
import { PROMPT_VERSION } from '../../ai/prompts';
import type { TaskResult } from '../../ai/tasks/askForList';
import { TERMS_PER_CALL } from '../../ai/tasks/defineTerms';
import type { Written } from '../../ai/tasks/writeQuestions';
import type { Db } from '../../db/connection';
import { listPossibleRepeats } from '../../db/queries/questions/banks';
import {
  insertDrafts,
  insertRejections,
  type NewDraft,
  type NewRejection,
} from '../../db/queries/generation/drafts';
import { insertNewTerms } from '../../db/queries/questions/glossary';
import type { Fill } from '../../db/tables/generation';
import { noteMisses } from './patience';
import { rejectionOf } from './rejections';

interface WrittenBatch extends TaskResult<Written> {
  /** What was asked for. */
  slots: Slot[];
  syllabusVersion: string | null;
}

/** The part of a bank that these items could repeat. */
export async function indexAround(db: Db, certId: string, items: Item[]): Promise<DuplicateIndex> {
  return new DuplicateIndex(await listPossibleRepeats(db, certId, items.map(keyGroupOf)));
}

/** Makes drafts of the new questions that pass the item rules and repeat nothing. */
export async function storeWritten(db: Db, fill: Fill, batch: WrittenBatch, random: Random) {
  const { entries, slots, model, syllabusVersion } = batch;
  const origin = { certId: fill.certId, model, promptVersion: PROMPT_VERSION, syllabusVersion };
  const items = entries.flatMap(({ item }) => item ?? []);
  const bank = await indexAround(db, fill.certId, items);
  const shuffle = createChoiceShuffler(random);
  const drafts: NewDraft[] = [];
  const rejections: NewRejection[] = [];

  for (const { stem, item, ...slot } of entries) {
    if (!item || !isExplained(item)) {
      rejections.push(rejectionOf(fill, stem, item ? 'unexplained' : 'malformed', origin));
      continue;
    }
    const { verdict, reason } = screenItem(item, bank);
    if (verdict === 'keep' || verdict === 'rewrite') {
      const awaits = verdict === 'keep' ? 'solve' : 'rewrite';
      drafts.push({ ...origin, ...slot, item: shuffle(item), keyGroup: keyGroupOf(item), awaits });
    } else {
      rejections.push(rejectionOf(fill, stem, reason, origin));
    }
  }

  await insertDrafts(db, drafts);
  await insertRejections(db, rejections);
  const drafted = new Set(drafts.map(slotName));
  const unfilled = slots.filter((slot) => !drafted.has(slotName(slot)));
  noteMisses(fill, unfilled);
}

export async function storeTerms(db: Db, fill: Fill, reply: TaskResult<GlossaryEntry>) {
  const checked = reply.entries.map((entry) => ({ ...entry, flaw: findTermFlaw(entry) }));
  const sound = checked.filter(({ flaw }) => !flaw);
  const added = new Set(await insertNewTerms(db, fill.certId, sound));
  fill.misses += Math.max(0, TERMS_PER_CALL - added.size);
  if (added.size > 0) fill.setbacks = 0;
  // Each added term is crossed off once, so a second entry for it counts as a duplicate.
  const rejections = checked
    .filter(({ term, flaw }) => flaw ?? !added.delete(term))
    .map(({ term, flaw }) => rejectionOf(fill, term, flaw ?? 'duplicate', reply));
  await insertRejections(db, rejections);
}

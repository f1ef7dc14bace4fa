import { admitWithinQuota, EMPTY_BANK, guessPointsOf } from '@certspar/core';
import type { Db } from '../../db/connection';
import { findBank, insertQuestions } from '../../db/queries/questions/banks';
import { deleteDrafts, listHeldDrafts } from '../../db/queries/generation/drafts';
import type { Fill } from '../../db/tables/generation';
import { isShort } from './battleFit';
import { notePublished } from './patience';

/** Once practice has this many questions, every third new short one is kept for battles. */
const PRACTICE_FIRST = 50;
const BATTLES_KEEP_ONE_IN = 3;

/** Publishes every solved draft that the bank's length quota has room for. */
export async function publishHeldDrafts(db: Db, fill: Fill, language: string): Promise<void> {
  const bank = await findBank(db, fill.certId);
  const drafts = admitWithinQuota(bank ?? EMPTY_BANK, await listHeldDrafts(db, fill.certId));
  let practiceCount = bank?.practiceCount ?? 0;

  const questions = drafts.map(({ id, item, awaits, tries, callId, ...origin }) => {
    const short = isShort(item, language);
    const couldBeKept = short && practiceCount >= PRACTICE_FIRST;
    if (couldBeKept) fill.shortRun = (fill.shortRun + 1) % BATTLES_KEEP_ONE_IN;
    const battleOnly = couldBeKept && fill.shortRun === 0;
    if (!battleOnly) practiceCount++;
    return { ...origin, ...item, ...guessPointsOf(item), short, battleOnly };
  });

  await insertQuestions(db, questions);
  await deleteDrafts(db, drafts);
  notePublished(fill, drafts);
}

import {
  createChoiceShuffler,
  findDisagreement,
  findFlaw,
  isExplained,
  type Item,
  type Random,
  type RejectionReason,
} from '@certspar/core';
import type { Db } from '../../db/connection';
import { deleteDrafts, insertRejections, updateDrafts } from '../../db/queries/generation/drafts';
import type { Draft, Fill } from '../../db/tables/generation';
import { noteMisses } from './patience';
import { rejectionOf } from './rejections';

const MOST_TRIES = 3;

/** A draft as a check left it. One with a reason is rejected. */
type Checked = Draft & { reason?: RejectionReason };

/** The model said nothing usable about this draft, so it waits for another call, but not for ever. */
function passedOver(draft: Draft): Checked {
  const tries = draft.tries + 1;
  const lastResort = draft.awaits === 'rewrite' ? 'long_key' : 'no_verdict';
  return { ...draft, tries, reason: tries >= MOST_TRIES ? lastResort : undefined };
}

async function storeChecked(db: Db, fill: Fill, drafts: Checked[]): Promise<void> {
  const kept = drafts.filter(({ reason }) => !reason);
  const rejected = drafts.filter(({ reason }) => reason);
  const rejections = drafts.flatMap((draft) =>
    draft.reason ? rejectionOf(fill, draft.item.stem, draft.reason, draft) : [],
  );
  await updateDrafts(db, kept);
  await deleteDrafts(db, rejected);
  await insertRejections(db, rejections);
  // A draft that the quota holds back is a miss until it is published.
  noteMisses(fill, [...rejected, ...kept.filter(({ awaits }) => awaits === 'room')]);
}

/** A rewritten item meets every rule again, and gets no second rewrite. */
export function storeRewrites(
  db: Db,
  fill: Fill,
  drafts: Draft[],
  rewritten: (Item | undefined)[],
  random: Random,
): Promise<void> {
  const shuffle = createChoiceShuffler(random);
  const checked = drafts.map((draft, at): Checked => {
    const item = rewritten[at];
    if (!item) return passedOver(draft);
    const reason = isExplained(item) ? findFlaw(item) : 'unexplained';
    return { ...draft, item: shuffle(item), awaits: 'solve', tries: 0, reason };
  });
  return storeChecked(db, fill, checked);
}

export function storeVerdicts(
  db: Db,
  fill: Fill,
  drafts: Draft[],
  solved: (boolean[] | undefined)[],
): Promise<void> {
  const checked = drafts.map((draft, at): Checked => {
    const verdicts = solved[at];
    if (!verdicts) return passedOver(draft);
    return { ...draft, awaits: 'room', reason: findDisagreement(draft.item, verdicts) };
  });
  return storeChecked(db, fill, checked);
}

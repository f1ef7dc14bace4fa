import { shuffled, type Random } from '../common/random';
import { BATTLE } from './rules';

interface Candidate {
  short: boolean;
  battleOnly: boolean;
  /** Characters in its stem and choices. */
  length: number;
}

/** The questions that battles may use: the short ones, or the shortest where those are too few. */
export function battlePool<Entry extends Candidate>(bank: readonly Entry[]): Entry[] {
  const short = bank.filter((entry) => entry.short);
  if (short.length >= BATTLE.questions) return short;
  const others = bank.filter((entry) => !entry.short).sort((a, b) => a.length - b.length);
  return [...short, ...others].slice(0, BATTLE.questions);
}

const SHORTLIST = 4 * BATTLE.questions;

/** Deals a list in random order, at a cost that grows only with how much of it is taken. */
function* dealt<Item>(items: readonly Item[], random: Random): Generator<Item> {
  const moved = new Map<number, number>();
  for (let top = 0; top < items.length; top++) {
    const pick = top + Math.floor(random() * (items.length - top));
    yield items[moved.get(pick) ?? pick] as Item;
    moved.set(pick, moved.get(top) ?? top);
  }
}

/**
 * A battle's questions. Those that neither player has seen come first, and among them the ones
 * kept for battles, whose keys have never been on a device.
 */
export function drawForBattle<Entry extends Candidate>(
  pool: readonly Entry[],
  isSeen: (entry: Entry) => boolean,
  random: Random,
): Entry[] {
  const [kept, unseen, seen]: [Entry[], Entry[], Entry[]] = [[], [], []];
  for (const entry of dealt(pool, random)) {
    (isSeen(entry) ? seen : entry.battleOnly ? kept : unseen).push(entry);
    if (kept.length + unseen.length === SHORTLIST) break;
  }
  return shuffled([...kept, ...unseen, ...seen].slice(0, BATTLE.questions), random);
}

import type { Pair } from './rules';
import type { BattleKind } from './schemas';

export interface Contender {
  userId: string;
  rating: number;
  joinedAt: number;
  /** Whom a friendly contender wants to play. Null for one who waits on their own challenge. */
  rivalId: string | null;
  blockedIds: readonly string[];
}

const FIRST_REACH = 100;
const REACH_PER_SECOND = 50;
// Queues are looked at once a second, so this has everyone paired within 10 s.
const ANYONE_AFTER_MS = 8_000;

function ratingReach(waitedMs: number): number {
  if (waitedMs >= ANYONE_AFTER_MS) return Infinity;
  return FIRST_REACH + (REACH_PER_SECOND * Math.max(0, waitedMs)) / 1_000;
}

/** How poor a match two contenders are, or Infinity if they may not meet now. */
function distance(kind: BattleKind, earlier: Contender, later: Contender, now: number): number {
  const isBarred =
    earlier.userId === later.userId ||
    earlier.blockedIds.includes(later.userId) ||
    later.blockedIds.includes(earlier.userId);
  if (isBarred) return Infinity;
  if (kind === 'quick') return 0;
  if (kind === 'friendly') {
    const wants = (one: Contender, other: Contender) =>
      one.rivalId === other.userId && (other.rivalId ?? one.userId) === one.userId;
    return wants(earlier, later) || wants(later, earlier) ? 0 : Infinity;
  }
  const gap = Math.abs(earlier.rating - later.rating);
  return gap <= ratingReach(now - earlier.joinedAt) ? gap : Infinity;
}

/** Pairs one queue. Whoever has waited longest gets their best match first. */
export function pairContenders<One extends Contender>(
  kind: BattleKind,
  contenders: readonly One[],
  now: number,
): Pair<One>[] {
  const unpaired = new Set([...contenders].sort((a, b) => a.joinedAt - b.joinedAt));
  const pairs: Pair<One>[] = [];
  for (const one of unpaired) {
    unpaired.delete(one);
    let best: { other?: One; gap: number } = { gap: Infinity };
    for (const other of unpaired) {
      const gap = distance(kind, one, other, now);
      if (gap < best.gap) best = { other, gap };
    }
    if (!best.other) continue;
    unpaired.delete(best.other);
    pairs.push([one, best.other]);
  }
  return pairs;
}

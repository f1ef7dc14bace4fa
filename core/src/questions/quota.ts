import { countCharacters } from '../common/text';
import { keyOf, type KeyedChoices } from './item';

/** A guesser's points for one sure hit. Twelve splits evenly over a tie of two, three or four. */
const HIT = 12;
const MOST_PERCENT = 30;
const SMALLEST_BANK = 10;

/** What always picking the longest choice would score, and always picking the shortest. */
interface GuessPoints {
  longestPoints: number;
  shortestPoints: number;
}

export interface BankTally extends GuessPoints {
  activeCount: number;
}

export const EMPTY_BANK: BankTally = { activeCount: 0, longestPoints: 0, shortestPoints: 0 };

export function guessPointsOf(item: KeyedChoices): GuessPoints {
  const lengths = item.choices.map(countCharacters);
  const keyLength = countCharacters(keyOf(item));
  const points = HIT / lengths.filter((length) => length === keyLength).length;
  return {
    longestPoints: keyLength === Math.max(...lengths) ? points : 0,
    shortestPoints: keyLength === Math.min(...lengths) ? points : 0,
  };
}

const isWithinQuota = (points: number, count: number) => points * 100 <= MOST_PERCENT * HIT * count;

function hasRoom(bankPoints: number, count: number, points: number): boolean {
  // Removals can leave a bank over its quota, and then it needs the items that bring it back.
  const dilutes = count < SMALLEST_BANK ? points === 0 : isWithinQuota(points, 1);
  return dilutes || isWithinQuota(bankPoints + points, Math.max(count + 1, SMALLEST_BANK));
}

/**
 * The candidates that can join a bank while length gives away at most 30% of its keys. One that
 * does not fit at first is tried again once others have made room.
 */
export function admitWithinQuota<Candidate extends { item: KeyedChoices }>(
  bank: BankTally,
  candidates: readonly Candidate[],
): Candidate[] {
  let { activeCount, longestPoints, shortestPoints } = bank;
  const waiting = new Map(candidates.map((one) => [one, guessPointsOf(one.item)]));
  const admitted: Candidate[] = [];
  let countBefore;
  do {
    countBefore = activeCount;
    for (const [candidate, points] of waiting) {
      if (!hasRoom(longestPoints, activeCount, points.longestPoints)) continue;
      if (!hasRoom(shortestPoints, activeCount, points.shortestPoints)) continue;
      activeCount++;
      longestPoints += points.longestPoints;
      shortestPoints += points.shortestPoints;
      admitted.push(candidate);
      waiting.delete(candidate);
    }
  } while (activeCount > countBefore);
  return admitted;
}

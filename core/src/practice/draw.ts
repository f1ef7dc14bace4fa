import { sectionShares } from '../catalog/weights';
import { sumOf } from '../common/numbers';
import { shuffled, type Random } from '../common/random';

interface Draw<Item> {
  sections: readonly { weight: number | null; questions: readonly Item[] }[];
  count: number;
  random: Random;
  /** Drawn only once its section has no unseen question left. */
  isSeen?(question: Item): boolean;
  /** Drawn only once the whole bank has no other left. */
  isLastResort?(question: Item): boolean;
}

/** A section's share of the draw, and its questions in piles that are used up in order. */
interface Source<Item> {
  share: number;
  piles: Item[][];
}

function takeOne<Item>({ piles }: Source<Item>, random: Random): Item[] {
  const pile = piles.find(({ length }) => length > 0);
  return pile?.splice(Math.floor(random() * pile.length), 1) ?? [];
}

/**
 * Lays the shares end to end and picks at even steps from a random start, so that each section gets
 * its share rounded up or down, and exactly its share on average. What a small section cannot give
 * is spread over the rest in the same way.
 */
function spread<Item>(sources: Source<Item>[], count: number, random: Random): Item[] {
  const stocked = sources.filter(({ piles }) => piles.some(({ length }) => length > 0));
  if (count === 0 || stocked.length === 0) return [];
  const step = sumOf(stocked, ({ share }) => share) / count;
  const taken: Item[] = [];
  let next = random() * step;
  for (const source of stocked) {
    for (; next < source.share && taken.length < count; next += step) {
      taken.push(...takeOne(source, random));
    }
    next -= source.share;
  }
  return [...taken, ...spread(stocked, count - taken.length, random)];
}

/** Up to `count` different questions in random order, spread over sections by syllabus weight. */
export function drawQuestions<Item>(draw: Draw<Item>): Item[] {
  const { sections, count, random, isSeen, isLastResort } = draw;
  const wanted: Source<Item>[] = [];
  const spare: Source<Item>[] = [];
  sectionShares(sections).forEach((share, index) => {
    const [unseen, seen, lastResort]: [Item[], Item[], Item[]] = [[], [], []];
    for (const question of sections[index]?.questions ?? []) {
      (isLastResort?.(question) ? lastResort : isSeen?.(question) ? seen : unseen).push(question);
    }
    wanted.push({ share, piles: [unseen, seen] });
    spare.push({ share, piles: [lastResort] });
  });
  const drawn = spread(wanted, count, random);
  return shuffled([...drawn, ...spread(spare, count - drawn.length, random)], random);
}

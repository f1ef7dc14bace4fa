import { foldForSearch } from '../common/text';
import type { SectionChange } from './entries';

interface KnownSection {
  name: string;
  topics: string[];
  /** False once it has been dropped from the syllabus. */
  active: boolean;
}

export const isSameName = (a: string, b: string) => foldForSearch(a) === foldForSearch(b);

/** The share of the longer list's topics that both lists hold. */
function topicOverlap(a: readonly string[], b: readonly string[]): number {
  const [ours, theirs] = [new Set(a.map(foldForSearch)), new Set(b.map(foldForSearch))];
  return [...ours].filter((topic) => theirs.has(topic)).length / Math.max(ours.size, theirs.size);
}

/** How sure it is that `next` continues `known`; 0 when nothing says so. */
function kinship(next: SectionChange, known: KnownSection): number {
  const current = known.active ? 1 : 0;
  if (next.formerName && isSameName(next.formerName, known.name)) return 4 + current;
  if (isSameName(next.name, known.name)) return 2 + current;
  const overlap = topicOverlap(next.topics ?? [], known.topics);
  return overlap > 0.5 ? overlap : 0;
}

/**
 * For each section of a new syllabus, the known one that it continues, if any: the one that it
 * names as its former self, else the one of its name, else one with most of the same topics.
 */
export function matchSections<Known extends KnownSection>(
  syllabus: readonly SectionChange[],
  knownSections: readonly Known[],
): (Known | undefined)[] {
  const pairs = syllabus
    .flatMap((next, index) =>
      knownSections.map((known) => ({ index, known, score: kinship(next, known) })),
    )
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score);
  const matches: (Known | undefined)[] = syllabus.map(() => undefined);
  for (const { index, known } of pairs) {
    if (!matches.includes(known)) matches[index] ??= known;
  }
  return matches;
}

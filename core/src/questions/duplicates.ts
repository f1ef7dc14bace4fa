import { keyOf, type Item, type KeyedChoices } from './item';

type Comparable = Pick<Item, 'stem'> & KeyedChoices;

const LEAST_SIMILARITY = 0.5;
const KEY_GROUP_LENGTH = 100;

const withoutCaseOrSpacing = (text: string) => text.toLowerCase().replace(/\s/g, '');

/** Items can repeat each other only within one such group, so a check never reads a whole bank. */
export function keyGroupOf(item: KeyedChoices): string {
  return [...withoutCaseOrSpacing(keyOf(item))].slice(0, KEY_GROUP_LENGTH).join('');
}

function trigramsOf(stem: string): Set<string> {
  const characters = [...` ${stem.toLowerCase()} `];
  return new Set(characters.slice(2).map((_, at) => characters.slice(at, at + 3).join('')));
}

function fingerprintOf(item: Comparable) {
  const key = keyOf(item);
  return { key, trigrams: trigramsOf(item.stem), letters: withoutCaseOrSpacing(item.stem + key) };
}
type Fingerprint = ReturnType<typeof fingerprintOf>;

function jaccardIndex(a: Set<string>, b: Set<string>): number {
  let shared = 0;
  for (const trigram of a) if (b.has(trigram)) shared++;
  return shared / (a.size + b.size - shared);
}

const isRepeat = (a: Fingerprint, b: Fingerprint) =>
  a.letters === b.letters ||
  (a.key === b.key && jaccardIndex(a.trigrams, b.trigrams) >= LEAST_SIMILARITY);

/**
 * Finds items that ask the same thing: equal keys under similar stems, or a copy that differs only
 * in case and spacing. Siblings, whose stems are alike and whose keys differ, are not repeats.
 */
export class DuplicateIndex {
  private readonly groups = new Map<string, Fingerprint[]>();

  constructor(known: readonly Comparable[] = []) {
    for (const item of known) this.groupOf(item).push(fingerprintOf(item));
  }

  /** Adds a tidied item and returns true, unless it repeats one that is there. */
  admit(item: Comparable): boolean {
    const group = this.groupOf(item);
    const fingerprint = fingerprintOf(item);
    if (group.some((other) => isRepeat(fingerprint, other))) return false;
    group.push(fingerprint);
    return true;
  }

  private groupOf(item: Comparable): Fingerprint[] {
    const name = keyGroupOf(item);
    const group = this.groups.get(name) ?? [];
    this.groups.set(name, group);
    return group;
  }
}

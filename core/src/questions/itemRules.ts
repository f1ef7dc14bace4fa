import { countCharacters, isStorableText } from '../common/text';
import type { RejectionReason } from './generationSchemas';
import { keyOf, type Item } from './item';
import { CHOICE_COUNT, choiceIndexSchema } from './schemas';
import { ALL_OR_NONE, FIGURE, LETTER_LABEL, LETTERS, POSITION } from './wordingPatterns';

const MOST_CHARACTERS = 5_000;
const LONG_KEY = { times: 1.5, characters: 15 };

const matches = (texts: string[], patterns: RegExp[]) =>
  texts.some((text) => patterns.some((pattern) => pattern.test(text)));

const notesOf = ({ explanation, whyWrong }: Item) => [
  explanation,
  ...whyWrong.filter((reason) => reason !== null),
];

const textsOf = (item: Item) => [item.stem, ...item.choices, ...notesOf(item)];

function hasLetteredChoices({ choices }: Item): boolean {
  const labels = choices.flatMap((choice) => LETTER_LABEL.exec(choice)?.[1] ?? []);
  return new Set(labels).size === CHOICE_COUNT;
}

function hasLongKey(item: Item): boolean {
  const key = countCharacters(keyOf(item));
  const distractors = item.choices.filter((_, at) => at !== item.correctIndex);
  const longest = Math.max(...distractors.map(countCharacters));
  return key >= longest * LONG_KEY.times && key >= longest + LONG_KEY.characters;
}

// The one flaw that a rewrite can mend comes last, so it is named only when it stands alone.
const RULES: [RejectionReason, (item: Item) => boolean][] = [
  ['choice_count', ({ choices }) => choices.length !== CHOICE_COUNT],
  ['no_key', ({ correctIndex }) => !choiceIndexSchema.safeParse(correctIndex).success],
  ['empty_text', ({ stem, choices }) => [stem, ...choices].includes('')],
  ['malformed', (item) => !textsOf(item).every(isStorableText)],
  ['too_long', (item) => textsOf(item).some((text) => countCharacters(text) > MOST_CHARACTERS)],
  ['equal_choices', ({ choices }) => new Set(choices).size < CHOICE_COUNT],
  ['all_or_none', ({ choices }) => matches(choices, ALL_OR_NONE)],
  ['refers_to_position', (item) => matches(item.choices, LETTERS) || hasLetteredChoices(item)],
  ['refers_to_position', (item) => matches([...item.choices, ...notesOf(item)], POSITION)],
  ['needs_figure', ({ stem }) => matches([stem], FIGURE)],
  ['long_key', hasLongKey],
];

/** The first rule that a tidied item breaks. `long_key` earns a rewrite; the rest discard it. */
export function findFlaw(item: Item): RejectionReason | undefined {
  return RULES.find(([, isBroken]) => isBroken(item))?.[0];
}

/** Whether it says why the key is right and why each other choice is wrong. */
export const isExplained = (item: Item) => !notesOf(item).includes('');

/** Judges a blind solver's verdict on each choice: the key alone must be found correct. */
export function findDisagreement(item: Item, verdicts: boolean[]): RejectionReason | undefined {
  if (!verdicts[item.correctIndex]) return 'key_disputed';
  return verdicts.filter(Boolean).length > 1 ? 'several_correct' : undefined;
}

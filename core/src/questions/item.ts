import { shuffled, type Random } from '../common/random';
import { asOneLine } from '../common/text';
import { CHOICE_COUNT, type Question } from './schemas';

/** A question's own text, before it belongs to a bank. "Key" means its correct choice. */
export type Item = Pick<Question, 'stem' | 'choices' | 'correctIndex' | 'explanation' | 'whyWrong'>;

export type KeyedChoices = Pick<Item, 'choices' | 'correctIndex'>;

export const keyOf = ({ choices, correctIndex }: KeyedChoices) => choices[correctIndex] ?? '';

/** Case and punctuation are left alone: `-r` and `-R` are different answers. */
export function tidyItem(item: Item): Item {
  return {
    stem: asOneLine(item.stem),
    choices: item.choices.map(asOneLine),
    correctIndex: item.correctIndex,
    explanation: asOneLine(item.explanation),
    whyWrong: item.whyWrong.map((reason) => reason && asOneLine(reason)),
  };
}

const POSITIONS = Array.from({ length: CHOICE_COUNT }, (_, position) => position);

/**
 * Makes a function that shuffles an item's choices. Every order is equally likely, and the keys'
 * places are dealt like cards, so that even a small bank has no favourite position.
 */
export function createChoiceShuffler(random: Random): (item: Item) => Item {
  let places: number[] = [];
  return (item) => {
    const [place = 0, ...rest] = places.length > 0 ? places : shuffled(POSITIONS, random);
    places = rest;
    const all = item.choices.map((text, at) => ({ text, whyWrong: item.whyWrong[at] ?? null }));
    const key = all.splice(item.correctIndex, 1);
    const order = shuffled(all, random);
    order.splice(place, 0, ...key);
    return {
      ...item,
      choices: order.map(({ text }) => text),
      whyWrong: order.map(({ whyWrong }) => whyWrong),
      correctIndex: place,
    };
  };
}

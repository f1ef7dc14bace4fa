import { countCharacters, type Item } from '@certspar/core';

const MOST_WORDS = 40;
const MOST_CHARACTERS = 120;
const WRITTEN_WITHOUT_SPACES = /^(ja|zh)\b/;

// The phone's engine has no Segmenter, which is why this rule is not in core.
const words = new Intl.Segmenter('en', { granularity: 'word' });

/** Whether an item can be read in a battle's fifteen seconds. */
export function isShort({ stem, choices }: Pick<Item, 'stem' | 'choices'>, language: string) {
  const texts = [stem, ...choices];
  if (WRITTEN_WITHOUT_SPACES.test(language)) {
    return countCharacters(texts.join('')) <= MOST_CHARACTERS;
  }
  const segments = [...words.segment(texts.join(' '))];
  return segments.filter(({ isWordLike }) => isWordLike).length <= MOST_WORDS;
}

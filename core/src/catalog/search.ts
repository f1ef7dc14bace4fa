import { foldForSearch, searchWords } from '../common/text';
import type { CatalogEntry } from './entries';

type Named = Pick<CatalogEntry, 'id' | 'name' | 'code' | 'aliases' | 'issuer'>;

/** A certification's folded names, each between line breaks. */
export function searchTextOf({ id, name, code, aliases, issuer }: Named): string {
  const names = [name, code ?? '', ...aliases, id, issuer].map(foldForSearch).filter(Boolean);
  return ['', ...names, ''].join('\n');
}

/**
 * The entries that hold every word of the query: whole names first, then beginnings, then the
 * phrase anywhere, then the rest. Equals keep their order.
 */
export function rankMatches<Entry extends { searchText: string }>(
  entries: readonly Entry[],
  query: string,
): readonly Entry[] {
  const words = searchWords(query);
  if (words.length === 0) return entries;
  const phrase = words.join('');
  const tiers = [`\n${phrase}\n`, `\n${phrase}`, phrase, ''];
  return words
    .reduce((left, word) => left.filter(({ searchText }) => searchText.includes(word)), entries)
    .map((entry) => ({ entry, tier: tiers.findIndex((text) => entry.searchText.includes(text)) }))
    .sort((a, b) => a.tier - b.tier)
    .map(({ entry }) => entry);
}

import { rankMatches } from '../catalog/search';
import { foldForSearch } from '../common/text';
import type { GlossaryTerm } from '../questions/glossary';

/** Searches a glossary that the device holds. Terms that begin with the query come first. */
export function matchingTerms(terms: readonly GlossaryTerm[], query: string): GlossaryTerm[] {
  const entries = terms.map((entry) => ({
    entry,
    searchText: `\n${foldForSearch(entry.term)}\n ${foldForSearch(entry.definition)}`,
  }));
  return rankMatches(entries, query).map(({ entry }) => entry);
}

import { foldForSearch, searchWords, type GlossaryEntry, type GlossaryTerm } from '@certspar/core';
import { sql } from 'kysely';
import type { Db } from '../../connection';

/** In alphabetical order; with a query, terms that hold it come before definitions that do. */
export function searchTerms(db: Db, certId: string, query = ''): Promise<GlossaryTerm[]> {
  return db
    .selectFrom('glossaryTerms')
    .select(['id', 'term', 'definition'])
    .where('certId', '=', certId)
    .where(
      sql<boolean>`0 < all (
        select strpos(folded_term || ' ' || folded_definition, word)
        from unnest(${searchWords(query)}::text[]) word
      )`,
    )
    .orderBy(sql`nullif(strpos(folded_term, ${foldForSearch(query)}), 0)`)
    .orderBy('foldedTerm')
    .execute();
}

/** Adds the entries whose terms are new, and returns those terms. */
export async function insertNewTerms(db: Db, certId: string, entries: GlossaryEntry[]) {
  if (entries.length === 0) return [];
  const added = await db
    .insertInto('glossaryTerms')
    .values(
      entries.map(({ term, definition }) => ({
        certId,
        term,
        definition,
        foldedTerm: foldForSearch(term),
        foldedDefinition: foldForSearch(definition),
      })),
    )
    .onConflict((conflict) => conflict.doNothing())
    .returning('term')
    .execute();
  return added.map(({ term }) => term);
}

import {
  foldForSearch,
  searchWords,
  type CatalogEntry,
  type CertificationQuery,
  type Syllabus,
} from '@certspar/core';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Db } from '../connection';

const PUBLIC_COLUMNS = [
  'id',
  'name',
  'issuer',
  'code',
  'category',
  'language',
  'syllabusVersion',
  'active',
] as const;

function searchTextOf({ id, name, code, aliases, issuer }: Omit<CatalogEntry, 'sections'>): string {
  return `\n${[name, code ?? '', ...aliases, id, issuer].map(foldForSearch).filter(Boolean).join('\n')}\n`;
}

const holds = (text: string) => sql<boolean>`strpos(search_text, ${text}) > 0`;

/** Whole names come first, then beginnings, then the rest; among equals, the fullest banks. */
export function searchCertifications(db: Db, { q, limit, cursor }: CertificationQuery) {
  const folded = foldForSearch(q);
  return db
    .selectFrom('certifications')
    .leftJoin('banks', 'banks.certId', 'certifications.id')
    .select(PUBLIC_COLUMNS)
    .select(sql<number>`count(*) over ()`.as('total'))
    .where('active', '=', true)
    .where(
      sql<boolean>`0 < all (select strpos(search_text, word) from unnest(${searchWords(q)}::text[]) word)`,
    )
    .orderBy(holds(`\n${folded}\n`), 'desc')
    .orderBy(holds(`\n${folded}`), 'desc')
    .orderBy(holds(folded), 'desc')
    .orderBy(sql`coalesce(active_count, 0)`, 'desc')
    .orderBy('name')
    .orderBy('id')
    .limit(limit)
    .offset(cursor)
    .execute();
}

export async function findSyllabus(db: Db, certId: string): Promise<Syllabus | undefined> {
  const found = await db
    .selectFrom('certifications')
    .select(PUBLIC_COLUMNS)
    .select((query) =>
      jsonArrayFrom(
        query
          .selectFrom('sections')
          .select(['sections.id', 'sections.name', 'position as order', 'weight', 'topics'])
          .whereRef('certId', '=', 'certifications.id')
          .where('sections.active', '=', true)
          .orderBy('position'),
      ).as('sections'),
    )
    .where('id', '=', certId)
    .executeTakeFirst();
  return found && { ...found, sections: found.sections.map((section) => ({ ...section, certId })) };
}

export function findCertification(db: Db, certId: string) {
  return db
    .selectFrom('certifications')
    .select(PUBLIC_COLUMNS)
    .where('id', '=', certId)
    .executeTakeFirst();
}

/** Adds the entries whose ids are new, and leaves the others as they are. */
export async function insertNewCertifications(db: Db, entries: CatalogEntry[]): Promise<void> {
  const added = await db
    .insertInto('certifications')
    .values(
      entries.map(({ sections, ...entry }) => ({ ...entry, searchText: searchTextOf(entry) })),
    )
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .execute();
  const addedIds = new Set(added.map(({ id }) => id));
  const sections = entries
    .filter(({ id }) => addedIds.has(id))
    .flatMap((entry) =>
      entry.sections.map((section, position) => ({ ...section, position, certId: entry.id })),
    );
  if (sections.length > 0) await db.insertInto('sections').values(sections).execute();
}

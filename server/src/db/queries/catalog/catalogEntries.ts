import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Db } from '../../connection';
import type { CertificationRow, SectionRow } from '../../tables/catalog';

/** A certification with every section that it has ever had. */
export type StoredEntry = CertificationRow & { sections: SectionRow[] };

/** The entries with these ids, or else all. */
export async function findStoredEntries(db: Db, ids?: string[]): Promise<StoredEntry[]> {
  const entries = await db
    .selectFrom('certifications')
    .selectAll()
    .select((query) =>
      jsonArrayFrom(
        query
          .selectFrom('sections as s')
          .select(['s.id', 's.name', 'position', 'weight', 'topics', 's.active'])
          .whereRef('certId', '=', 'certifications.id')
          .orderBy('s.active', 'desc')
          .orderBy('position'),
      ).as('sections'),
    )
    .$if(ids !== undefined, (query) => query.where(sql<boolean>`id = any (${ids})`))
    .orderBy('id')
    .execute();
  return entries.map((entry) => ({
    ...entry,
    sections: entry.sections.map((section) => ({ ...section, certId: entry.id })),
  }));
}

/** Writes whole entries. They travel as JSON, since a statement takes only so many parameters. */
export async function storeEntries(transaction: Db, entries: StoredEntry[]): Promise<void> {
  const certifications = entries.map(({ sections, syllabusVersion, ...row }) => ({
    ...row,
    syllabus_version: syllabusVersion,
  }));
  await sql`
    insert into certifications
    select * from json_populate_recordset(null::certifications, ${JSON.stringify(certifications)})
    on conflict (id) do update
    set (id, name, issuer, code, aliases, category, region, language, syllabus_version, basis,
         source, active) = row (excluded.*)`.execute(transaction);

  const sections = entries.flatMap((entry) =>
    entry.sections.map(({ certId, ...row }) => ({ ...row, cert_id: certId })),
  );
  await sql`
    insert into sections
    select * from json_populate_recordset(null::sections, ${JSON.stringify(sections)}) order by id
    on conflict (id) do update
    set name = excluded.name, position = excluded.position, weight = excluded.weight,
        topics = excluded.topics, active = excluded.active`.execute(transaction);
}

import type { Syllabus } from '@certspar/core';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Db } from '../../connection';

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

export async function findCatalogVersion(db: Db): Promise<number> {
  const row = await db.selectFrom('catalogVersion').select('version').executeTakeFirstOrThrow();
  return row.version;
}

export function listSearchableCertifications(db: Db) {
  return db
    .selectFrom('certifications')
    .select([...PUBLIC_COLUMNS, 'aliases'])
    .orderBy('name')
    .orderBy('id')
    .execute();
}

export async function findBankSizes(db: Db): Promise<Map<string, number>> {
  const banks = await db.selectFrom('banks').select(['certId', 'activeCount']).execute();
  return new Map(banks.map(({ certId, activeCount }) => [certId, activeCount]));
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

import { sql, type Insertable } from 'kysely';
import type { Db } from '../../connection';
import type { Draft, GenerationTables } from '../../tables/generation';

export type NewDraft = Insertable<GenerationTables['drafts']>;
export type NewRejection = Insertable<GenerationTables['rejections']>;

const hasId = (ids: number[]) => sql<boolean>`id = any (${ids}::bigint[])`;

/** Drafts for a section that has left the syllabus lie untouched, in case it returns. */
const currentDrafts = (db: Db, certId: string) =>
  db
    .selectFrom('drafts')
    .innerJoin('sections', 'sections.id', 'sectionId')
    .where('drafts.certId', '=', certId)
    .where('sections.active', '=', true);

/** Those in a call come first, then those nearest to being published. */
export function listUncheckedDrafts(db: Db, certId: string) {
  return currentDrafts(db, certId)
    .select(['drafts.id', 'sectionId', 'topic', 'awaits', 'callId'])
    .where('awaits', '<>', 'room')
    .orderBy(sql`call_id is null, tries, awaits = 'rewrite', drafts.id`)
    .execute();
}

export function listHeldDrafts(db: Db, certId: string): Promise<Draft[]> {
  return currentDrafts(db, certId)
    .selectAll('drafts')
    .where('awaits', '=', 'room')
    .orderBy('drafts.id')
    .execute();
}

export function findDrafts(db: Db, ids: number[]): Promise<Draft[]> {
  return db.selectFrom('drafts').selectAll().where(hasId(ids)).orderBy('id').execute();
}

export async function insertDrafts(db: Db, drafts: NewDraft[]): Promise<void> {
  if (drafts.length > 0) await db.insertInto('drafts').values(drafts).execute();
}

export async function updateDrafts(db: Db, drafts: Draft[]): Promise<void> {
  if (drafts.length === 0) return;
  await sql`
    update drafts set item = later.item, awaits = later.awaits, tries = later.tries
    from jsonb_to_recordset(${JSON.stringify(drafts)})
      as later (id bigint, item jsonb, awaits text, tries smallint)
    where drafts.id = later.id`.execute(db);
}

export async function deleteDrafts(db: Db, drafts: { id: number }[]): Promise<void> {
  const ids = drafts.map(({ id }) => id);
  if (ids.length > 0) await db.deleteFrom('drafts').where(hasId(ids)).execute();
}

export async function insertRejections(db: Db, rejections: NewRejection[]): Promise<void> {
  if (rejections.length > 0) await db.insertInto('rejections').values(rejections).execute();
}

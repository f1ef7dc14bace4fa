import type { Item, Slot } from '@certspar/core';
import { sql, type Insertable } from 'kysely';
import type { Db } from '../../connection';
import type { QuestionTables } from '../../tables/questions';

export function findBank(db: Db, certId: string) {
  return db.selectFrom('banks').selectAll().where('certId', '=', certId).executeTakeFirst();
}

export function listActiveBanks(db: Db, certIds: string[]) {
  return db
    .selectFrom('banks')
    .innerJoin('certifications', 'id', 'certId')
    .select(['certId', 'peakCount'])
    .where(sql<boolean>`active and id = any (${certIds}::text[])`)
    .execute();
}

/** Keeps the syllabus as it is until the transaction ends. */
export async function holdSyllabus(transaction: Db, certId: string): Promise<void> {
  await sql`select from certifications where id = ${certId} for share`.execute(transaction);
}

export function countByTopic(db: Db, certId: string) {
  return db
    .selectFrom('bankTopics')
    .select(['sectionId', 'topic', 'activeCount as count', 'practiceCount'])
    .where('certId', '=', certId)
    .where('activeCount', '>', 0)
    .execute();
}

// A removed question counts as asked, unless its whole section left: its topic may have moved.
const inCurrentSyllabus = (certId: string) =>
  sql`cert_id = ${certId} and section_id = any (array(
    select id from sections where cert_id = ${certId} and active))`;

/** The questions and drafts that an item in one of these key groups could repeat. */
export async function listPossibleRepeats(db: Db, certId: string, keyGroups: string[]) {
  const isAlike = sql`${inCurrentSyllabus(certId)} and key_group = any (${keyGroups}::text[])`;
  const { rows } = await sql<{ item: Pick<Item, 'stem' | 'choices' | 'correctIndex'> }>`
    select item from drafts where ${isAlike}
    union all
    select jsonb_build_object('stem', stem, 'choices', choices, 'correctIndex', correct_index)
    from questions where ${isAlike}`.execute(db);
  return rows.map(({ item }) => item);
}

/** The stems that a writer given these slots is likeliest to repeat. */
export async function listNearestStems(db: Db, certId: string, slots: Slot[], limit: number) {
  const { rows } = await sql<{ stem: string }>`
    select stem from (
      select cert_id, section_id, topic, stem, created_at from questions
      union all
      select cert_id, section_id, topic, item ->> 'stem', now() from drafts
    ) asked
    where ${inCurrentSyllabus(certId)}
    order by topic = any (${slots.map(({ topic }) => topic)}::text[]) desc,
             section_id = any (${slots.map(({ sectionId }) => sectionId)}::uuid[]) desc,
             created_at desc
    limit ${limit}`.execute(db);
  return rows.map(({ stem }) => stem);
}

export async function insertQuestions(db: Db, rows: Insertable<QuestionTables['questions']>[]) {
  if (rows.length > 0) await db.insertInto('questions').values(rows).execute();
}

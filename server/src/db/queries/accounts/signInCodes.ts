import { SIGN_IN_CODE } from '@certspar/core';
import { sql } from 'kysely';
import type { Db } from '../../connection';

export async function insertCode(db: Db, emailHash: Buffer, codeHash: Buffer): Promise<number> {
  const { id } = await db
    .insertInto('signInCodes')
    .values({ emailHash, codeHash })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** How many codes an address was sent and did not use: just now, this hour and this day. */
export async function countUnusedCodes(db: Db, emailHash: Buffer) {
  const within = (seconds: number) =>
    sql<number>`count(*) filter (where created_at > now() - make_interval(secs => ${seconds}))`;
  return db
    .selectFrom('signInCodes')
    .select([
      within(SIGN_IN_CODE.resendSeconds).as('justNow'),
      within(3_600).as('hour'),
      within(86_400).as('day'),
    ])
    .where('emailHash', '=', emailHash)
    .where('used', '=', false)
    .executeTakeFirstOrThrow();
}

/** Spends one try of the address's newest code, in one statement so that guesses cannot race. */
export async function tryCode(db: Db, emailHash: Buffer, codeHash: Buffer): Promise<boolean> {
  const { rows } = await sql<{ used: boolean }>`
    update sign_in_codes set tries = tries + 1, used = (code_hash = ${codeHash})
    where id = (select max(id) from sign_in_codes where email_hash = ${emailHash})
      and not used and tries < ${SIGN_IN_CODE.tries}
      and created_at > now() - make_interval(mins => ${SIGN_IN_CODE.minutes})
    returning used`.execute(db);
  return rows[0]?.used ?? false;
}

export async function deleteCode(db: Db, id: number): Promise<void> {
  await db.deleteFrom('signInCodes').where('id', '=', id).execute();
}

export async function deleteCodesOf(db: Db, emailHash: Buffer): Promise<void> {
  await db.deleteFrom('signInCodes').where('emailHash', '=', emailHash).execute();
}

export async function deleteOldCodes(db: Db): Promise<void> {
  await sql`delete from sign_in_codes where created_at < now() - interval '1 day'`.execute(db);
}

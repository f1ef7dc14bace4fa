import type { Challenge } from '@certspar/core';
import { sql } from 'kysely';
import type { Db } from '../../connection';
import type { BattleTables } from '../../tables/battles';
import { hasBlocked, personOf } from '../community/people';

/**
 * Returns the creator's code for that certification, which is the one given only if they have none
 * that still works. Returns nothing when that code is someone else's.
 */
export async function upsertChallenge(db: Db, challenge: BattleTables['challenges']) {
  const { code, creatorId, certId, expiresAt } = challenge;
  const { rows } = await sql<{ code: string }>`
    insert into challenges as old (code, creator_id, cert_id, expires_at)
    select ${code}, ${creatorId}, ${certId}, ${expiresAt}
    where not exists (select from challenges where code = ${code})
    on conflict (creator_id, cert_id) do update
    set expires_at = excluded.expires_at,
        code = case when old.expires_at > now() then old.code else excluded.code end
    returning code`.execute(db);
  return rows[0]?.code;
}

export async function findChallenge(db: Db, code: string): Promise<Challenge | undefined> {
  const { rows } = await sql<Challenge>`
    select code, cert_id, (select name from certifications where id = cert_id) as cert_name,
           ${personOf(sql`creator_id`)} as "from"
    from challenges where code = ${code} and expires_at > now()`.execute(db);
  return rows[0];
}

export async function isBlockedEitherWay(db: Db, oneId: string, otherId: string): Promise<boolean> {
  const { rows } = await sql`
    select where ${hasBlocked(oneId, otherId)} or ${hasBlocked(otherId, oneId)}`.execute(db);
  return rows.length > 0;
}

export async function deleteExpiredChallenges(db: Db): Promise<void> {
  await db.deleteFrom('challenges').where('expiresAt', '<', new Date()).execute();
}

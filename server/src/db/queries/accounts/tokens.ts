import { sql } from 'kysely';
import type { Db } from '../../connection';
import type { AccountTables, Learner } from '../../tables/accounts';
import { givenRows } from '../fragments';

type StoredToken = AccountTables['authTokens'];
export type SessionStep = Pick<StoredToken, 'userId' | 'sessionId' | 'generation'>;

export async function insertTokens(db: Db, tokens: StoredToken[]): Promise<void> {
  await db.insertInto('authTokens').values(tokens).execute();
}

const GRANTS_ACCESS = sql`kind = 'access' and expires_at > now()`;

// Every call makes this query, so it skips the query builder.
export async function findTokenHolder(db: Db, accessHash: Buffer) {
  const { rows } = await sql<Learner & { sessionId: string }>`
    select id, auth_id, email, role, display_name, avatar_url, plan, plan_interval, plan_ends_at,
           trial_ends_at, target_cert_id, exam_date, reminder_time, timezone, streak,
           last_study_date, freeze_used_week, created_at, session_id
    from auth_tokens join users on users.id = user_id
    where hash = ${accessHash} and ${GRANTS_ACCESS}`.execute(db);
  return rows[0];
}

export async function findSessions(db: Db, accessHashes: Buffer[]) {
  const hashes = accessHashes.map((hash) => ({ hex: hash.toString('hex') }));
  const { rows } = await sql<{ session: Omit<SessionStep, 'generation'> | null }>`
    select (select json_build_object('userId', user_id, 'sessionId', session_id) from auth_tokens
            where hash = decode(hex, 'hex') and ${GRANTS_ACCESS}) as session
    from ${givenRows(hashes, 'hex text')} order by ordinality`.execute(db);
  return rows.map(({ session }) => session);
}

export function findRefreshToken(db: Db, hash: Buffer): Promise<SessionStep | undefined> {
  return db
    .selectFrom('authTokens')
    .select(['userId', 'sessionId', 'generation'])
    .where('hash', '=', hash)
    .where('kind', '=', 'refresh')
    .where('expiresAt', '>', new Date())
    .executeTakeFirst();
}

const deleteTokensOf = (db: Db, { userId, sessionId }: SessionStep) =>
  db.deleteFrom('authTokens').where('userId', '=', userId).where('sessionId', '=', sessionId);

export async function deleteEarlierTokens(db: Db, step: SessionStep): Promise<void> {
  await deleteTokensOf(db, step).where('generation', '<', step.generation).execute();
}

export async function deleteSessionTokens(db: Db, step: SessionStep): Promise<void> {
  await deleteTokensOf(db, step).execute();
}

export async function deleteExpiredTokens(db: Db): Promise<void> {
  await db.deleteFrom('authTokens').where('expiresAt', '<', new Date()).execute();
}

export async function listOpenSessionIds(db: Db, userIds: string[]): Promise<string[]> {
  const { rows } = await sql<{ sessionId: string }>`
    select distinct session_id from auth_tokens
    where user_id = any (${userIds}) and expires_at > now()`.execute(db);
  return rows.map(({ sessionId }) => sessionId);
}

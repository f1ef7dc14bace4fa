import { hash, randomBytes, randomUUID } from 'node:crypto';
import { DAY_MS, type SignedIn, type Tokens } from '@certspar/core';
import type { Context, DataContext } from '../../context';
import type { Channel } from '../../db/bus';
import type { Db } from '../../db/connection';
import { takeTurn } from '../../db/queries/locks';
import { deleteOldCodes } from '../../db/queries/accounts/signInCodes';
import {
  deleteEarlierTokens,
  deleteExpiredTokens,
  deleteSessionTokens,
  findRefreshToken,
  findSessions,
  findTokenHolder,
  insertTokens,
  listOpenSessionIds,
  type SessionStep,
} from '../../db/queries/accounts/tokens';
import type { Learner } from '../../db/tables/accounts';
import { unauthorized } from '../../errors';
import { describeUser, withCurrentPlan } from './profile';

/** Closes a session's sockets on every instance, or all of a user's when no session is named. */
export const SESSIONS_ENDED: Channel<{ userId: string; sessionId?: string }> = 'sessions_ended';

export type SessionContext = DataContext & Pick<Context, 'settings'>;

const newToken = () => randomBytes(32).toString('base64url');
const hashOf = (token: string) => hash('sha256', token, 'buffer');

export function bearerToken(authorization: string | undefined): string | undefined {
  return authorization?.match(/^Bearer (\S+)$/i)?.[1];
}

async function issueTokens(
  { settings }: SessionContext,
  db: Db,
  step: SessionStep,
): Promise<Tokens> {
  const [accessToken, refreshToken] = [newToken(), newToken()];
  const after = (ms: number) => new Date(Date.now() + ms);
  await insertTokens(db, [
    {
      ...step,
      kind: 'access',
      hash: hashOf(accessToken),
      expiresAt: after(settings.ACCESS_TOKEN_SECONDS * 1_000),
    },
    {
      ...step,
      kind: 'refresh',
      hash: hashOf(refreshToken),
      expiresAt: after(settings.REFRESH_TOKEN_DAYS * DAY_MS),
    },
  ]);
  return { accessToken, refreshToken };
}

export async function openSession(context: SessionContext, learner: Learner): Promise<SignedIn> {
  const step = { userId: learner.id, sessionId: randomUUID(), generation: 0 };
  const tokens = await issueTokens(context, context.db, step);
  return { ...tokens, user: await describeUser(context, learner) };
}

/** The session behind an access token, if it is still good. */
export async function identify({ db, clock }: DataContext, accessToken: string | undefined) {
  const holder = accessToken && (await findTokenHolder(db, hashOf(accessToken)));
  if (!holder) return undefined;
  const { sessionId, ...learner } = holder;
  return { id: sessionId, learner: withCurrentPlan(learner, clock.now()) };
}

/** The same for many tokens at once, without their learners. */
export function identifyAll({ db }: DataContext, accessTokens: string[]) {
  return findSessions(db, accessTokens.map(hashOf));
}

/** Runs `change` on the token's session, which no other refresh or sign-out can touch meanwhile. */
function changeSession<Result>(
  db: Db,
  refreshToken: string,
  change: (transaction: Db, step: SessionStep) => Promise<Result>,
): Promise<Result | undefined> {
  return db.transaction().execute(async (transaction) => {
    const claimed = await findRefreshToken(transaction, hashOf(refreshToken));
    if (!claimed) return undefined;
    await takeTurn(transaction, `session ${claimed.sessionId}`);
    const step = await findRefreshToken(transaction, hashOf(refreshToken));
    return step && change(transaction, step);
  });
}

/** A refresh token stays good until a later one is used, so a lost reply signs nobody out. */
export async function refreshSession(context: Context, refreshToken: string): Promise<Tokens> {
  const tokens = await changeSession(context.db, refreshToken, async (transaction, step) => {
    await deleteEarlierTokens(transaction, step);
    return issueTokens(context, transaction, { ...step, generation: step.generation + 1 });
  });
  if (!tokens) throw unauthorized();
  return tokens;
}

export async function closeSession({ db, bus }: DataContext, refreshToken: string): Promise<void> {
  const ended = await changeSession(db, refreshToken, async (transaction, step) => {
    await deleteSessionTokens(transaction, step);
    return { userId: step.userId, sessionId: step.sessionId };
  });
  if (ended) await bus.publish(SESSIONS_ENDED, ended);
}

export async function openSessionsOf({ db }: DataContext, userIds: string[]): Promise<Set<string>> {
  return new Set(userIds.length > 0 ? await listOpenSessionIds(db, userIds) : []);
}

export async function pruneCredentials({ db }: DataContext): Promise<void> {
  await deleteExpiredTokens(db);
  await deleteOldCodes(db);
}

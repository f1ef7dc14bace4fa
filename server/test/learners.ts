import { randomUUID } from 'node:crypto';
import type { SignedIn } from '@certspar/core';
import { insertUser, type NewUser } from '../src/db/queries/accounts/users';
import { openSession, type SessionContext } from '../src/services/accounts/sessions';

export const CERT_ID = 'comptia-security-plus';

/** Makes an onboarded learner and signs them in, with no code to fetch. */
export async function signInNewLearner(
  context: SessionContext,
  fields: Partial<NewUser> = {},
): Promise<SignedIn> {
  const authId = randomUUID();
  const tag = authId.slice(0, 4).toUpperCase();
  const learner = await insertUser(context.db, {
    authId,
    email: `${authId}@certspar.test`,
    displayName: `Tester ${tag}`,
    targetCertId: CERT_ID,
    ...fields,
  });
  return openSession(context, learner);
}

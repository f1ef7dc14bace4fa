import { emailSchema, type SignedIn, type SocialSignIn } from '@certspar/core';
import type { Context } from '../../context';
import { inTurn } from '../../db/queries/locks';
import { findUserByIdentity, insertIdentity } from '../../db/queries/accounts/users';
import { notFound } from '../../errors';
import { verifyIdToken } from './idTokens';
import { enrol } from './profile';
import { openSession } from './sessions';

export async function signInWithProvider(context: Context, sent: SocialSignIn): Promise<SignedIn> {
  const provider = context.settings.OIDC_PROVIDERS.find(({ id }) => id === sent.providerId);
  if (!provider) throw notFound('sign-in provider');
  const claims = await verifyIdToken(provider, sent);
  const identity = { issuer: provider.issuer, subject: claims.sub };
  // An unverified address proves nothing, so it never joins an account. Some issuers send a string.
  const isVerified = String(claims.email_verified) === 'true';
  const email = (isVerified && emailSchema.safeParse(claims.email).data) || null;

  const turn = `identity ${identity.issuer} ${identity.subject}`;
  const learner = await inTurn(context.db, turn, async (transaction) => {
    const known = await findUserByIdentity(transaction, identity);
    if (known) return known;
    const enrolled = await enrol(transaction, email, claims.given_name);
    await insertIdentity(transaction, { ...identity, userId: enrolled.id });
    return enrolled;
  });
  return openSession(context, learner);
}

import { hash } from 'node:crypto';
import type { IdentityProvider, SocialSignIn } from '@certspar/core';
import type { JWTPayload, JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { Refusal } from '../../errors';

const DISCOVERY_LIMIT_MS = 5_000;
const discoverySchema = z.object({ jwks_uri: z.url() });

const keysByIssuer = new Map<string, JWTVerifyGetKey>();

async function discoverKeys(issuer: string): Promise<JWTVerifyGetKey> {
  const { createRemoteJWKSet } = await import('jose');
  const address = `${issuer.replace(/\/$/, '')}/.well-known/openid-configuration`;
  const reply = await fetch(address, { signal: AbortSignal.timeout(DISCOVERY_LIMIT_MS) });
  const keys = createRemoteJWKSet(new URL(discoverySchema.parse(await reply.json()).jwks_uri));
  keysByIssuer.set(issuer, keys);
  return keys;
}

/** The claims of an OpenID Connect ID token that the provider has just issued to this very app. */
export async function verifyIdToken(
  { issuer, clientId, name }: IdentityProvider,
  { idToken, nonce }: SocialSignIn,
): Promise<JWTPayload & { sub: string }> {
  const { errors, jwtVerify } = await import('jose');
  try {
    const keys = keysByIssuer.get(issuer) ?? (await discoverKeys(issuer));
    const rules = { issuer, audience: clientId, maxTokenAge: '10 minutes', clockTolerance: 60 };
    const { payload } = await jwtVerify(idToken, keys, rules);
    const { sub } = payload;
    if (sub && payload.nonce === hash('sha256', nonce)) return { ...payload, sub };
  } catch (error) {
    if (!(error instanceof errors.JOSEError) || error instanceof errors.JWKSTimeout) {
      throw new Refusal(503, 'provider_unavailable', `We could not reach ${name}. Try again.`);
    }
  }
  throw new Refusal(400, 'invalid_identity', 'That sign-in could not be confirmed. Try again.');
}

import type { IdentityProvider, SignedIn } from '@certspar/core';
import {
  AuthRequest,
  exchangeCodeAsync,
  fetchDiscoveryAsync,
  makeRedirectUri,
} from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { redeemIdToken } from './account';

export const SIGN_IN_RETURN_PATH = 'signed-in';

async function obtainIdToken({ issuer, clientId }: IdentityProvider, nonce: string) {
  const discovery = await fetchDiscoveryAsync(issuer);
  const client = { clientId, redirectUri: makeRedirectUri({ path: SIGN_IN_RETURN_PATH }) };
  const request = new AuthRequest({
    ...client,
    scopes: ['openid', 'email', 'profile'],
    extraParams: { nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce) },
  });
  const result = await request.promptAsync(discovery);
  if (result.type === 'error') throw result.error;
  if (result.type !== 'success') return null;
  const { code = '' } = result.params;
  const extraParams = { code_verifier: request.codeVerifier ?? '' };
  const { idToken = '' } = await exchangeCodeAsync({ ...client, code, extraParams }, discovery);
  return idToken;
}

/** Runs OpenID Connect's code flow with PKCE in the system browser. Null if the learner backs out. */
export async function signInThrough(provider: IdentityProvider): Promise<SignedIn | null> {
  const nonce = randomUUID();
  const idToken = await obtainIdToken(provider, nonce).catch((cause: unknown) => {
    throw new Error(`Couldn't sign in with ${provider.name}. Try again.`, { cause });
  });
  return idToken === null ? null : redeemIdToken({ providerId: provider.id, idToken, nonce });
}

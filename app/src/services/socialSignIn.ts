import type { IdentityProvider, SignedIn } from '@certspar/core';
import {
  AuthRequest,
  exchangeCodeAsync,
  fetchDiscoveryAsync,
  makeRedirectUri,
} from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import appSettings from '../../app.json';
import { redeemIdToken } from './account';

export const SIGN_IN_RETURN_PATH = 'signed-in';
/** The form that RFC 8252 asks of an installed app. app.json registers this scheme. */
const NATIVE_RETURN_URL = `${appSettings.expo.ios.bundleIdentifier}:/${SIGN_IN_RETURN_PATH}`;

async function obtainIdToken({ issuer, clientId }: IdentityProvider, nonce: string) {
  const discovery = await fetchDiscoveryAsync(issuer);
  const redirectUri = makeRedirectUri({ native: NATIVE_RETURN_URL, path: SIGN_IN_RETURN_PATH });
  const client = { clientId, redirectUri };
  const request = new AuthRequest({
    ...client,
    scopes: ['openid', 'email', 'profile'],
    extraParams: { nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce) },
  });
  // Otherwise Android closes the page when the learner leaves it to fetch a second factor.
  const result = await request.promptAsync(discovery, { showInRecents: true });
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

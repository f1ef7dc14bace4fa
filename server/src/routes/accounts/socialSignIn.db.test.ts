import { hash, randomUUID } from 'node:crypto';
import { OAuth2Server } from 'oauth2-mock-server';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { startTestServer } from '../../../test/testServer';

const NONCE = 'a-nonce-of-some-length';
const provider = new OAuth2Server();
let server;

beforeAll(async () => {
  await provider.issuer.keys.generate('RS256');
  await provider.start(0, '127.0.0.1');
  provider.issuer.url = `http://127.0.0.1:${provider.address().port}`;
  const providers = [{ id: 'acme', name: 'Acme', issuer: provider.issuer.url, clientId: 'app' }];
  server = await startTestServer({ env: { OIDC_PROVIDERS: JSON.stringify(providers) } });
});

afterAll(async () => {
  await server.close();
  await provider.stop();
});

async function signIn(claims, issuer = provider.issuer) {
  const defaults = { sub: randomUUID(), aud: 'app', nonce: hash('sha256', NONCE) };
  const idToken = await issuer.buildToken({
    scopesOrTransform: (_, payload) => Object.assign(payload, defaults, claims),
  });
  return server.guest.post('/v1/auth/social', { providerId: 'acme', idToken, nonce: NONCE });
}

it('gives one account to one identity', async () => {
  const replies = await Promise.all([1, 2].map(() => signIn({ sub: 'one', given_name: 'Oduya' })));
  expect(replies[0].body.user).toMatchObject({ id: replies[1].body.user.id, displayName: 'Oduya' });
});

it('joins an existing account only on a verified address', async () => {
  const { id, email } = await server.learner();
  const unverified = await signIn({ email, email_verified: false });
  expect(unverified.body.user.id).not.toBe(id);
  expect(unverified.body.user.email).toBeNull();
  expect((await signIn({ email: email.toUpperCase(), email_verified: true })).body.user.id).toBe(
    id,
  );
});

it.each([
  ['another audience', { aud: 'other' }],
  ['another issuer', { iss: 'https://other.example' }],
  ['another nonce', { nonce: 'other' }],
  ['an expiry in the past', { exp: 1_000 }],
])('refuses a token with %s', async (_, claims) => {
  expect((await signIn(claims)).body.error.code).toBe('invalid_identity');
});

it('refuses a token signed with another key', async () => {
  const { issuer } = new OAuth2Server();
  issuer.url = provider.issuer.url;
  await issuer.keys.generate('RS256');
  expect((await signIn({}, issuer)).body.error.code).toBe('invalid_identity');
});

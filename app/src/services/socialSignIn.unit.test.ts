import { createHash } from 'node:crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { expo as settings } from '../../app.json';
import { fakeServer } from '../../test/fakeServer';
import { installParts } from '../config/parts';
import { signInThrough } from './socialSignIn';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { executionEnvironment: 'bare' },
  ExecutionEnvironment: { Bare: 'bare' },
}));

const issuer = 'https://id.test';

it('returns from the provider to a scheme that both phones register, and proves its request', async () => {
  installParts({ apiUrl: '' });
  const calls = fakeServer({ 'POST /v1/auth/social': {} });
  const reply = { authorization_endpoint: issuer, token_endpoint: issuer, id_token: 'signed' };
  const fetch = jest.fn(async () => Response.json(reply));
  globalThis.fetch = fetch;
  let asked;
  openAuthSessionAsync.mockImplementation(async (url, returnUrl) => {
    asked = Object.fromEntries(new URL(url).searchParams);
    return { type: 'success', url: `${returnUrl}?code=abc&state=${asked.state}` };
  });

  await signInThrough({ id: 'acme', name: 'Acme', issuer, clientId: 'certspar' });

  const [scheme] = asked.redirect_uri.split(':/signed-in');
  expect(settings.ios.bundleIdentifier).toBe(scheme);
  expect(settings.android.intentFilters).toMatchObject([{ data: [{ scheme }] }]);
  expect(fetch.mock.lastCall[1].body).toMatch(/code_verifier=\w{43}/);
  const { idToken, nonce } = calls[0].body;
  expect(idToken).toBe('signed');
  expect(asked.nonce).toBe(createHash('sha256').update(nonce).digest('hex'));
});

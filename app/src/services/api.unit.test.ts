import { fakeServer, memoryTokenStore, refusal } from '../../test/fakeServer';
import { installParts } from '../config/parts';
import { callApi } from './api';
import { currentSession, keepSession, onSessionExpired } from './session';

const FRESH = { accessToken: 'fresh', refreshToken: 'next' };
const onExpired = jest.fn();
const needsFreshToken = ({ headers }) =>
  headers.Authorization === 'Bearer fresh' ? 'hello' : refusal(401, 'unauthorized');
const serve = (refresh) =>
  fakeServer({
    'GET /v1/me': needsFreshToken,
    ...(refresh && { 'POST /v1/auth/refresh': refresh }),
  });

beforeEach(async () => {
  installParts({ apiUrl: '', tokenStore: memoryTokenStore() });
  await keepSession({ userId: 'mika', accessToken: 'stale', refreshToken: 'first' });
  onSessionExpired(onExpired.mockReset());
});

it('shares one refresh among five calls in flight', async () => {
  const calls = serve(FRESH);
  const replies = await Promise.all([1, 2, 3, 4, 5].map(() => callApi({ url: '/v1/me' })));
  expect(replies).toEqual(Array(5).fill('hello'));
  expect(calls.filter(({ route }) => route.endsWith('refresh'))).toHaveLength(1);
  expect(onExpired).not.toHaveBeenCalled();
});

it('stays signed in when the reply to a refresh is lost', async () => {
  serve(undefined);
  await expect(callApi({ url: '/v1/me' })).rejects.toMatchObject({ code: 'unreachable' });
  serve(FRESH);
  expect(await callApi({ url: '/v1/me' })).toBe('hello');
  expect(onExpired).not.toHaveBeenCalled();
});

it('ends the session when the server refuses the refresh', async () => {
  serve(refusal(401, 'unauthorized'));
  await expect(callApi({ url: '/v1/me' })).rejects.toMatchObject({ status: 401 });
  expect(currentSession()).toBeNull();
  expect(onExpired).toHaveBeenCalledTimes(1);
});

it("drops one account's reply when another has signed in meanwhile", async () => {
  fakeServer({ 'POST /v1/images': { imageId: 'hers' } });
  const inFlight = callApi({ method: 'POST', url: '/v1/images' });
  await keepSession({ userId: 'tobren', ...FRESH });
  await expect(inFlight).rejects.toMatchObject({ status: 401 });
});

it("never sends or resends one account's call as another", async () => {
  const calls = serve(FRESH);
  const inFlight = callApi({ url: '/v1/me' });
  await keepSession({ userId: 'tobren', ...FRESH });
  await expect(inFlight).rejects.toMatchObject({ status: 401 });
  await expect(callApi({ url: '/v1/me', onlyAs: 'mika' })).rejects.toMatchObject({ status: 401 });
  expect(calls).toHaveLength(1);
  expect(currentSession().userId).toBe('tobren');
});

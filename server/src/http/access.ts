import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import type { Learner } from '../db/tables/accounts';
import { forbidden, rateLimited, unauthorized } from '../errors';
import { bearerToken, identify } from '../services/accounts/sessions';

/** The least that a caller must be. */
type Access = 'guest' | 'learner' | 'operator';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
    /** Calls allowed to each account, or to each address for guests. */
    perMinute?: number;
  }
  interface FastifyRequest {
    /** Null for a guest. */
    caller: Learner | null;
  }
}

const READS_PER_MINUTE = 600;
const WRITES_PER_MINUTE = 120;

/** Makes every later route state who may call it, and enforces that and a rate limit. */
export async function guardRoutes(api: FastifyInstance, context: Context): Promise<void> {
  api.addHook('onRoute', (route) => {
    const isRead = route.method === 'GET' || route.method === 'HEAD';
    const { access, perMinute = isRead ? READS_PER_MINUTE : WRITES_PER_MINUTE } =
      route.config ?? {};
    if (!access) throw new Error(`${route.method} ${route.url} states no access rule`);
    const max = Math.ceil(perMinute * context.settings.RATE_LIMIT_FACTOR);
    route.config = { ...route.config, rateLimit: { max, timeWindow: 60_000 } };
    const described = { 'x-access': access, security: access === 'guest' ? [] : [{ bearer: [] }] };
    route.schema = { ...route.schema, ...described };
  });

  api.decorateRequest('caller', null);
  api.addHook('onRequest', async (request) => {
    const { access = 'guest' } = request.routeOptions.config;
    const session = await identify(context, bearerToken(request.headers.authorization));
    request.caller = session?.learner ?? null;
    if (access === 'guest') return;
    if (learnerOf(request).role !== 'operator' && access === 'operator') {
      throw forbidden('Only an operator may do this.');
    }
  });

  await api.register(rateLimit, {
    global: false,
    keyGenerator: (request) => request.caller?.id ?? request.ip,
    errorResponseBuilder: () => rateLimited(),
  });
}

export function learnerOf(request: FastifyRequest): Learner {
  if (!request.caller) throw unauthorized();
  return request.caller;
}

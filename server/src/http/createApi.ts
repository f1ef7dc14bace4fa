import type { ErrorReply } from '@certspar/core';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import Fastify, {
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
} from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { ZodType } from 'zod';
import type { Context } from '../context';
import { notFound } from '../errors';
import { toRefusal } from '../refusals';
import { guardRoutes } from './access';
import { drainOnClosing } from './draining';
import { addServiceRoutes } from './serviceRoutes';
import { refuseUnreadableRequest } from './unreadableRequests';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** Adds a subject's routes, in a plugin scope of their own. */
export type Routes = (api: Api, context: Context) => void | Promise<void>;

const BODY_LIMIT_BYTES = 512 * 1024;
const REQUEST_LIMIT_MS = 120_000;

function sendRefusal(error: unknown, request: FastifyRequest, reply: FastifyReply) {
  const { status, code, message } = toRefusal(error, request.log);
  return reply.status(status).send({ error: { code, message } } satisfies ErrorReply);
}

/** A reply passes through its schema, so a field that the schema does not list never leaves. */
function replySerializer({ schema }: { schema: ZodType }) {
  return (reply: unknown) => {
    const { data, error } = schema.safeParse(reply);
    if (error) throw new Error(`A reply does not fit its schema: ${error.message}`);
    return JSON.stringify(data);
  };
}

/** Many clients call every request JSON, even one that has no body. */
function acceptEmptyJson(api: Api): void {
  const parse = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => (text === '' ? done(null, undefined) : parse(request, text, done)),
  );
}

export async function createApi(context: Context): Promise<Api> {
  const { CORS_ORIGINS, TRUSTED_PROXIES } = context.settings;
  const api = Fastify({
    loggerInstance: context.log as FastifyBaseLogger,
    trustProxy: TRUSTED_PROXIES.length > 0 && TRUSTED_PROXIES,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_LIMIT_MS,
    // Fastify's own 503 has neither our error shape nor CORS headers, and the database closes last.
    return503OnClosing: false,
    frameworkErrors: sendRefusal,
    clientErrorHandler: refuseUnreadableRequest,
  }).withTypeProvider<ZodTypeProvider>();

  acceptEmptyJson(api);
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(replySerializer);
  api.setErrorHandler(sendRefusal);
  api.setNotFoundHandler((request, reply) => sendRefusal(notFound('address'), request, reply));
  drainOnClosing(api, context.closing);

  await api.register(helmet, { crossOriginResourcePolicy: { policy: 'cross-origin' } });
  await api.register(cors, {
    origin: CORS_ORIGINS,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: 7_200,
  });
  await guardRoutes(api, context);
  await addServiceRoutes(api, context);
  return api;
}

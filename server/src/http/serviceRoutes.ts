import { errorReplySchema } from '@certspar/core';
import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Context } from '../context';
import { pingDatabase } from '../db/outage';

/** The routes that describe the server itself: its health and its API. */
export async function addServiceRoutes(api: FastifyInstance, { db, log }: Context): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Certspar', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform({ schema, ...route }) {
      const unstated = { [route.route.method === 'GET' ? 200 : 204]: z.undefined() };
      const response = { ...(schema.response ?? unstated), default: errorReplySchema };
      return jsonSchemaTransform({ ...route, schema: { ...schema, response } });
    },
  });

  const config = { access: 'guest' } as const;
  api.get('/openapi.json', { config, schema: { summary: 'This document' } }, () => api.swagger());
  api.get(
    '/health',
    {
      config: { ...config, perMinute: 60_000 },
      // A monitor's constant calls would drown the log.
      logLevel: log.isLevelEnabled('info') ? 'warn' : undefined,
      schema: { summary: 'Answers 200 while the server can reach its database' },
    },
    async () => {
      await pingDatabase(db);
      return { status: 'ok' };
    },
  );
}

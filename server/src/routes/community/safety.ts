import {
  afterIdQuerySchema,
  idParamsSchema as params,
  newReportSchema,
  pageOf,
  personSchema,
} from '@certspar/core';
import { learnerOf } from '../../http/access';
import type { Routes } from '../../http/createApi';
import { block, listBlocked, unblock } from '../../services/community/blocks';
import { deleteOwnItem } from '../../services/community/items';
import { reportItem } from '../../services/community/reports';

/** What a learner can do about unwanted content: delete their own, report or block. */
export const safetyRoutes: Routes = (api, context) => {
  const { db } = context;
  const config = { access: 'learner', perMinute: 30 } as const;

  for (const targetType of newReportSchema.shape.targetType.options) {
    api.delete(
      `/v1/${targetType}s/:id`,
      { config, schema: { summary: `Delete your own ${targetType}`, params } },
      async (request, reply) => {
        const target = { targetType, targetId: request.params.id };
        await deleteOwnItem(context, learnerOf(request).id, target);
        return reply.status(204).send();
      },
    );
  }

  api.post(
    '/v1/reports',
    { config, schema: { summary: 'Report a post, comment or message', body: newReportSchema } },
    async (request, reply) => {
      await reportItem(context, learnerOf(request).id, request.body);
      return reply.status(204).send();
    },
  );

  api.get(
    '/v1/blocks',
    {
      config: { access: 'learner' },
      schema: {
        summary: 'The people whom you have blocked',
        querystring: afterIdQuerySchema,
        response: { 200: pageOf(personSchema) },
      },
    },
    (request) => listBlocked(db, learnerOf(request).id, request.query.cursor),
  );

  api.put(
    '/v1/blocks/:id',
    { config, schema: { summary: 'Block someone', params } },
    async (request, reply) => {
      await block(db, learnerOf(request).id, request.params.id);
      return reply.status(204).send();
    },
  );

  api.delete(
    '/v1/blocks/:id',
    { config, schema: { summary: 'Unblock someone', params } },
    async (request, reply) => {
      await unblock(db, learnerOf(request).id, request.params.id);
      return reply.status(204).send();
    },
  );
};

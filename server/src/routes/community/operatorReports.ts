import {
  idParamsSchema as params,
  pageOf,
  positionQuerySchema,
  reportedItemSchema,
} from '@certspar/core';
import type { Routes } from '../../http/createApi';
import {
  listReportedItems,
  removeReportedItem,
  restoreReportedItem,
} from '../../services/community/reports';

export const operatorReportRoutes: Routes = (api, context) => {
  const config = { access: 'operator' } as const;

  api.get(
    '/v1/operator/reports',
    {
      config,
      schema: {
        summary: 'Reported posts, comments and messages, the longest waiting first',
        querystring: positionQuerySchema,
        response: { 200: pageOf(reportedItemSchema) },
      },
    },
    ({ query }) => listReportedItems(context.db, query.cursor),
  );

  api.post(
    '/v1/operator/reports/:id/restore',
    { config, schema: { summary: 'Dismiss the reports of the item with this targetId', params } },
    async (request, reply) => {
      await restoreReportedItem(context, request.params.id);
      return reply.status(204).send();
    },
  );

  api.post(
    '/v1/operator/reports/:id/remove',
    { config, schema: { summary: 'Erase the reported item with this targetId', params } },
    async (request, reply) => {
      await removeReportedItem(context, request.params.id);
      return reply.status(204).send();
    },
  );
};

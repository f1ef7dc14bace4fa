import { certParamsSchema, rankingsQuerySchema, rankingsSchema } from '@certspar/core';
import { learnerOf } from '../../http/access';
import type { Routes } from '../../http/createApi';
import { readRankings } from '../../services/seasons/rankings';

export const rankingRoutes: Routes = (api, context) => {
  api.get(
    '/v1/certifications/:id/rankings',
    {
      config: { access: 'learner' },
      schema: {
        summary: "The top of this season's table or the last one's, with the caller's own standing",
        params: certParamsSchema,
        querystring: rankingsQuerySchema,
        response: { 200: rankingsSchema },
      },
    },
    (request) => readRankings(context, learnerOf(request), request.params.id, request.query.season),
  );
};

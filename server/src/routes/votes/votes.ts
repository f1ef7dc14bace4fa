import { idParamsSchema, voteReplySchema, voteSchema } from '@certspar/core';
import { learnerOf } from '../../http/access';
import type { Routes } from '../../http/createApi';
import { castVote } from '../../services/votes/voting';

export const voteRoutes: Routes = (api, context) => {
  api.put(
    '/v1/questions/:id/vote',
    {
      config: { access: 'learner' },
      schema: {
        summary: 'Cast, change or withdraw a vote on an answered question',
        params: idParamsSchema,
        body: voteSchema,
        response: { 200: voteReplySchema },
      },
    },
    (request) => castVote(context, learnerOf(request).id, request.params.id, request.body),
  );
};

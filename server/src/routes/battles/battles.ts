import {
  afterIdQuerySchema,
  battlePageSchema,
  battleResultSchema,
  challengeRefSchema,
  challengeSchema,
  idParamsSchema,
  newChallengeSchema,
} from '@certspar/core';
import { learnerOf } from '../../http/access';
import type { Routes } from '../../http/createApi';
import { createChallenge, readChallenge } from '../../services/battles/challenges';
import { listResults, readResult } from '../../services/battles/results';

export const battleRoutes: Routes = (api, context) => {
  const config = { access: 'learner' } as const;

  api.get(
    '/v1/battles',
    {
      config,
      schema: {
        summary: "The learner's ended battles, newest first",
        querystring: afterIdQuerySchema,
        response: { 200: battlePageSchema },
      },
    },
    (request) => listResults(context, learnerOf(request).id, request.query.cursor),
  );

  api.get(
    '/v1/battles/:id',
    {
      config,
      schema: {
        summary: 'The result of an ended battle, for one of its players',
        params: idParamsSchema,
        response: { 200: battleResultSchema },
      },
    },
    (request) => readResult(context, learnerOf(request).id, request.params.id),
  );

  api.post(
    '/v1/challenges',
    {
      config,
      schema: {
        summary: 'A code with which a friend can battle the learner',
        body: newChallengeSchema,
        response: { 200: challengeSchema },
      },
    },
    (request) => createChallenge(context, learnerOf(request).id, request.body.certId),
  );

  api.get(
    '/v1/challenges/:code',
    {
      config: { ...config, perMinute: 20 },
      schema: {
        summary: 'Who made a challenge, and on what',
        params: challengeRefSchema,
        response: { 200: challengeSchema },
      },
    },
    (request) => readChallenge(context, learnerOf(request).id, request.params.code),
  );
};

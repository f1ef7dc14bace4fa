import {
  bankStatusSchema,
  offlinePackSchema,
  packRequestSchema,
  practiceSessionSchema,
  setRequestSchema,
  trialRequestSchema,
  trialSetSchema,
} from '@certspar/core';
import type { FastifyRequest } from 'fastify';
import { learnerOf } from '../../http/access';
import type { Routes } from '../../http/createApi';
import { buildOfflinePack } from '../../services/practice/offlinePack';
import { startSet } from '../../services/practice/sets';
import { startTrial } from '../../services/practice/trial';

const callerOf = (request: FastifyRequest) => ({
  learner: learnerOf(request),
  address: request.ip,
});

export const practiceSetRoutes: Routes = (api, context) => {
  api.post(
    '/v1/practice-sessions',
    {
      config: { access: 'learner' },
      schema: {
        summary: 'Start or resume a set; 202 while its questions are being written',
        body: setRequestSchema,
        response: { 200: practiceSessionSchema, 202: bankStatusSchema },
      },
    },
    async (request, reply) => {
      const started = await startSet(context, { ...request.body, ...callerOf(request) });
      return reply.status('state' in started ? 202 : 200).send(started);
    },
  );

  api.post(
    '/v1/trials',
    {
      config: { access: 'guest' },
      schema: {
        summary: "A guest's questions; 202 while they are being written",
        body: trialRequestSchema,
        response: { 200: trialSetSchema, 202: bankStatusSchema },
      },
    },
    async (request, reply) => {
      const started = await startTrial(context, request.body.certId, request.ip);
      return reply.status('state' in started ? 202 : 200).send(started);
    },
  );

  api.post(
    '/v1/offline-packs',
    {
      config: { access: 'learner' },
      schema: {
        summary: 'Draw questions, reviews and Daily Questions for a device to hold',
        body: packRequestSchema,
        response: { 200: offlinePackSchema },
      },
    },
    (request) => buildOfflinePack(context, callerOf(request), request.body),
  );
};

import {
  certParamsSchema,
  fillProgressSchema,
  generationOrderSchema,
  generationReportQuerySchema,
  generationReportSchema,
} from '@certspar/core';
import type { Routes } from '../../http/createApi';
import { orderQuestions, readFillProgress, reportGeneration } from '../../services/banks/oversight';

export const operatorGenerationRoutes: Routes = (api, context) => {
  const config = { access: 'operator' } as const;

  api.post(
    '/v1/operator/certifications/:id/generation',
    {
      config,
      schema: {
        summary: 'Have more questions written',
        params: certParamsSchema,
        body: generationOrderSchema,
        response: { 202: fillProgressSchema },
      },
    },
    async ({ params, body }, reply) =>
      reply.status(202).send(await orderQuestions(context, params.id, body.count)),
  );

  api.get(
    '/v1/operator/certifications/:id/generation',
    {
      config,
      schema: {
        summary: "How far a bank's fill has come, or how it ended",
        params: certParamsSchema,
        response: { 200: fillProgressSchema },
      },
    },
    ({ params }) => readFillProgress(context.db, params.id),
  );

  api.get(
    '/v1/operator/generation',
    {
      config,
      schema: {
        summary: 'Coverage, yield, rejections by reason and tokens used',
        querystring: generationReportQuerySchema,
        response: { 200: generationReportSchema },
      },
    },
    ({ query }) => reportGeneration(context.db, query.certId),
  );
};

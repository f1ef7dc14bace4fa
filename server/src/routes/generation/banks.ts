import {
  bankQuerySchema,
  bankStatusSchema,
  certParamsSchema,
  glossaryQuerySchema,
  glossarySchema,
} from '@certspar/core';
import type { Routes } from '../../http/createApi';
import { readGlossary } from '../../services/banks/glossary';
import { readBankStatus } from '../../services/banks/status';

export const bankRoutes: Routes = (api, context) => {
  const config = { access: 'guest' } as const;

  api.get(
    '/v1/certifications/:id/bank',
    {
      config,
      schema: {
        summary: 'How many questions are ready, for someone who is waiting; it starts nothing',
        params: certParamsSchema,
        querystring: bankQuerySchema,
        response: { 200: bankStatusSchema },
      },
    },
    ({ params, query }) => readBankStatus(context.db, params.id, query),
  );

  api.get(
    '/v1/certifications/:id/glossary',
    {
      config,
      schema: {
        summary: 'List or search the terms; an empty glossary starts being written',
        params: certParamsSchema,
        querystring: glossaryQuerySchema,
        response: { 200: glossarySchema },
      },
    },
    ({ params, query, caller, ip }) =>
      readGlossary(context, params.id, query.q, { learner: caller, address: ip }),
  );
};

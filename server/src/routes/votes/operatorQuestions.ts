import {
  idParamsSchema,
  questionRecordSchema,
  questionSchema,
  removedPageSchema,
  removedQuerySchema,
  suspectKeySchema,
  suspectQuerySchema,
} from '@certspar/core';
import { z } from 'zod';
import type { Routes } from '../../http/createApi';
import { removeQuestion, restoreQuestion } from '../../services/votes/removal';
import { describeQuestion, listRemoved, listSuspectKeys } from '../../services/votes/scrutiny';

export const operatorQuestionRoutes: Routes = (api, context) => {
  const config = { access: 'operator' } as const;
  const oneQuestion = { params: idParamsSchema, response: { 200: questionRecordSchema } };

  api.get(
    '/v1/operator/suspect-keys',
    {
      config,
      schema: {
        summary: 'Questions to which most learners first gave the same wrong choice',
        querystring: suspectQuerySchema,
        response: { 200: z.object({ items: z.array(suspectKeySchema) }) },
      },
    },
    ({ query }) => listSuspectKeys(context, query),
  );

  api.get(
    '/v1/operator/removed-questions',
    {
      config,
      schema: {
        summary: 'Removed questions and why, the latest first',
        querystring: removedQuerySchema,
        response: { 200: removedPageSchema },
      },
    },
    ({ query }) => listRemoved(context, query),
  );

  api.get(
    '/v1/operator/questions/:id',
    { config, schema: { summary: 'A question with its answers and votes', ...oneQuestion } },
    ({ params }) => describeQuestion(context, params.id),
  );

  api.patch(
    '/v1/operator/questions/:id',
    {
      config,
      schema: {
        summary: 'Remove a question, or restore it and overrule its Bad votes',
        body: questionSchema.pick({ status: true }).strict(),
        ...oneQuestion,
      },
    },
    ({ params, body }) =>
      (body.status === 'removed' ? removeQuestion : restoreQuestion)(context, params.id),
  );
};

import {
  answeredQuestionSchema,
  attemptBatchSchema,
  attemptReceiptSchema,
  historyPageSchema,
  historyQuerySchema,
  idParamsSchema,
  modeTotalsSchema,
} from '@certspar/core';
import { learnerOf } from '../../http/access';
import type { Routes } from '../../http/createApi';
import { recordAttempts } from '../../services/practice/attempts';
import { listHistory, showAttemptedQuestion, totalHistory } from '../../services/practice/history';

export const attemptRoutes: Routes = (api, context) => {
  const { db } = context;
  const config = { access: 'learner' } as const;

  api.post(
    '/v1/attempts',
    {
      config: { ...config, perMinute: 600 },
      schema: {
        summary: 'Record answers; a resent one changes nothing, and a bad one blocks no other',
        body: attemptBatchSchema,
        response: { 200: attemptReceiptSchema },
      },
    },
    (request) => recordAttempts(context, learnerOf(request), request.body),
  );

  api.get(
    '/v1/attempts',
    {
      config,
      schema: {
        summary: "The learner's answers, newest first",
        querystring: historyQuerySchema,
        response: { 200: historyPageSchema },
      },
    },
    (request) => listHistory(db, learnerOf(request).id, request.query),
  );

  api.get(
    '/v1/attempts/totals',
    {
      config,
      schema: { summary: 'Answers given and right, by mode', response: { 200: modeTotalsSchema } },
    },
    (request) => totalHistory(db, learnerOf(request).id),
  );

  api.get(
    '/v1/questions/:id',
    {
      config,
      schema: {
        summary: 'A question that the learner has attempted, with their vote',
        params: idParamsSchema,
        response: { 200: answeredQuestionSchema },
      },
    },
    (request) => showAttemptedQuestion(db, learnerOf(request).id, request.params.id),
  );
};

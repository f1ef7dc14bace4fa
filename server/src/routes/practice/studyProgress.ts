import {
  certScopeSchema,
  reviewPageSchema,
  reviewQuerySchema,
  studyOverviewSchema,
  usageReplySchema,
} from '@certspar/core';
import { learnerOf } from '../../http/access';
import type { Routes } from '../../http/createApi';
import { describeUsage, requireOverview } from '../../services/practice/overview';
import { listDueReviews } from '../../services/practice/review';

export const studyProgressRoutes: Routes = (api, context) => {
  const config = { access: 'learner' } as const;

  api.get(
    '/v1/home',
    {
      config,
      schema: {
        summary: 'Streak, usage, due reviews and accuracy by section, in one reply',
        querystring: certScopeSchema,
        response: { 200: studyOverviewSchema },
      },
    },
    (request) => requireOverview(context, learnerOf(request), request.query.certId),
  );

  api.get(
    '/v1/usage',
    {
      config,
      schema: { summary: 'What is used and left this week', response: { 200: usageReplySchema } },
    },
    (request) => describeUsage(context, learnerOf(request)),
  );

  api.get(
    '/v1/review',
    {
      config,
      schema: {
        summary: 'The review items that are due, longest overdue first',
        querystring: reviewQuerySchema,
        response: { 200: reviewPageSchema },
      },
    },
    (request) => listDueReviews(context, learnerOf(request), request.query),
  );
};

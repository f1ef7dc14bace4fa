import { cardMarkBatchSchema, certParamsSchema, flashcardListSchema } from '@certspar/core';
import { learnerOf } from '../../http/access';
import type { Routes } from '../../http/createApi';
import { listFlashcards, recordCardMarks } from '../../services/study/flashcards';

export const flashcardRoutes: Routes = (api, context) => {
  api.get(
    '/v1/certifications/:id/flashcards',
    {
      config: { access: 'learner' },
      schema: {
        summary: 'The terms that the learner has marked, with their places in the review queue',
        params: certParamsSchema,
        response: { 200: flashcardListSchema },
      },
    },
    async (request) => ({
      items: await listFlashcards(context.db, learnerOf(request).id, request.params.id),
    }),
  );

  api.post(
    '/v1/flashcard-marks',
    {
      config: { access: 'learner', perMinute: 300 },
      schema: {
        summary: 'Mark cards known or unknown; a resent or an older mark changes nothing',
        body: cardMarkBatchSchema,
        response: { 200: flashcardListSchema },
      },
    },
    async (request) => ({
      items: await recordCardMarks(context, learnerOf(request), request.body.marks),
    }),
  );
};

import {
  aiThreadSchema,
  answerEventSchema,
  askRequestSchema,
  idParamsSchema,
} from '@certspar/core';
import { learnerOf } from '../../http/access';
import type { Routes } from '../../http/createApi';
import { sendEvents } from '../../http/eventStream';
import { deliverAnswer } from '../../services/study/answers';
import { admitQuestion, readThread } from '../../services/study/threads';

export const askAiRoutes: Routes = (api, context) => {
  api.get(
    '/v1/questions/:id/thread',
    {
      config: { access: 'learner' },
      schema: {
        summary: "The learner's Ask AI thread on a question, and how many they may still ask today",
        params: idParamsSchema,
        response: { 200: aiThreadSchema },
      },
    },
    (request) => readThread(context, learnerOf(request), request.params.id),
  );

  api.post(
    '/v1/questions/:id/thread',
    {
      config: { access: 'learner', perMinute: 60 },
      schema: {
        summary: 'Ask AI about a question that the learner has answered',
        description:
          'Replies with server-sent events, each a JSON object: `{ type: "words", text }` and ' +
          '`{ type: "waiting" }`, then `{ type: "done", exchange, questionsLeft }` or ' +
          '`{ type: "failed" }`.',
        params: idParamsSchema,
        body: askRequestSchema,
        response: { 200: { content: { 'text/event-stream': { schema: answerEventSchema } } } },
      },
    },
    async (request, reply) => {
      const { params, body } = request;
      const admission = await admitQuestion(context, learnerOf(request), params.id, body);
      return sendEvents(reply, context.closing, (listener) =>
        deliverAnswer(context, admission, listener),
      );
    },
  );
};

import {
  conversationSchema,
  idParamsSchema as params,
  messageSchema,
  newConversationSchema,
  pageOf,
  positionQuerySchema as querystring,
  readMarkSchema,
  unreadTotalSchema,
} from '@certspar/core';
import { learnerOf } from '../../http/access';
import type { Routes } from '../../http/createApi';
import {
  countUnread,
  listConversations,
  markRead,
  openDm,
  readConversation,
} from '../../services/community/conversations';
import { listMessages } from '../../services/community/messages';

export const conversationRoutes: Routes = (api, { db }) => {
  const config = { access: 'learner' } as const;
  const response = { 200: conversationSchema };

  api.get(
    '/v1/conversations',
    {
      config,
      schema: {
        summary: "The target certification's group, then DMs by their latest message",
        querystring,
        response: { 200: pageOf(conversationSchema) },
      },
    },
    (request) => listConversations(db, learnerOf(request), request.query.cursor),
  );

  api.post(
    '/v1/conversations',
    {
      config: { ...config, perMinute: 20 },
      schema: { summary: 'Open the DM with someone', body: newConversationSchema, response },
    },
    (request) => openDm(db, learnerOf(request).id, request.body.userId),
  );

  api.get(
    '/v1/conversations/unread',
    {
      config,
      schema: { summary: 'How many messages are unread', response: { 200: unreadTotalSchema } },
    },
    (request) => countUnread(db, learnerOf(request).id),
  );

  api.get(
    '/v1/conversations/:id',
    { config, schema: { summary: 'One conversation', params, response } },
    (request) => readConversation(db, learnerOf(request).id, request.params.id),
  );

  api.get(
    '/v1/conversations/:id/messages',
    {
      config,
      schema: {
        summary: "A conversation's messages, newest first",
        params,
        querystring,
        response: { 200: pageOf(messageSchema) },
      },
    },
    (request) => listMessages(db, learnerOf(request).id, request.params.id, request.query.cursor),
  );

  api.put(
    '/v1/conversations/:id/read',
    {
      // Sent for each message that arrives in an open conversation.
      config: { ...config, perMinute: 600 },
      schema: { summary: 'Mark messages as read', params, body: readMarkSchema },
    },
    async (request, reply) => {
      await markRead(db, learnerOf(request).id, request.params.id, request.body.position);
      return reply.status(204).send();
    },
  );
};

import {
  commentSchema,
  idParamsSchema as params,
  newCommentSchema,
  newPostSchema,
  pageOf,
  positionQuerySchema as querystring,
  postSchema,
} from '@certspar/core';
import { learnerOf } from '../../http/access';
import type { Routes } from '../../http/createApi';
import {
  addComment,
  listComments,
  listPosts,
  publishPost,
  readPost,
  setLiked,
} from '../../services/community/posts';

export const postRoutes: Routes = (api, context) => {
  const { db } = context;
  const config = { access: 'learner' } as const;
  const onePost = { params, response: { 200: postSchema } };

  api.get(
    '/v1/posts',
    {
      config,
      schema: {
        summary: 'The timeline, newest first',
        querystring,
        response: { 200: pageOf(postSchema) },
      },
    },
    (request) => listPosts(db, learnerOf(request).id, request.query.cursor),
  );

  api.post(
    '/v1/posts',
    {
      config: { ...config, perMinute: 30 },
      schema: { summary: 'Publish a post', body: newPostSchema, response: { 201: postSchema } },
    },
    async (request, reply) =>
      reply.status(201).send(await publishPost(context, learnerOf(request).id, request.body)),
  );

  api.get('/v1/posts/:id', { config, schema: { summary: 'One post', ...onePost } }, (request) =>
    readPost(db, learnerOf(request).id, request.params.id),
  );

  api.put(
    '/v1/posts/:id/like',
    { config, schema: { summary: 'Like a post', ...onePost } },
    (request) => setLiked(db, learnerOf(request).id, request.params.id, true),
  );

  api.delete(
    '/v1/posts/:id/like',
    { config, schema: { summary: 'Take back a like', ...onePost } },
    (request) => setLiked(db, learnerOf(request).id, request.params.id, false),
  );

  api.get(
    '/v1/posts/:id/comments',
    {
      config,
      schema: {
        summary: "A post's comments, newest first",
        params,
        querystring,
        response: { 200: pageOf(commentSchema) },
      },
    },
    (request) => listComments(db, learnerOf(request).id, request.params.id, request.query.cursor),
  );

  api.post(
    '/v1/posts/:id/comments',
    {
      config: { ...config, perMinute: 30 },
      schema: {
        summary: 'Comment on a post',
        params,
        body: newCommentSchema,
        response: { 201: commentSchema },
      },
    },
    async (request, reply) =>
      reply
        .status(201)
        .send(await addComment(context, learnerOf(request).id, request.params.id, request.body)),
  );
};

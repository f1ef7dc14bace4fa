import { idParamsSchema, uploadedImageSchema, userSchema } from '@certspar/core';
import { learnerOf } from '../../http/access';
import type { Routes } from '../../http/createApi';
import { fileBody } from '../../http/fileBody';
import { uploadBudget } from '../../http/uploadBudget';
import { changeAvatar, readImage, saveUpload } from '../../services/community/images';
import { UPLOAD_LIMIT_BYTES } from '../../services/community/reencode';

const config = { access: 'learner', perMinute: 20 } as const;
const photoBody = fileBody(['image/jpeg', 'image/png', 'image/webp']);

export const imageRoutes: Routes = (api, context) => {
  // A file is judged by its bytes, whatever type it claims.
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', { parseAs: 'buffer' }, (_, body, done) => done(null, body));
  const uploading = {
    config,
    bodyLimit: UPLOAD_LIMIT_BYTES,
    onRequest: uploadBudget(UPLOAD_LIMIT_BYTES),
  };

  api.post(
    '/v1/images',
    {
      ...uploading,
      schema: {
        summary: 'Upload a photo, for a post made within the hour',
        ...photoBody,
        response: { 201: uploadedImageSchema },
      },
    },
    async (request, reply) =>
      reply.status(201).send(await saveUpload(context.db, learnerOf(request).id, request.body)),
  );

  api.get(
    '/v1/images/:id',
    {
      // A whole classroom may be scrolling behind one address.
      config: { access: 'guest', perMinute: 3_000 },
      schema: { summary: "An avatar or a post's photo, as a JPEG", params: idParamsSchema },
    },
    async ({ caller, params }, reply) => {
      const jpeg = await readImage(context.db, caller, params.id);
      // No shared cache may go on serving what has been deleted.
      return reply.type('image/jpeg').header('cache-control', 'private, max-age=300').send(jpeg);
    },
  );

  const response = { 200: userSchema };

  api.put(
    '/v1/me/avatar',
    { ...uploading, schema: { summary: 'Replace the avatar', ...photoBody, response } },
    (request) => changeAvatar(context, learnerOf(request).id, request.body),
  );

  api.delete(
    '/v1/me/avatar',
    { config, schema: { summary: 'Remove the avatar', response } },
    (request) => changeAvatar(context, learnerOf(request).id, null),
  );
};

import { profileChangeSchema, userSchema } from '@certspar/core';
import { learnerOf } from '../../http/access';
import type { Routes } from '../../http/createApi';
import { deleteAccount } from '../../services/accounts/deletion';
import { changeProfile, describeUser } from '../../services/accounts/profile';

export const profileRoutes: Routes = (api, context) => {
  const config = { access: 'learner' } as const;
  const response = { 200: userSchema };

  api.get('/v1/me', { config, schema: { summary: 'The signed-in learner', response } }, (request) =>
    describeUser(context, learnerOf(request)),
  );

  api.patch(
    '/v1/me',
    { config, schema: { summary: 'Change the profile', body: profileChangeSchema, response } },
    (request) => changeProfile(context, learnerOf(request), request.body),
  );

  api.delete(
    '/v1/me',
    { config, schema: { summary: 'Cancel billing and erase the account' } },
    async (request, reply) => {
      await deleteAccount(context, learnerOf(request).id);
      return reply.status(204).send();
    },
  );
};

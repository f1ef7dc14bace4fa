import { roleChangeSchema, roleHolderSchema } from '@certspar/core';
import { z } from 'zod';
import type { Routes } from '../../http/createApi';
import { changeRole, listOperators } from '../../services/operations/roles';

export const operatorRoleRoutes: Routes = (api, context) => {
  const config = { access: 'operator' } as const;

  api.get(
    '/v1/operator/roles',
    {
      config,
      schema: {
        summary: 'The accounts that hold the operator role',
        response: { 200: z.object({ items: z.array(roleHolderSchema) }) },
      },
    },
    () => listOperators(context),
  );

  api.put(
    '/v1/operator/roles',
    {
      config,
      schema: {
        summary: 'Grant or revoke the operator role by e-mail address',
        body: roleChangeSchema,
        response: { 200: roleHolderSchema },
      },
    },
    ({ body }) => changeRole(context, body),
  );
};

import { membershipSchema, receiptClaimSchema } from '@certspar/core';
import { learnerOf } from '../../http/access';
import type { Routes } from '../../http/createApi';
import { membershipOf } from '../../services/plans/membership';
import { cancelSubscription, claimReceipt } from '../../services/plans/subscriptions';

export const membershipRoutes: Routes = (api, context) => {
  // Each write costs a call to the store.
  const config = { access: 'learner', perMinute: 30 } as const;
  const response = { 200: membershipSchema };

  api.get(
    '/v1/membership',
    {
      config: { access: 'learner' },
      schema: { summary: "The learner's plan and subscription", response },
    },
    (request) => membershipOf(context, learnerOf(request)),
  );

  api.post(
    '/v1/membership/receipts',
    {
      config,
      schema: {
        summary: 'Set the plan to what the store confirms for a receipt',
        body: receiptClaimSchema,
        response,
      },
    },
    (request) => claimReceipt(context, learnerOf(request).id, request.body.receipt),
  );

  api.delete(
    '/v1/membership/renewal',
    { config, schema: { summary: 'Cancel at the end of the paid period', response } },
    (request) => cancelSubscription(context, learnerOf(request).id),
  );
};

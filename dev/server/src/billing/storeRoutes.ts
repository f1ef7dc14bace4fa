import { idParamsSchema, planChoiceSchema } from '@certspar/core';
import type { CertsparServer } from '@certspar/server/createServer';
import { Refusal } from '@certspar/server/errors';
import { learnerOf } from '@certspar/server/http/access';
import { z } from 'zod';
import { checkoutPage } from './checkoutPage';
import { billFor, payOrder, placeOrder, storeStatus } from './store';
import { notOffered, PRICES, TRIAL, YEARLY } from './terms';

const paymentSchema = z.object({ card: z.enum(['good', 'expiring', 'declined']) });

/** One route for each method of the app's `BillingService`. */
export function addStoreRoutes({ api, context }: CertsparServer): void {
  const config = { access: 'learner' } as const;

  api.get('/dev/store/prices', { config }, () => PRICES);

  api.get('/dev/store/status', { config }, (request) => storeStatus(context, learnerOf(request)));

  api.post('/dev/store/trial', { config }, (request) =>
    placeOrder(context, learnerOf(request), TRIAL),
  );

  api.post('/dev/store/purchase', { config, schema: { body: planChoiceSchema } }, (request) =>
    placeOrder(context, learnerOf(request), { ...request.body, isTrial: false }),
  );

  api.post('/dev/store/yearly', { config }, async (request) => {
    const { yearlySwitch } = await storeStatus(context, learnerOf(request));
    if (!yearlySwitch) throw notOffered('Only monthly Standard can switch to yearly.');
    return placeOrder(context, learnerOf(request), YEARLY);
  });
}

/** A web view carries no token, so an order's random id is what opens its page. */
export function addCheckoutRoutes({ api, context }: CertsparServer): void {
  const config = { access: 'guest' } as const;
  const params = idParamsSchema;
  // This page alone may run its own script and be framed, and only by the app.
  const directives = {
    scriptSrc: ["'unsafe-inline'"],
    frameAncestors: ["'self'", ...context.settings.CORS_ORIGINS],
    upgradeInsecureRequests: null,
  };
  const helmet = { frameguard: false, contentSecurityPolicy: { directives } };

  api.get(
    '/dev/store/checkout/:id',
    { config, helmet, schema: { params } },
    async (request, reply) => {
      const page = checkoutPage(await billFor(context, request.params.id));
      return reply.type('text/html').send(page);
    },
  );

  api.post(
    '/dev/store/checkout/:id',
    { config, schema: { params, querystring: paymentSchema } },
    (request) => {
      const { card } = request.query;
      if (card === 'declined') {
        throw new Refusal(
          402,
          'declined',
          'Your card was declined, so you were not charged. Try another card.',
        );
      }
      return payOrder(context, request.params.id, card);
    },
  );
}

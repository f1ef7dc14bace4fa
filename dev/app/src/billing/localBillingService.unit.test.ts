import { installParts } from '@certspar/app/src/config/parts';
import { BillingError } from '@certspar/app/src/services/billing';
import { useAccountStore } from '@certspar/app/src/store/useAccountStore';
import { fakeServer, memoryTokenStore, refusal } from '@certspar/app/test/fakeServer';
import { createLocalBillingService } from './localBillingService';

installParts({ apiUrl: 'http://server.test', tokenStore: memoryTokenStore() });

it('remembers a purchase across a restart, and forgets it at sign-out', async () => {
  const status = { purchase: { receipt: 'r-1' }, yearlySwitch: null };
  useAccountStore.setState({ user: { id: 'mika' } });
  fakeServer({ 'GET /dev/store/status': status });
  await createLocalBillingService().status();

  fakeServer({});
  const restarted = createLocalBillingService();
  expect(await restarted.status()).toEqual(status);
  await useAccountStore.getState().signOut();
  await expect(restarted.status()).rejects.toMatchObject({ code: 'unavailable' });
  await expect(createLocalBillingService().status()).rejects.toBeInstanceOf(BillingError);
});

it('fails with a typed error when the store refuses an order or a card', async () => {
  fakeServer({
    'POST /dev/store/trial': refusal(409, 'not_offered'),
    'POST /dev/store/purchase': { checkoutPath: '/checkout' },
  });
  const billing = createLocalBillingService();
  await expect(billing.startTrial()).rejects.toMatchObject({ code: 'not_offered' });
  const checkout = await billing.purchase('lite', 'month');
  const declined = JSON.stringify({ error: { code: 'declined', message: 'No.' } });
  expect(() => checkout.receiptIn(declined)).toThrow(BillingError);
});

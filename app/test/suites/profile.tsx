import { fireEvent, screen } from '@testing-library/react-native';
import { BillingError } from '../../src/services/billing';
import { refusal } from '../fakeServer';
import { press, renderApp } from '../renderApp';

const FREE = { plan: 'free', planInterval: null, trialEndsAt: null, subscription: null };
const STANDARD = { ...FREE, plan: 'standard', planInterval: 'month' };
const CHECKOUT_URL = 'https://store.test/checkout';
const ON_PROFILE = ['Tabs', { screen: 'ProfileTab' }];

const store = (methods) => ({
  billing: {
    getPlans: async () => [{ plan: 'standard', interval: 'month', amount: 9.99, currency: 'USD' }],
    status: async () => ({ purchase: null, yearlySwitch: null }),
    startTrial: async () => ({ url: CHECKOUT_URL, receiptIn: (message) => message }),
    ...methods,
  },
});
const openPlans = (setup) =>
  renderApp({ at: ['Plans'], replies: { 'GET /v1/membership': FREE }, ...setup });

async function fromCheckout(event, nativeEvent) {
  await screen.findByRole('heading', { name: 'Checkout' });
  fireEvent(screen.UNSAFE_getByType('WebView'), event, { nativeEvent });
}

describe('Plans', () => {
  it.each([
    ['a failure', { replies: {} }, "That didn't load"],
    ['no connection', { online: false }, 'Needs connection.'],
  ])('shows %s', async (_, setup, text) => {
    await openPlans(setup);
    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  it('compares the plans and offers nothing when no billing was handed in', async () => {
    await openPlans();
    expect(await screen.findByText(/Buying a plan is unavailable/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/Free: 20. Lite: 50. Standard: 200/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /trial|Subscribe/ })).toBeNull();
  });

  it("shows the store's refusal, and a checkout that did not load", async () => {
    const purchase = () => Promise.reject(new BillingError('not_offered', 'Not sold here.'));
    await openPlans({ parts: store({ purchase }) });
    await press(/^Subscribe/);
    expect(await screen.findByText('Not sold here.')).toBeOnTheScreen();
    await press('Start 7-day free trial');
    await fromCheckout('error');
    expect(await screen.findByText(/The checkout didn't load/)).toBeOnTheScreen();
  });

  it('sends the same receipt again, instead of selling again, when the server missed it', async () => {
    let [membership, isDown] = [FREE, true];
    const claim = () => (isDown ? refusal(503, 'store_unreachable') : (membership = STANDARD));
    const replies = {
      'GET /v1/membership': () => membership,
      'POST /v1/membership/receipts': claim,
    };
    const { calls } = await openPlans({ parts: store(), replies });
    await press('Start 7-day free trial');
    for (const url of ['null', 'https://store.test.example']) {
      await fromCheckout('message', { url, data: 'forged' });
    }
    await fromCheckout('message', { url: CHECKOUT_URL, data: 'r-1' });
    await screen.findByText(/we couldn't confirm it yet/);
    expect(screen.queryByRole('button', { name: /trial|Subscribe/ })).toBeNull();

    isDown = false;
    await press('Confirm my order');
    expect(await screen.findByLabelText('Your plan: Standard')).toBeOnTheScreen();
    expect(calls.flatMap(({ body }) => body?.receipt ?? [])).toEqual(['r-1', 'r-1']);
  });
});

describe('Profile', () => {
  it('keeps what was typed when a save fails, and asks before it is lost', async () => {
    await renderApp({ at: ['EditProfile'] });
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Mika R');
    await press('Save');
    expect(await screen.findByText(/Can't reach Certspar/)).toBeOnTheScreen();
    await press('Back');
    await press('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mika R');
  });

  it('stays signed in and says why when a deletion is refused', async () => {
    const replies = { 'DELETE /v1/me': refusal(503, 'store_unreachable', 'Billing is away.') };
    await renderApp({ at: ON_PROFILE, replies });
    await press('Delete account');
    await press('Delete for good');
    expect(await screen.findByText('Billing is away.')).toBeOnTheScreen();
    await press('Keep my account');
    expect(screen.getByText('mika@example.com')).toBeOnTheScreen();
  });
});

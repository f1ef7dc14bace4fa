import { formatMoney, PLAN_NAMES, PLAN_TRIAL, type Proration } from '@certspar/core';
import { htmlPage } from '../htmlPage';
import type { Wish } from './ledger';
import { priceOf } from './terms';

// The store's reply goes to whatever shows the page: a phone's web view, or the preview's frame.
const SCRIPT = `<script>
  addEventListener('click', async ({ target }) => {
    const card = target.closest('button')?.value;
    if (!card) return;
    try {
      const reply = await (await fetch('?card=' + card, { method: 'POST' })).text();
      if (window.ReactNativeWebView) ReactNativeWebView.postMessage(reply);
      else parent.postMessage(reply, '*');
    } catch {
      document.querySelector('[role=alert]').textContent = 'No connection. Try again.';
    }
  });
</script>`;

const button = (card: string, label: string, detail: string) =>
  `<button class="card" value="${card}"><strong>${label}</strong> ${detail}</button>`;

function trialOffer(): string {
  return `<p>Free for ${PLAN_TRIAL.days} days. It ends by itself.</p>
    ${button('good', 'Start the trial', 'No card is needed.')}`;
}

function paidOffer(order: Wish, { credit, due }: Proration): string {
  const less = credit.amount > 0 ? `, less ${formatMoney(credit)} for your unused time` : '';
  return `<p>${formatMoney(priceOf(order))} a ${order.interval}${less}.</p>
    ${button('good', `Pay ${formatMoney(due)}`, 'With a card that always works.')}
    ${button('expiring', 'Use an expiring card', 'It pays today and fails at the renewal.')}
    ${button('declined', 'Use a declined card', 'The payment is refused.')}`;
}

export function checkoutPage({ order, ...proration }: Proration & { order: Wish }): string {
  return htmlPage(
    `Certspar ${PLAN_NAMES[order.plan]}`,
    `${order.isTrial ? trialOffer() : paidOffer(order, proration)}
     <p role="alert"></p><small>This is a test store. No money moves.</small>${SCRIPT}`,
  );
}

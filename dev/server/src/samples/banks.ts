import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '@certspar/server/context';
import { listActiveBanks } from '@certspar/server/db/queries/questions/banks';
import { growBank } from '@certspar/server/services/banks/demand';
import { placeOrders } from '@certspar/server/services/banks/orders';
import { requireStanding } from '@certspar/server/services/banks/status';

const FULL_SIZE = 60;
/** Some of a full bank is kept for battles. */
const PRACTICE_SIZE = 50;
const WAIT = { looks: 100, everyMs: 200 };

/** The certifications for which the stand-in has the most questions. */
export const FULLEST_BANKS = [
  'aws-clf',
  'aws-saa',
  'microsoft-az-900',
  'comptia-security-plus',
  'comptia-network-plus',
  'cisco-ccna',
  'isc2-cissp',
  'cncf-cka',
  'pmi-pmp',
  'finra-sie',
  'nclex-rn',
  'jp-it-passport',
];

/** Only places the orders. The banks fill once the server listens, and Welcome then suggests them. */
export async function seedBanks(context: Context): Promise<void> {
  const banks = await listActiveBanks(context.db, FULLEST_BANKS);
  const filled = banks
    .filter(({ peakCount }) => peakCount >= FULL_SIZE)
    .map(({ certId }) => certId);
  const unfilled = FULLEST_BANKS.filter((certId) => !filled.includes(certId));
  await Promise.all(unfilled.map((certId) => growBank(context, certId, FULL_SIZE)));
}

/** On a first start, puts a sample bank that is still filling ahead of the others, and waits. */
export async function awaitSampleBank(context: Context, certId: string): Promise<void> {
  if (!FULLEST_BANKS.includes(certId)) return;
  const fill = { certId, kind: 'questions' } as const;
  const hurry = { ...fill, target: FULL_SIZE, wait: { needed: PRACTICE_SIZE } };
  for (let look = 0; look < WAIT.looks; look++) {
    const { state, activeCount } = await requireStanding(context.db, fill);
    if (state !== 'running' || activeCount >= FULL_SIZE) return;
    if (look === 0) await placeOrders(context, [hurry]);
    await sleep(WAIT.everyMs);
  }
}

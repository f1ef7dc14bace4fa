import { createHmac } from 'node:crypto';
import type { Context, DataContext } from '../../context';
import { forgetOldBankStarts, recordBankStart } from '../../db/queries/fills';
import { takeTurn } from '../../db/queries/locks';
import { rateLimited } from '../../errors';

export interface Visitor {
  /** Null for a guest, who is known only by address. */
  learner: { id: string } | null;
  address: string;
}

/** How many times a guest's allowance a learner has. */
const LEARNER_FACTOR = 5;

/** Limits how many new certifications one visitor can set the model writing for. */
export async function admitBankStart(context: Context, certId: string, visitor: Visitor) {
  const { AUTH_SECRET, GUEST_BANKS_PER_HOUR, RATE_LIMIT_FACTOR } = context.settings;
  const name = `bank starts of ${visitor.learner?.id ?? visitor.address}`;
  const hash = createHmac('sha256', AUTH_SECRET).update(name).digest();
  const allowance = visitor.learner
    ? Math.max(GUEST_BANKS_PER_HOUR, 1) * LEARNER_FACTOR
    : GUEST_BANKS_PER_HOUR;
  const isAdmitted = await context.db.transaction().execute(async (transaction) => {
    await takeTurn(transaction, name);
    return recordBankStart(transaction, hash, certId, allowance * RATE_LIMIT_FACTOR);
  });
  if (!isAdmitted) {
    throw rateLimited("You've opened many new certifications. Try this one again in an hour.");
  }
}

export const forgetOldVisitors = ({ db }: DataContext) => forgetOldBankStarts(db);

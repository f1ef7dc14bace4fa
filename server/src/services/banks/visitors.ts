import type { Context, DataContext } from '../../context';
import { forgetOldBankStarts, recordBankStart } from '../../db/queries/generation/fills';
import { inTurn } from '../../db/queries/locks';
import { rateLimited } from '../../errors';
import { keyedHash } from '../keyedHash';

export interface Visitor {
  /** Null for a guest, who is known only by address. */
  learner: { id: string } | null;
  address: string;
}

/** How many times a guest's allowance a learner has. */
const LEARNER_FACTOR = 5;

/** Limits how many new certifications one visitor can set the model writing for. */
export async function admitBankStart(context: Context, certId: string, visitor: Visitor) {
  const { GUEST_BANKS_PER_HOUR, RATE_LIMIT_FACTOR } = context.settings;
  const name = `bank starts of ${visitor.learner?.id ?? visitor.address}`;
  const hash = keyedHash(context, name);
  const allowance = visitor.learner
    ? Math.max(GUEST_BANKS_PER_HOUR, 1) * LEARNER_FACTOR
    : GUEST_BANKS_PER_HOUR;
  const isAdmitted = await inTurn(context.db, name, (transaction) =>
    recordBankStart(transaction, hash, certId, allowance * RATE_LIMIT_FACTOR),
  );
  if (!isAdmitted) {
    throw rateLimited("You've opened many new certifications. Try this one again in an hour.");
  }
}

export const forgetOldVisitors = ({ db }: DataContext) => forgetOldBankStarts(db);

import type { BankStatus, FillKind, FillState } from '@certspar/core';
import type { Db } from '../../db/connection';
import { findStanding } from '../../db/queries/generation/fills';
import type { FillKey, Wait } from '../../db/tables/generation';
import { found } from '../../errors';

export type Standing = NonNullable<Awaited<ReturnType<typeof findStanding>>>;

function whyEmpty(kind: FillKind, state: FillState | null): string {
  const things = kind === 'questions' ? 'questions' : 'terms';
  if (state === 'over_budget') {
    return `We've written all the new ${things} that we can for today. Try again tomorrow.`;
  }
  return state === 'failed' || state === 'exhausted'
    ? `We couldn't write ${things} for this just now. Try again in a little while.`
    : `No ${things} have been written for this yet. Try again to start them.`;
}

export function describeFill(
  { certId, kind }: FillKey,
  { published, state, setbacks }: Standing,
  needed: number,
): BankStatus {
  const counts = { certId, published, needed, message: null };
  // Once the model has let a bank down, nobody is kept waiting on it who could be served.
  const enough = setbacks ? 1 : needed;
  if (published < enough && state === 'running') return { ...counts, state: 'filling' };
  if (published > 0) return { ...counts, state: 'ready' };
  return { ...counts, state: 'unavailable', message: whyEmpty(kind, state) };
}

export async function requireStanding(db: Db, key: FillKey, wait?: Wait) {
  return found(await findStanding(db, key, wait), 'certification');
}

/** Starts nothing, so it can be polled. */
export async function readBankStatus(db: Db, certId: string, wait: Wait) {
  const key = { certId, kind: 'questions' } as const;
  return describeFill(key, await requireStanding(db, key, wait), wait.needed);
}

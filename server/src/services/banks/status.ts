import type { BankQuery, BankStatus, FillKind, FillState } from '@certspar/core';
import type { Db } from '../../db/connection';
import { findStanding } from '../../db/queries/fills';
import type { FillKey } from '../../db/tables/generation';
import { notFound } from '../../errors';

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
  { published, state }: { published: number; state: FillState | null },
  needed: number,
): BankStatus {
  const counts = { certId, published, needed, message: null };
  if (published < needed && state === 'running') return { ...counts, state: 'filling' };
  if (published > 0) return { ...counts, state: 'ready' };
  return { ...counts, state: 'unavailable', message: whyEmpty(kind, state) };
}

export async function requireStanding(db: Db, key: FillKey, sectionId?: string) {
  const standing = await findStanding(db, key, sectionId);
  if (!standing) throw notFound('certification');
  return standing;
}

/** Starts nothing, so it can be polled. */
export async function readBankStatus(db: Db, certId: string, { needed, sectionId }: BankQuery) {
  const key = { certId, kind: 'questions' } as const;
  return describeFill(key, await requireStanding(db, key, sectionId), needed);
}

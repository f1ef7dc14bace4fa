import type { BankStatus } from '@certspar/core';
import type { Context, DataContext } from '../../context';
import { countPracticeQuestions } from '../../db/queries/banks';

interface Demand {
  /** Null for a guest, who is known only by address. */
  learner: { id: string } | null;
  address: string;
  needed: number;
  sectionId?: string;
}

/** For a draw that found too few questions. */
export async function requestQuestions(
  { db }: Context,
  certId: string,
  { needed }: Demand,
): Promise<BankStatus> {
  const published = await countPracticeQuestions(db, certId);
  if (published > 0) return { certId, state: 'ready', published, needed, message: null };
  const message = "We couldn't write questions just now. Try again in a moment.";
  return { certId, state: 'unavailable', published, needed, message };
}

export const noteBankUse: (
  context: Context,
  certId: string,
  use: { activeCount: number; unseenCount: number },
) => Promise<void> = async () => {};

export const replenishBanks: (
  context: DataContext,
  certIds: string[],
) => Promise<void> = async () => {};

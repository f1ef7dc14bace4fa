import { DuplicateIndex } from './duplicates';
import type { RejectionReason } from './generationSchemas';
import type { Item } from './item';
import { findFlaw } from './itemRules';
import { admitWithinQuota, EMPTY_BANK } from './quota';

type Screening =
  | { verdict: 'keep'; reason: null }
  | { verdict: 'rewrite' | 'discard' | 'duplicate'; reason: RejectionReason };

export type BankScreening = Screening | { verdict: 'hold'; reason: 'length_quota' };

/** Holds a tidied item to the item rules, and then to what the bank already asks. */
export function screenItem(item: Item, bank: DuplicateIndex): Screening {
  const flaw = findFlaw(item);
  if (flaw) return { verdict: flaw === 'long_key' ? 'rewrite' : 'discard', reason: flaw };
  return bank.admit(item)
    ? { verdict: 'keep', reason: null }
    : { verdict: 'duplicate', reason: 'duplicate' };
}

/** Every step that needs no model, over tidied items that are to make one bank. */
export function screenBank(items: readonly Item[]): Map<Item, BankScreening> {
  const index = new DuplicateIndex();
  const screened = items.map((item) => ({ item, result: screenItem(item, index) }));
  const sound = screened.filter(({ result }) => result.verdict === 'keep');
  const admitted = new Set(admitWithinQuota(EMPTY_BANK, sound));
  const results = new Map<Item, BankScreening>(screened.map(({ item, result }) => [item, result]));
  for (const { item } of sound.filter((one) => !admitted.has(one))) {
    results.set(item, { verdict: 'hold', reason: 'length_quota' });
  }
  return results;
}

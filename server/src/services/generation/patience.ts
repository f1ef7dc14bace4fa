import { slotName, type FillState, type Slot } from '@certspar/core';
import type { ModelFailure } from '../../ai/model';
import type { Fill } from '../../db/tables/generation';
import { excerptOf } from './rejections';

// When a fill gives up, and how long it is then left alone. The `note` functions change the fill
// that they are given, which its lock's holder then saves.

const MOST_TOPIC_MISSES = 10;
const MOST_MISSES = 30;
const MOST_STRIKES = 10;
const STRIKES = { outage: 5, badReply: 1 };

const REST_SECONDS = {
  afterFailure: { first: 3, most: 300 },
  whenExhausted: { first: 6 * 3_600, most: 30 * 86_400 },
};

export const hasFailed = (fill: Fill) => fill.strikes >= MOST_STRIKES;
export const hasRunDry = (fill: Fill) => fill.misses >= MOST_MISSES;

const missesAt = (fill: Fill, slot: Slot) => fill.topicMisses[slotName(slot)] ?? 0;

export const isWorthAsking = (fill: Fill, slot: Slot) =>
  !hasRunDry(fill) && missesAt(fill, slot) < MOST_TOPIC_MISSES;

export function noteCallEnd(fill: Fill, failure?: ModelFailure): void {
  const weight = failure?.isOutage ? STRIKES.outage : STRIKES.badReply;
  fill.strikes = failure ? fill.strikes + weight : 0;
  fill.lastError = failure ? excerptOf(failure.message) : null;
}

export function noteMisses(fill: Fill, slots: Slot[]): void {
  fill.misses += slots.length;
  for (const slot of slots) fill.topicMisses[slotName(slot)] = missesAt(fill, slot) + 1;
}

export function notePublished(fill: Fill, slots: Slot[]): void {
  if (slots.length > 0) Object.assign(fill, { misses: 0, setbacks: 0 });
  for (const slot of slots) fill.topicMisses[slotName(slot)] = 0;
}

/** A bank with nothing in it always offers a retry soon, whatever ended its fill. */
export function restAfter(state: FillState, { setbacks }: Fill, isEmpty: boolean): number {
  if (state !== 'failed' && state !== 'exhausted') return 0;
  const { first, most } =
    state === 'failed' || isEmpty ? REST_SECONDS.afterFailure : REST_SECONDS.whenExhausted;
  return Math.min(first * 2 ** setbacks, most);
}

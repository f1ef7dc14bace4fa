import { BATTLE, forBoth, type Side } from './rules';
import type { Answer, BattleState, BattleOutcome } from './state';

/** What a right answer earns: 100 plus up to 50 for speed, rounded in integers. */
export const pointsWith = (remainingMs: number) => 100 + Math.floor((remainingMs + 150) / 300);

/** The part of an answer's delay that counts, once the measured round trip is taken off. */
export function thinkingMs(elapsedMs: number, roundTripMs: number): number {
  return Math.max(0, Math.round(elapsedMs - Math.min(roundTripMs, BATTLE.mostLagCreditMs)));
}

export function scoreAnswer({ choiceIndex, ms }: Answer, key: number | undefined) {
  const correct = choiceIndex === key;
  return { choiceIndex, ms, correct, points: correct ? pointsWith(BATTLE.questionMs - ms) : 0 };
}

/** Counts only closed questions, so that a score never gives away an open one. */
export function totalsOf({ closed, keys }: BattleState, side: Side) {
  const totals = { score: 0, correct: 0, ms: 0 };
  closed.forEach(({ answers }, index) => {
    const answer = answers[side] && scoreAnswer(answers[side], keys[index]);
    totals.score += answer?.points ?? 0;
    totals.correct += answer?.correct ? 1 : 0;
    totals.ms += answer?.ms ?? BATTLE.questionMs;
  });
  return totals;
}

export function outcomeOnMerit(state: BattleState): BattleOutcome {
  const [first, second] = forBoth((side) => totalsOf(state, side));
  const leads = [
    ['score', first.score - second.score],
    ['correct', first.correct - second.correct],
    ['time', second.ms - first.ms],
  ] as const;
  for (const [reason, lead] of leads) {
    if (lead !== 0) return { winner: lead > 0 ? 0 : 1, reason };
  }
  return { winner: null, reason: 'draw' };
}

export const isAbandoned = ({ reason }: BattleOutcome) =>
  reason === 'deserted' || reason === 'outage';

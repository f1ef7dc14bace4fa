import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyElo, ratedOutcomeFor } from './elo';

const rating = fc.integer({ min: 0, max: 4_000 });
const outcome = fc.constantFrom('win', 'draw', 'loss');
const holds = (...property) => fc.assert(fc.property(...property), { seed: 1, numRuns: 500 });
const gain = (own, other, result) => applyElo([own, other], result)[0] - own;

test.each([
  [[1500, 1500], 'win', [1516, 1484]],
  [[1500, 1500], 'draw', [1500, 1500]],
  [[1900, 1500], 'win', [1903, 1497]],
  [[1900, 1500], 'draw', [1887, 1513]],
  [[1900, 1500], 'loss', [1871, 1529]],
])('%j and a %s give %j', (before, result, after) => {
  expect(applyElo(before, result)).toEqual(after);
});

test('the winner wins, the other loses, and no winner is a draw', () => {
  const outcomes = ['a', 'b', null].map((winnerId) => ratedOutcomeFor('a', winnerId));
  expect(outcomes).toEqual(['win', 'loss', 'draw']);
});

test('ratings stay whole and their sum never changes', () => {
  holds(rating, rating, outcome, (first, second, result) => {
    const after = applyElo([first, second], result);
    expect(after.every(Number.isInteger)).toBe(true);
    expect(after[0] + after[1]).toBe(first + second);
  });
});

test('it does not matter who is named first', () => {
  const mirrored = { win: 'loss', draw: 'draw', loss: 'win' };
  holds(rating, rating, outcome, (first, second, result) => {
    const swapped = applyElo([second, first], mirrored[result]);
    expect(swapped.reverse()).toEqual(applyElo([first, second], result));
  });
});

test('a win never costs and a loss never pays, and they lie 16 either side of a draw', () => {
  holds(rating, rating, (own, other) => {
    const [win, draw, loss] = ['win', 'draw', 'loss'].map((result) => gain(own, other, result));
    expect(win).toBeGreaterThanOrEqual(0);
    expect(loss).toBeLessThanOrEqual(0);
    expect([win - draw, draw - loss]).toEqual([16, 16]);
  });
});

test('the same result is worth at least as much against someone stronger', () => {
  holds(rating, rating, fc.nat(500), outcome, (own, other, lead, result) => {
    expect(gain(own, other + lead, result)).toBeGreaterThanOrEqual(gain(own, other, result));
  });
});

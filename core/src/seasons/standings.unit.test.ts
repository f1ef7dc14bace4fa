import fc from 'fast-check';
import { expect, test } from 'vitest';
import { deviationScore, withRanks } from './standings';

const holds = (...property) => fc.assert(fc.property(...property), { seed: 1 });
const rating = fc.integer({ min: 800, max: 2_400 });
const field = fc.array(rating, { minLength: 10, maxLength: 60 });
const sum = (values) => values.reduce((total, value) => total + value, 0);

function scoresOf(ratings) {
  const sumOfSquares = sum(ratings.map((value) => value ** 2));
  const totals = { players: ratings.length, sum: sum(ratings), sumOfSquares };
  return ratings.map((value) => deviationScore(value, totals));
}

test('there is no score among nine players, and one among ten', () => {
  const nine = Array(9).fill(1500);
  expect(scoresOf(nine)[0]).toBeNull();
  // The sample standard deviation would give 78.5.
  expect(scoresOf([1600, ...nine]).slice(0, 2)).toEqual([80, 46.7]);
});

test('with no spread everyone has 50, however many play', () => {
  holds(rating, fc.integer({ min: 10, max: 10_000_000 }), (value, players) => {
    const totals = { players, sum: players * value, sumOfSquares: players * value ** 2 };
    expect(deviationScore(value, totals)).toBe(50);
  });
});

test('scores have a mean of 50 and a standard deviation of 10, to one decimal', () => {
  holds(field, (ratings) => {
    fc.pre(new Set(ratings).size > 1);
    const scores = scoresOf(ratings);
    const variance = sum(scores.map((score) => (score - 50) ** 2)) / scores.length;
    expect(sum(scores) / scores.length).toBeCloseTo(50, 1);
    expect(Math.sqrt(variance)).toBeCloseTo(10, 1);
    expect(scores).toEqual(scores.map((score) => Number(score.toFixed(1))));
  });
});

test('a higher rating never has a lower score', () => {
  const rising = (values) => [...values].sort((a, b) => a - b);
  holds(field, (ratings) => {
    const scores = scoresOf(rising(ratings));
    expect(scores).toEqual(rising(scores));
  });
});

test('a rank is one more than the number of higher ratings', () => {
  holds(fc.array(fc.integer({ min: 1497, max: 1503 })), (ratings) => {
    const table = [...ratings].sort((a, b) => b - a).map((value) => ({ rating: value }));
    const ahead = (entry) => ratings.filter((value) => value > entry.rating).length;
    expect(withRanks(table)).toEqual(table.map((entry) => ({ ...entry, rank: ahead(entry) + 1 })));
  });
});

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { seededRandom } from '../common/random';
import { battlePool, drawForBattle } from './draw';
import { challengeRefSchema } from './lobbySchemas';
import { pairContenders } from './pairing';

function pairsOf(kind, queue, now = 0) {
  const contenders = Object.entries(queue).map(([userId, fields], joinedAt) => ({
    ...{ userId, joinedAt, rating: 1500, rivalId: null, blockedIds: [] },
    ...fields,
  }));
  return pairContenders(kind, contenders, now).map(([one, other]) => one.userId + other.userId);
}

describe('pairing', () => {
  it('takes a quick queue in order, but never across a block', () => {
    expect(pairsOf('quick', { a: {}, b: { rating: 900 }, c: {} })).toEqual(['ab']);
    expect(pairsOf('quick', { a: {}, b: { blockedIds: ['a'] }, c: {} })).toEqual(['ac']);
    expect(pairsOf('quick', { a: { blockedIds: ['b'] }, b: {} })).toEqual([]);
  });

  it('takes the nearest rating, and anyone before 10 s are up', () => {
    expect(pairsOf('ranked', { a: {}, b: { rating: 1580 }, c: { rating: 1480 } })).toEqual(['ac']);
    expect(pairsOf('ranked', { a: {}, b: { rating: 2900 } }, 2_000)).toEqual([]);
    expect(pairsOf('ranked', { a: {}, b: { rating: 2900 } }, 9_000)).toEqual(['ab']);
  });

  it('joins friends only with whom they asked for', () => {
    expect(pairsOf('friendly', { a: {}, b: {}, c: { rivalId: 'b' } })).toEqual(['bc']);
    expect(pairsOf('friendly', { a: { rivalId: 'b' }, b: { rivalId: 'a' } })).toEqual(['ab']);
    expect(pairsOf('friendly', { a: { rivalId: 'b' }, b: { rivalId: 'c' } })).toEqual([]);
  });

  it('seats nobody twice, and in the end leaves at most one over', () => {
    const ratings = fc.array(fc.integer({ min: 800, max: 2400 }), { maxLength: 10 });
    const seatsAll = (list) => {
      const queue = Object.fromEntries(list.map((rating, index) => [index, { rating }]));
      const seated = pairsOf('ranked', queue, 10_000).join('');
      expect(new Set(seated).size).toBe(seated.length);
      expect(seated).toHaveLength(list.length - (list.length % 2));
    };
    fc.assert(fc.property(ratings, seatsAll), { seed: 5 });
  });
});

describe('the draw', () => {
  const bank = (count, fields) =>
    Array.from({ length: count }, (_, id) => ({ id, short: true, ...fields?.(id) }));
  const idsOf = (entries) => entries.map(({ id }) => id).sort((a, b) => a - b);

  it('uses short questions, topped up with the shortest of the others', () => {
    const withShort = (count) => bank(9, (id) => ({ short: id < count, length: 900 - id }));
    expect(idsOf(battlePool(withShort(6)))).toEqual([0, 1, 2, 3, 4, 5]);
    expect(idsOf(battlePool(withShort(3)))).toEqual([0, 1, 2, 7, 8]);
  });

  it('gives five different ones, and a seen one only when the others have run out', () => {
    const prefersUnseen = (size, unseen, seed) => {
      const ids = idsOf(drawForBattle(bank(size), ({ id }) => id >= unseen, seededRandom(seed)));
      expect(new Set(ids).size).toBe(5);
      expect(ids.filter((id) => id < unseen)).toHaveLength(Math.min(5, unseen));
    };
    const size = fc.integer({ min: 5, max: 200 });
    fc.assert(fc.property(size, fc.nat(40), fc.nat(), prefersUnseen), { seed: 5 });
  });

  it('prefers those kept for battles', () => {
    const pool = bank(15, (id) => ({ battleOnly: id >= 10 }));
    expect(idsOf(drawForBattle(pool, () => false, seededRandom(1)))).toEqual([10, 11, 12, 13, 14]);
  });
});

it('reads a challenge code however it was typed', () => {
  expect(challengeRefSchema.parse({ code: ' k7m-ｑ2x ' })).toEqual({ code: 'K7MQ2X' });
  expect(challengeRefSchema.safeParse({ code: 'K7M' }).success).toBe(false);
});

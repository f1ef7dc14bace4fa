import { expect, it } from 'vitest';
import { seededRandom, shuffled } from './random';

it('gives every order of four items about equally often', () => {
  const random = seededRandom(7);
  const counts = new Map();
  for (let draw = 0; draw < 24_000; draw++) {
    const order = shuffled(['a', 'b', 'c', 'd'], random).join('');
    counts.set(order, (counts.get(order) ?? 0) + 1);
  }
  expect(counts.size).toBe(24);
  expect(Math.min(...counts.values())).toBeGreaterThan(880);
  expect(Math.max(...counts.values())).toBeLessThan(1_120);
});

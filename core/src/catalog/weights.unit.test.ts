import { expect, it } from 'vitest';
import { sectionShares } from './weights';

it.each([
  { weights: [60, 20], shares: [0.75, 0.25] },
  { weights: [null, null], shares: [0.5, 0.5] },
  { weights: [30, 10, null, null], shares: [0.375, 0.125, 0.25, 0.25] },
])('turns $weights into $shares', ({ weights, shares }) => {
  expect(sectionShares(weights.map((weight) => ({ weight })))).toEqual(shares);
});

import type { RatingPoint } from '@certspar/core';
import { format } from 'date-fns/format';

/** The share of the graph's width that one day's name needs. */
const LABEL_SHARE = 1 / 6;

/**
 * The opening rating, then a step for each battle, since battles come in bursts that a time axis
 * would squash. A day is named at the first of its steps that has room.
 */
export function ratingLine(history: RatingPoint[]) {
  const points = [
    ...history.slice(0, 1).map(({ at, before }) => ({ at, rating: before })),
    ...history.map(({ at, after }) => ({ at, rating: after })),
  ];
  let named = { step: -Infinity, day: '' };
  return points.map(({ at, rating }, step) => {
    const day = format(at, 'EEE');
    const isNamed = day !== named.day && step - named.step >= history.length * LABEL_SHARE;
    if (isNamed) named = { step, day };
    return { step, rating, label: isNamed ? day : '' };
  });
}

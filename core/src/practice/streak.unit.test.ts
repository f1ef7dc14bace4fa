import fc from 'fast-check';
import { expect, it } from 'vitest';
import { shiftDate } from '../common/dates';
import { extendStreak, liveStreak, NO_STREAK } from './streak';

/** Day 0 is Monday of 2027-W02. */
const day = (number) => shiftDate('2027-01-11', number);
const streakOf = (days) => extendStreak(NO_STREAK, days.map(day));

it.each([
  ['one day twice', [0, 0], 1, null],
  ['a missed day, which adds nothing', [-5, -4, -3, -2, -1, 1], 6, '2027-W02'],
  ['a missed Sunday, charged to the week of return', [-2, 0], 2, '2027-W02'],
  ['a second missed day in one week', [0, 2, 4], 1, '2027-W02'],
  ['a missed day in each of two weeks', [3, 5, 7], 3, '2027-W03'],
  ['two missed days in a row', [0, 1, 4], 1, null],
])('counts %s', (_, days, streak, freezeUsedWeek) => {
  expect(streakOf(days)).toMatchObject({ streak, freezeUsedWeek });
});

it.each([
  [[], 0, 0],
  [[0, 1], 0, 2],
  [[0, 1], 2, 2],
  [[0, 1], 3, 2],
  [[0, 1], 4, 0],
  [[0], 3, 0],
  [[0, 2], 4, 0],
])('after studying on %j shows, on day %i, %i', (days, today, shown) => {
  expect(liveStreak(streakOf(days), day(today))).toBe(shown);
});

it('comes to the same day by day as from the whole set of dates in any order', () => {
  const property = fc.property(fc.array(fc.nat(30), { maxLength: 40 }), (days) => {
    const inOrder = [...days].sort((a, b) => a - b);
    const stepwise = inOrder.reduce((held, number) => extendStreak(held, [day(number)]), NO_STREAK);
    expect(streakOf(days)).toEqual(stepwise);
  });
  fc.assert(property, { seed: 1 });
});

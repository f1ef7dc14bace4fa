import fc from 'fast-check';
import { expect, it } from 'vitest';
import { daysBetween, isoWeekOf, mondayOf, shiftDate } from './dates';

it.each([
  ['2026-12-31', '2026-W53'],
  ['2027-01-01', '2026-W53'],
  ['2027-01-03', '2026-W53'],
  ['2027-01-04', '2027-W01'],
  ['2029-12-31', '2030-W01'],
])('%s lies in %s', (date, week) => {
  expect(isoWeekOf(date)).toBe(week);
});

it('starts a later week on every Monday and on no other day', () => {
  const property = fc.property(fc.nat(20_000), (offset) => {
    const date = shiftDate('2000-01-01', offset);
    const isMonday = new Date(date).getUTCDay() === 1;
    expect(daysBetween('2000-01-01', date)).toBe(offset);
    expect(mondayOf(date) === date).toBe(isMonday);
    expect(isoWeekOf(date) > isoWeekOf(shiftDate(date, -1))).toBe(isMonday);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { seasonAt, seasonBefore } from './calendar';

test.each([
  ['2026-12-31T12:00:00Z', '2026-W53'],
  ['2027-01-01T00:00:00Z', '2026-W53'],
  ['2027-01-03T23:59:59.999Z', '2026-W53'],
  ['2027-01-04T08:59:00+09:00', '2026-W53'],
  ['2027-01-04T00:00:00Z', '2027-W01'],
  ['2029-12-31T00:00:00Z', '2030-W01'],
])('%s lies in season %s', (moment, isoWeek) => {
  expect(seasonAt(new Date(moment)).isoWeek).toBe(isoWeek);
});

test('seasons start on Monday at 00:00 UTC and follow each other without a gap', () => {
  const moments = fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2100, 0) });
  const property = fc.property(moments, (moment) => {
    const { isoWeek, startsAt, endsAt } = seasonAt(moment);
    expect(new Date(startsAt).toUTCString()).toMatch(/^Mon.* 00:00:00 GMT$/);
    expect(moment).toBeGreaterThanOrEqual(Date.parse(startsAt));
    expect(moment).toBeLessThan(Date.parse(endsAt));
    expect(seasonBefore(moment).endsAt).toBe(startsAt);
    expect(seasonBefore(moment).isoWeek < isoWeek).toBe(true);
  });
  fc.assert(property, { seed: 1 });
});

import fc from 'fast-check';
import { expect, it } from 'vitest';
import { shiftDate } from '../common/dates';
import { seededRandom, shuffled } from '../common/random';
import { replayAttempts } from './claims';

function history(...answers) {
  return answers.map(([day, claimedMode, correct, sessionId = null], index) => {
    const answeredOn = shiftDate('2027-01-01', day);
    const when = { answeredOn, answeredAt: `${answeredOn}T22:00:00.000Z` };
    return {
      id: `id ${index}`,
      questionId: 'q',
      guestId: null,
      sessionId,
      claimedMode,
      correct,
      ...when,
    };
  });
}
const stepAfter = (...answers) => replayAttempts(history(...answers)).steps.get('q');
const modesOf = (...answers) => replayAttempts(history(...answers)).judged.map(({ mode }) => mode);

const MISS = [0, 'practice', false, 'set'];
const CLIMB = [1, 2, 5, 12, 26, 56].map((day) => [day, 'review', true]);

it('waits 1, 1, 3, 7, 14 and 30 days, and then lets the item go', () => {
  expect(stepAfter(MISS)).toEqual({
    stage: 0,
    dueOn: '2027-01-02',
    dueAt: '2027-01-02T22:00:00.000Z',
  });
  CLIMB.forEach(([day], stage) => {
    const dueOn = shiftDate('2027-01-01', day);
    expect(stepAfter(MISS, ...CLIMB.slice(0, stage))).toMatchObject({ stage, dueOn });
  });
  expect(stepAfter(MISS, ...CLIMB)).toBeNull();
});

it('drops to stage 0 on any miss, and climbs only on a review that is due', () => {
  expect(stepAfter(MISS, CLIMB[0], [2, 'battle', false])).toMatchObject({
    stage: 0,
    dueOn: '2027-01-04',
  });
  expect(stepAfter(MISS, [5, 'practice', true], [6, 'retry', true, 'set'])).toEqual(
    stepAfter(MISS),
  );
  expect(stepAfter(MISS, CLIMB[0], CLIMB[0]).stage).toBe(1);
});

it.each([
  ['a retry of a miss in that set', [MISS, [1, 'retry', true, 'set']], 'retry'],
  ['a retry in another set', [MISS, [1, 'retry', true, 'other']], 'practice'],
  ['a retry that rests on itself', [[1, 'retry', false, 'set']], 'practice'],
  [
    'a retry in no set',
    [
      [0, 'practice', false],
      [1, 'retry', true],
    ],
    'practice',
  ],
  ['a review of what was never missed', [CLIMB[0]], 'practice'],
  ['a review of what has left the queue', [MISS, ...CLIMB, [99, 'review', true]], 'practice'],
  ['a second daily answer in a day', Array(2).fill([0, 'daily', true]), 'practice'],
  ['a third trial answer', Array(3).fill([0, 'trial', true]), 'trial'],
  ['a fourth trial answer', Array(4).fill([0, 'trial', true]), 'practice'],
])('judges %s', (_, answers, mode) => {
  expect(modesOf(...answers).at(-1)).toBe(mode);
});

it('judges the same in any order of arrival', () => {
  const mode = fc.constantFrom('practice', 'retry', 'review', 'daily', 'trial');
  const answer = fc.tuple(fc.nat(8), mode, fc.boolean(), fc.constantFrom('a', 'b', null));
  const property = fc.property(
    fc.array(answer, { maxLength: 20 }),
    fc.integer(),
    (answers, seed) => {
      const attempts = history(...answers);
      expect(replayAttempts(shuffled(attempts, seededRandom(seed)))).toEqual(
        replayAttempts(attempts),
      );
    },
  );
  fc.assert(property, { seed: 1 });
});

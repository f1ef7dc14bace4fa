import { expect, it } from 'vitest';
import { allowanceOf, decideSetStart } from './allowance';

const left = (plan, practiceQuestions, sectionPracticeUsed = 0) =>
  allowanceOf(plan, { isoWeek: '2026-W53', practiceQuestions, sectionPracticeUsed }, '2027-01-01');
const OPEN = { sectionId: null };
const OPEN_A = { sectionId: 'a' };

it('never goes below none, and comes back on Monday', () => {
  expect(left('free', 34, 2)).toEqual({
    questionsLeft: 0,
    sectionPracticesLeft: 0,
    resetsOn: '2027-01-04',
  });
});

it.each([
  ['gives the 4 that are left', null, [], left('free', 26), { size: 4 }],
  ['stops Lite at 100', null, [OPEN], left('lite', 100), { limit: 'practice_limit' }],
  ['never stops Standard', 'b', [OPEN_A], left('standard', 900, 9), { size: 10 }],
  ['resumes Practice', null, [OPEN_A, OPEN], left('free', 3, 1), { resume: OPEN, size: 10 }],
  ['allows one section a week', 'a', [OPEN], left('lite', 0, 1), { limit: 'section_limit' }],
  [
    "resumes the week's one section",
    'b',
    [OPEN_A],
    left('free', 0, 1),
    { resume: OPEN_A, size: 10 },
  ],
  ["is not held to last week's section", 'b', [OPEN_A], left('free', 0), { size: 10 }],
])('%s', (_, sectionId, unfinished, allowance, outcome) => {
  expect(decideSetStart(sectionId, unfinished, allowance)).toEqual(outcome);
});

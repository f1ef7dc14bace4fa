import { describe, expect, it } from 'vitest';
import { shiftDate } from '../common/dates';
import { seededRandom } from '../common/random';
import { aiQuestionsLeft } from './askAi';
import { dealDeck, dueCards, mergeCards, stateAfterMark } from './flashcards';
import { answersUntilDiagnosis, currentSuggestions, suggestNextSteps } from './suggestions';
import { matchingTerms } from './termSearch';

const idsOf = (items) => items.map(({ id }) => id);

it.each([
  ['free', 3, 5, 17],
  ['free', 3, 7, 15],
  ['free', 60, 0, 0],
  ['standard', 60, 0, 140],
])('leaves %s, after %i answers and %i interruptions, %i', (plan, taken, interrupted, left) => {
  expect(aiQuestionsLeft(plan, { taken, interrupted })).toBe(left);
});

describe('glossary search', () => {
  const terms = [
    { id: 'ami', term: 'AMI', definition: 'AWS machine image' },
    { id: 'aws', term: 'AWS', definition: 'A cloud' },
    { id: 'az', term: 'AZ-900', definition: 'An exam on a cloud' },
    { id: 'password', term: 'パスワード', definition: '秘密の文字列' },
  ];

  it.each([
    [
      ['aws', 'AWS', 'ＡＷＳ'],
      ['aws', 'ami'],
    ],
    [['az900', 'ＡＺ－９００', 'cloud exam'], ['az']],
    [['ﾊﾟｽﾜｰﾄﾞ', 'ぱすわーど', '秘密'], ['password']],
    [['', '  '], idsOf(terms)],
    [['%', '.*'], []],
  ])('finds the same with each of %j', (queries, ids) => {
    for (const query of queries) expect(idsOf(matchingTerms(terms, query))).toEqual(ids);
  });
});

describe('flashcards', () => {
  const mark = (day, known, mode = 'review') => {
    const answeredOn = shiftDate('2027-01-01', day);
    return { known, mode, answeredOn, answeredAt: `${answeredOn}T22:00:00.000Z` };
  };
  const unknown = stateAfterMark(undefined, mark(0, false, 'deck'));

  it('climb the review ladder from an unknown mark, and leave at its top', () => {
    let state = unknown;
    const dueDays = [1, 2, 5, 12, 26, 56].map((day) => {
      state = stateAfterMark(state, mark(day, true));
      return state.step?.dueOn.slice(5);
    });
    expect(unknown.step).toMatchObject({ stage: 0, dueOn: '2027-01-02' });
    expect(dueDays).toEqual(['01-03', '01-06', '01-13', '01-27', '02-26', undefined]);
  });

  it('neither enter nor climb the queue by being known in the deck', () => {
    expect(stateAfterMark(undefined, mark(0, true, 'deck')).step).toBeNull();
    expect(stateAfterMark(unknown, mark(1, true, 'deck')).step).toEqual(unknown.step);
  });

  it('end the same when marks are sent again', () => {
    const random = seededRandom(7);
    for (let round = 0; round < 200; round++) {
      const marks = Array.from({ length: 12 }, (_, day) =>
        mark(day * 3, random() < 0.8, random() < 0.8 ? 'review' : 'deck'),
      );
      const resent = [...marks.slice(0, Math.ceil(random() * 12)), ...marks];
      expect(resent.reduce(stateAfterMark, unknown)).toEqual(marks.reduce(stateAfterMark, unknown));
    }
  });

  it('are due from the start of their day, longest overdue first', () => {
    const cards = [2, 0, 1].map((day) => ({
      id: day,
      ...stateAfterMark(undefined, mark(day, false)),
    }));
    expect(idsOf(dueCards([...cards, { id: 9, step: null }], '2027-01-03'))).toEqual([0, 1]);
  });

  it('keep the later mark when a device and the server differ', () => {
    const [older, newer] = ['1', '2'].map((markedAt) => ({ id: 'a', markedAt }));
    const other = { id: 'b', markedAt: '1' };
    expect(mergeCards([newer], [older, other])).toEqual([newer, other]);
    expect(mergeCards([older], [newer])).toEqual([newer]);
  });

  it('are dealt new first and known last', () => {
    const marked = [
      { id: 'known', known: true },
      { id: 'unknown', known: false },
    ];
    const deck = dealDeck([...marked, { id: 'new' }], marked, seededRandom(1));
    expect(idsOf(deck)).toEqual(['new', 'unknown', 'known']);
  });
});

describe('suggestions', () => {
  const section = (id, correct, answered) => ({ id, name: id, weight: 50, correct, answered });
  const standing = {
    sections: [section('Threats', 1, 5), section('Operations', 4, 5)],
    reviewsDue: 2,
    allowance: { questionsLeft: 10, sectionPracticesLeft: 1 },
  };

  it.each([
    [{}, 'section review practice'],
    [{ sections: [section('Threats', 0, 4)] }, 'review practice flashcards'],
    [{ sections: [section('Threats', 5, 5)] }, 'review practice flashcards'],
    [{ allowance: { questionsLeft: 10, sectionPracticesLeft: 0 } }, 'review practice flashcards'],
    [{ allowance: { questionsLeft: 0 }, reviewsDue: 0 }, 'flashcards battle glossary'],
  ])('name only what can be done now, given %j', (change, actions) => {
    const suggested = suggestNextSteps({ ...standing, ...change });
    expect(suggested.map(({ action }) => action).join(' ')).toBe(actions);
  });

  it("drop the model's words once another section is the weakest", () => {
    const suggestions = [{ action: 'section', text: 'Worded.' }];
    const [kept] = currentSuggestions(standing, { weakestSectionId: 'Threats', suggestions });
    const [dropped] = currentSuggestions(standing, { weakestSectionId: 'Operations', suggestions });
    expect(kept.text).toBe('Worded.');
    expect(dropped.text).toContain('Threats');
  });

  it('say how far the nearest section is from being judged', () => {
    expect(answersUntilDiagnosis([section('a', 0, 1), section('b', 0, 3)])).toBe(2);
    expect(answersUntilDiagnosis([])).toBe(5);
  });
});

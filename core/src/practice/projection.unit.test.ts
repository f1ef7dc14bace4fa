import { expect, it } from 'vitest';
import { projectOverview } from './projection';

const SATURDAY = {
  certId: 'exam',
  today: '2027-01-09',
  streak: 5,
  lastStudyDate: '2027-01-09',
  freezeUsedWeek: null,
  studyDates: ['2027-01-09'],
  usage: { isoWeek: '2027-W01', practiceQuestions: 28, sectionPracticeUsed: 0 },
  sections: [{ id: 'a', answered: 4, correct: 4 }],
  dailyAnswer: { questionId: 'q', choiceIndex: 0, correct: true },
};
const unsent = {
  attempts: [
    ['2027-01-10', 'section'],
    ['2027-01-10', 'retry'],
    ['2027-01-10', 'daily'],
  ].map(([answeredOn, mode]) => ({
    answeredOn,
    mode,
    certId: 'exam',
    sectionId: 'a',
    correct: mode === 'retry',
  })),
  sessions: [
    { sectionId: 'a', drawnOn: '2027-01-10' },
    { sectionId: 'a', drawnOn: null },
    { sectionId: null, drawnOn: '2027-01-10' },
  ],
};

it('adds what the server has yet to hear', () => {
  expect(projectOverview(SATURDAY, unsent, '2027-01-10')).toMatchObject({
    streak: 6,
    studyDates: ['2027-01-09', '2027-01-10'],
    usage: { practiceQuestions: 29, sectionPracticeUsed: 1 },
    sections: [{ answered: 7, correct: 5 }],
    dailyAnswer: { correct: false },
  });
});

it('opens a new day and week without the server', () => {
  expect(projectOverview(SATURDAY, unsent, '2027-01-11')).toMatchObject({
    streak: 6,
    studyDates: [],
    usage: { isoWeek: '2027-W02', practiceQuestions: 0, sectionPracticeUsed: 0 },
    dailyAnswer: null,
  });
});

import { expect, it } from 'vitest';
import { scoreSet } from './scoring';

it('scores what was answered, by section from the best down', () => {
  const questions = [...'aabc'].map((sectionId, id) => ({
    id,
    sectionId,
    sectionName: sectionId,
    correctIndex: 0,
  }));
  const answers = [1, 0, 0].map((choiceIndex, questionId) => ({
    questionId,
    choiceIndex,
    ms: 500,
  }));
  expect(scoreSet({ questions, answers })).toMatchObject({
    answered: 3,
    correct: 2,
    ms: 1_500,
    sections: [
      { id: 'b', answered: 1, correct: 1 },
      { id: 'a', answered: 2, correct: 1 },
    ],
  });
});

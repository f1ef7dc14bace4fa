import { sumOf } from '../common/numbers';
import type { Question } from '../questions/schemas';
import { accuracyOf } from './diagnosis';
import type { SetAnswer } from './setSchemas';

/** How a set went: each answer, the whole, and each section from the best down. */
export function scoreSet(set: { questions: readonly Question[]; answers: readonly SetAnswer[] }) {
  const answers = set.answers.flatMap((answer) =>
    set.questions
      .filter(({ id }) => id === answer.questionId)
      .map((question) => ({
        ...answer,
        question,
        correct: answer.choiceIndex === question.correctIndex,
      })),
  );
  const tally = (some: typeof answers) => ({
    answered: some.length,
    correct: some.filter(({ correct }) => correct).length,
  });
  const names = new Map(answers.map(({ question }) => [question.sectionId, question.sectionName]));
  const sections = [...names]
    .map(([id, name]) => ({
      id,
      name,
      ...tally(answers.filter(({ question }) => question.sectionId === id)),
    }))
    .sort((a, b) => accuracyOf(b) - accuracyOf(a));
  return { ...tally(answers), ms: sumOf(answers, ({ ms }) => ms), answers, sections };
}

export type SetScore = ReturnType<typeof scoreSet>;

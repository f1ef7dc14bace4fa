import { randomBytes } from 'node:crypto';
import type { RewriteBrief, SolveBrief, WriteBrief } from '../src/ai/briefs';
import { ModelFailure, type LanguageModel } from '../src/ai/model';
import type { WrittenQuestion } from '../src/ai/schemas';

function beAbsent(): never {
  throw new ModelFailure('unreachable', 'No model in this test');
}

/** The model of a test that has no use for one: every call fails. */
export const absentModel: LanguageModel = {
  complete: async () => beAbsent(),
  stream: beAbsent,
};

const word = () => randomBytes(4).toString('hex');

/** Wrong choices of which one is shorter than the answer and one longer. */
export function distractorsFor(answer: string): WrittenQuestion['distractors'] {
  return [-1, 0, 1].map((extra, at) => ({
    text: `Wrong ${at}`.padEnd(answer.length + extra, 'x'),
    whyWrong: `Reason ${at}.`,
  }));
}

/** A new question that passes every check. Its key, and nothing else, begins with "Right". */
export function soundQuestion(fields: Partial<WrittenQuestion> = {}): WrittenQuestion {
  const answer = `Right ${word()}`;
  return {
    topic: '',
    stem: `Which part links ${word()} to ${word()}?`,
    answer,
    explanation: 'It is the part that links them.',
    distractors: distractorsFor(answer),
    ...fields,
  };
}

/** What a flawless model replies to each task's brief, by the name of the task's schema. */
export const SOUND_REPLIES = {
  questions: ({ assignments }: WriteBrief) => ({
    questions: assignments.map(({ topic }) => soundQuestion({ topic })),
  }),
  rewrites: ({ questions }: RewriteBrief) => ({
    rewrites: questions.map(({ number, answer }) => ({
      number,
      distractors: distractorsFor(answer),
    })),
  }),
  solutions: ({ questions }: SolveBrief) => ({
    solutions: questions.map(({ number, choices }) => ({
      number,
      working: '',
      verdicts: choices.map((choice) => choice.startsWith('Right')),
    })),
  }),
  terms: () => ({
    terms: Array.from({ length: 25 }, () => ({ term: word(), definition: `It means ${word()}.` })),
  }),
  /** A request with no schema. */
  text: () => 'A scripted answer.',
};

import { z } from 'zod';
import type { Plan } from '../account/schemas';
import { boundedText, idSchema } from '../common/schemas';
import { PLAN_ALLOWANCES } from '../plans/allowances';
import { choiceIndexSchema, questionSchema } from '../questions/schemas';

export const ASK_AI = {
  mostCharacters: 500,
  /**
   * The server cannot tell a lost connection from someone who leaves just before the last word, so
   * only this many such answers a day are free.
   */
  freeInterruptions: 5,
  /** A stream is never silent for longer, so the app can tell a slow model from a dead line. */
  heartbeatMs: 8_000,
} as const;

export const askRequestSchema = z.object({
  text: boundedText(1, ASK_AI.mostCharacters),
  /** The choice to talk about. Without one, the learner's latest. */
  choiceIndex: choiceIndexSchema.optional(),
  /** Asking again under the same id gives the stored answer, if there is one, for nothing. */
  clientId: idSchema.optional(),
});
export type AskRequest = z.infer<typeof askRequestSchema>;

const exchangeSchema = z.object({
  id: idSchema,
  text: z.string(),
  /** Markdown. */
  answer: z.string(),
  askedAt: z.iso.datetime({ offset: true }),
});
export type AiExchange = z.infer<typeof exchangeSchema>;

export const aiThreadSchema = z.object({
  question: questionSchema.pick({ sectionName: true, stem: true }),
  /** Oldest first. */
  items: z.array(exchangeSchema),
  questionsLeft: z.int(),
});
export type AiThread = z.infer<typeof aiThreadSchema>;

/** Any number of `words` and `waiting`, then `done` or `failed`. */
export const answerEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('words'), text: z.string() }),
  z.object({ type: z.literal('waiting') }),
  z.object({ type: z.literal('done'), exchange: exchangeSchema, questionsLeft: z.int() }),
  z.object({ type: z.literal('failed') }),
]);
export type AnswerEvent = z.infer<typeof answerEventSchema>;

/** One local day's questions. */
export interface AskTally {
  /** Answered, or being answered now. */
  taken: number;
  /** The learner's connection closed after some words had gone out. */
  interrupted: number;
}

export function aiQuestionsLeft(plan: Plan, { taken, interrupted }: AskTally): number {
  const charged = taken + Math.max(0, interrupted - ASK_AI.freeInterruptions);
  return Math.max(0, PLAN_ALLOWANCES[plan].aiQuestionsADay - charged);
}

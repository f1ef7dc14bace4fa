import { CHOICE_COUNT } from '@certspar/core';
import { z } from 'zod';

// What a model is asked to return. A list is wrapped in an object, as strict schemas require.

const distractorSchema = z.object({
  text: z.string().describe('A plausible wrong choice, as long and as specific as the answer'),
  whyWrong: z.string().describe('One sentence on why this choice is wrong'),
});

// The model is told the count; the item rules enforce it, so that a miss is reported by name.
const distractorsSchema = z
  .array(distractorSchema)
  .meta({ minItems: CHOICE_COUNT - 1, maxItems: CHOICE_COUNT - 1 });

const numberSchema = z.number().meta({ type: 'integer', description: "The question's number" });

export const writtenQuestionSchema = z.object({
  topic: z.string().describe('The assigned topic, copied exactly'),
  stem: z.string().describe('The question, answerable without seeing the choices'),
  answer: z.string().describe('The text of the one correct choice'),
  explanation: z.string().describe('Why the answer is right'),
  distractors: distractorsSchema,
});
export type WrittenQuestion = z.infer<typeof writtenQuestionSchema>;

export const rewriteSchema = z.object({ number: numberSchema, distractors: distractorsSchema });

export const solutionSchema = z.object({
  number: numberSchema,
  working: z.string().describe('Brief reasoning or calculation'),
  verdicts: z
    .array(z.boolean())
    .length(CHOICE_COUNT)
    .describe('For each choice in the order given, true if it is a correct answer'),
});

export const writtenTermSchema = z.object({
  term: z.string().describe('A term that a candidate must know'),
  definition: z.string().describe('One or two sentences that do not use the term'),
});

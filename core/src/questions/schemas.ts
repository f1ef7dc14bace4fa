import { z } from 'zod';
import { certIdSchema } from '../catalog/schemas';
import { idSchema, instantSchema } from '../common/schemas';

export const CHOICE_COUNT = 4;
export const choiceIndexSchema = z
  .int()
  .min(0)
  .max(CHOICE_COUNT - 1);

export const questionSchema = z.object({
  id: idSchema,
  certId: certIdSchema,
  sectionId: idSchema,
  sectionName: z.string(),
  /** The syllabus topic that it tests. */
  topic: z.string(),
  stem: z.string(),
  choices: z.array(z.string()).length(CHOICE_COUNT),
  correctIndex: choiceIndexSchema,
  explanation: z.string(),
  /** Why each choice is wrong, by position; null at the correct one. */
  whyWrong: z.array(z.string().nullable()).length(CHOICE_COUNT),
  source: z.literal('ai'),
  status: z.enum(['active', 'removed']),
  goodVotes: z.int(),
  badVotes: z.int(),
  createdAt: instantSchema,
});
export type Question = z.infer<typeof questionSchema>;

/** How far a certification's bank has come, for a learner who is waiting on it. */
export const bankStatusSchema = z.object({
  certId: certIdSchema,
  /** `ready` can serve now, `filling` soon, and `unavailable` is empty with nothing under way. */
  state: z.enum(['ready', 'filling', 'unavailable']),
  published: z.int(),
  /** How many questions the waiting learner needs. */
  needed: z.int(),
  /** Why it is unavailable, in words for the learner. */
  message: z.string().nullable(),
});
export type BankStatus = z.infer<typeof bankStatusSchema>;

/** How many questions an empty bank is asked for first: one practice set. */
export const FIRST_BATCH = 10;

export const bankQuerySchema = z.object({
  needed: z.coerce.number().int().min(1).max(50).default(FIRST_BATCH),
  /** Counts only this section's questions. */
  sectionId: idSchema.optional(),
});

import { z } from 'zod';
import { certIdSchema } from '../catalog/schemas';
import { idSchema, instantSchema } from '../common/schemas';
import { choiceIndexSchema, questionSchema } from '../questions/schemas';

export const SET_SIZE = 10;
export const TRIAL_SIZE = 3;

/** How far the device's clock face was ahead of UTC. Without it, the account's time zone decides. */
export const utcOffsetSchema = z.int().min(-720).max(840).optional();

const setModeSchema = z.enum(['practice', 'section']);

export const setRequestSchema = z
  .object({
    certId: certIdSchema,
    mode: setModeSchema,
    sectionId: idSchema.nullish(),
    /** The id for a new set. A device that gives up waiting draws its own under the same one. */
    id: idSchema.optional(),
  })
  .refine(({ mode, sectionId }) => (mode === 'section') === Boolean(sectionId), {
    path: ['sectionId'],
    error: 'Name a section for Section Practice, and only for that.',
  });
export type SetRequest = z.infer<typeof setRequestSchema>;

const setAnswerSchema = z.object({
  questionId: idSchema,
  choiceIndex: choiceIndexSchema,
  ms: z.int(),
});
export type SetAnswer = z.infer<typeof setAnswerSchema>;

export const practiceSessionSchema = z.object({
  id: idSchema,
  certId: certIdSchema,
  mode: setModeSchema,
  sectionId: idSchema.nullable(),
  startedAt: instantSchema,
  questions: z.array(questionSchema),
  /** What a resumed set has had so far. */
  answers: z.array(setAnswerSchema),
});
export type PracticeSession = z.infer<typeof practiceSessionSchema>;

/** A set that the device drew from its cache, or cut short. */
export const deviceSetSchema = z.object({
  id: idSchema,
  certId: certIdSchema,
  sectionId: idSchema.nullable(),
  questionIds: z.array(idSchema).max(SET_SIZE),
  startedAt: instantSchema,
  utcOffsetMinutes: utcOffsetSchema,
});
export type DeviceSet = z.infer<typeof deviceSetSchema>;

export const trialRequestSchema = z.object({ certId: certIdSchema });

export const trialSetSchema = trialRequestSchema.extend({
  certName: z.string(),
  questions: z.array(questionSchema),
});
export type TrialSet = z.infer<typeof trialSetSchema>;

import { z } from 'zod';
import { pageOf, placeAndIdCursor } from '../common/paging';
import { idSchema, instantSchema } from '../common/schemas';
import { choiceIndexSchema } from '../questions/schemas';
import { deviceSetSchema, utcOffsetSchema } from './setSchemas';
import { certScopeSchema, studyOverviewSchema } from './studySchemas';

const MOST_IN_A_BATCH = 1_000;

export const attemptModeSchema = z.enum([
  'practice',
  'section',
  'retry',
  'review',
  'daily',
  'battle',
  'trial',
]);
export type AttemptMode = z.infer<typeof attemptModeSchema>;

export const attemptSchema = z.object({
  /** Made on the device, so that sending it again changes nothing. */
  id: idSchema,
  questionId: idSchema,
  /** For a retry, the set in which the question was missed. */
  sessionId: idSchema.nullish(),
  /** For a trial answer, the guest whose carry-over it belongs to. */
  guestId: idSchema.optional(),
  mode: attemptModeSchema,
  choiceIndex: choiceIndexSchema,
  ms: z.number().min(0),
  answeredAt: instantSchema,
  utcOffsetMinutes: utcOffsetSchema,
});
export type Attempt = z.infer<typeof attemptSchema>;

/** Lets a malformed item through, to be turned down by itself instead of with its whole batch. */
const listOf = (item: z.ZodType) => z.array(z.union([item, z.unknown()])).max(MOST_IN_A_BATCH);

export const attemptBatchSchema = certScopeSchema.extend({
  attempts: listOf(attemptSchema),
  sessions: listOf(deviceSetSchema).default([]),
});
export type AttemptBatch = z.infer<typeof attemptBatchSchema>;

const rejectedAttemptSchema = z.object({
  id: z.string().nullable(),
  code: z.enum(['invalid_input', 'not_found']),
  message: z.string(),
});
export type RejectedAttempt = z.infer<typeof rejectedAttemptSchema>;

export const attemptReceiptSchema = z.object({
  /** Saved, now or before. */
  accepted: z.array(idSchema),
  /** These can never be saved. */
  rejected: z.array(rejectedAttemptSchema),
  /** Their questions are in the learner's live battle. Send them again after it. */
  postponed: z.array(idSchema),
  /** For `certId` or else the target certification, with this batch counted. */
  overview: studyOverviewSchema.nullable(),
});
export type AttemptReceipt = z.infer<typeof attemptReceiptSchema>;

export const historyQuerySchema = z.object({
  mode: attemptModeSchema.optional(),
  cursor: placeAndIdCursor(instantSchema),
});
export type HistoryQuery = z.infer<typeof historyQuerySchema>;

const pastAttemptSchema = z.object({
  id: idSchema,
  questionId: idSchema,
  stem: z.string(),
  mode: attemptModeSchema,
  /** Null when a battle's question timed out. */
  choiceIndex: choiceIndexSchema.nullable(),
  correct: z.boolean(),
  ms: z.int(),
  answeredAt: z.iso.datetime(),
});
export type PastAttempt = z.infer<typeof pastAttemptSchema>;
export const historyPageSchema = pageOf(pastAttemptSchema);

const modeTotalSchema = z.object({ mode: attemptModeSchema, answered: z.int(), correct: z.int() });
export type ModeTotal = z.infer<typeof modeTotalSchema>;
export const modeTotalsSchema = z.object({ items: z.array(modeTotalSchema) });

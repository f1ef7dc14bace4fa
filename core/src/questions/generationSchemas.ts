import { z } from 'zod';
import { certIdSchema } from '../catalog/schemas';

const rejectionReasonSchema = z.enum([
  'malformed',
  'choice_count',
  'no_key',
  'empty_text',
  'too_long',
  'equal_choices',
  'all_or_none',
  'refers_to_position',
  'needs_figure',
  'long_key',
  'unexplained',
  'duplicate',
  'key_disputed',
  'several_correct',
  'no_verdict',
]);
export type RejectionReason = z.infer<typeof rejectionReasonSchema>;

const fillKindSchema = z.enum(['questions', 'glossary']);
export type FillKind = z.infer<typeof fillKindSchema>;

const modelTaskSchema = z.enum(['write', 'rewrite', 'solve', 'define']);
export type ModelTask = z.infer<typeof modelTaskSchema>;

/** `exhausted` means that the model had nothing new to give. */
const fillStateSchema = z.enum(['running', 'complete', 'exhausted', 'failed', 'over_budget']);
export type FillState = z.infer<typeof fillStateSchema>;

export const generationOrderSchema = z.object({
  /** How many questions to add. */
  count: z.int().min(1).max(10_000).default(50),
});

export const fillProgressSchema = z.object({
  certId: certIdSchema,
  state: fillStateSchema,
  /** The bank's size now, and the size that it is being filled to. */
  activeCount: z.int(),
  target: z.int(),
  /** Model calls under way on every instance, for any certification. */
  callsUnderWay: z.int(),
  lastError: z.string().nullable(),
});
export type FillProgress = z.infer<typeof fillProgressSchema>;

export const generationReportQuerySchema = z.object({ certId: certIdSchema.optional() });

export const generationReportSchema = z.object({
  /** A row for each bank or, in one certification's report, for each section. */
  coverage: z.array(
    z.object({
      certId: certIdSchema,
      section: z.string().nullable(),
      questions: z.int(),
      topics: z.int(),
      topicsCovered: z.int(),
    }),
  ),
  published: z.int(),
  rejected: z.int(),
  /** Sound, but waiting for room under the length quota. */
  held: z.int(),
  /** Waiting for a rewrite or a blind solve. */
  unchecked: z.int(),
  /** The published share of the questions whose checks have ended. */
  yield: z.number().nullable(),
  rejections: z.array(
    z.object({ kind: fillKindSchema, reason: rejectionReasonSchema, count: z.int() }),
  ),
  usage: z.array(
    z.object({
      task: modelTaskSchema,
      calls: z.int(),
      callsToday: z.int(),
      failures: z.int(),
      inputTokens: z.int(),
      outputTokens: z.int(),
    }),
  ),
});
export type GenerationReport = z.infer<typeof generationReportSchema>;

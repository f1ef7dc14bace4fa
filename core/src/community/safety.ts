import { z } from 'zod';
import { personSchema } from '../account/schemas';
import { idSchema, instantSchema } from '../common/schemas';

const reportReasonSchema = z.enum(['spam', 'abuse', 'exam_leak', 'other']);
export type ReportReason = z.infer<typeof reportReasonSchema>;

const reportTargetSchema = z.object({
  targetType: z.enum(['post', 'comment', 'message']),
  targetId: idSchema,
});
export type ReportTarget = z.infer<typeof reportTargetSchema>;

export const newReportSchema = reportTargetSchema.extend({ reason: reportReasonSchema });
export type NewReport = z.infer<typeof newReportSchema>;

/** Something that awaits an operator's review. */
export const reportedItemSchema = reportTargetSchema.extend({
  author: personSchema,
  text: z.string(),
  imageUrl: z.string().nullable(),
  hidden: z.boolean(),
  /** How many open reports give each reason. */
  reasons: z.partialRecord(reportReasonSchema, z.int()),
  firstReportedAt: instantSchema,
});
export type ReportedItem = z.infer<typeof reportedItemSchema>;

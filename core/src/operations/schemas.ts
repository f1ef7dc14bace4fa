import { z } from 'zod';
import { emailSchema, userSchema } from '../account/schemas';
import { certIdSchema } from '../catalog/schemas';
import { pageOf, placeAndIdCursor } from '../common/paging';
import { instantSchema } from '../common/schemas';
import { questionSchema } from '../questions/schemas';
import { voteReasonSchema } from '../votes/schemas';

export const roleChangeSchema = z.object({ email: emailSchema, role: userSchema.shape.role });
export type RoleChange = z.infer<typeof roleChangeSchema>;

export const roleHolderSchema = userSchema.pick({
  id: true,
  email: true,
  displayName: true,
  role: true,
});

export const jobIdSchema = z.coerce.number('Use the number of a job.').int().positive();

export const failedJobSchema = z.object({
  id: z.int(),
  name: z.string(),
  attempts: z.int(),
  error: z.string(),
  /** Null once it has no tries left. */
  nextTryAt: instantSchema.nullable(),
});
export type FailedJob = z.infer<typeof failedJobSchema>;

const removalSchema = z.object({
  cause: z.enum(['votes', 'operator', 'syllabus']),
  removedAt: instantSchema,
});
export type RemovalCause = z.infer<typeof removalSchema>['cause'];

/** A question with all that an operator needs to judge it. */
export const questionRecordSchema = questionSchema.extend({
  /** How many learners gave each choice as their first answer. */
  firstAnswers: z.array(z.int()),
  badVoteReasons: z.array(z.object({ reason: voteReasonSchema.nullable(), votes: z.int() })),
  removal: removalSchema.nullable(),
});
export type QuestionRecord = z.infer<typeof questionRecordSchema>;

const listedQuestionSchema = questionSchema.pick({
  id: true,
  certId: true,
  stem: true,
  goodVotes: true,
  badVotes: true,
});

export const removedQuerySchema = z.object({
  certId: certIdSchema.optional(),
  cursor: placeAndIdCursor(instantSchema),
});
export type RemovedQuery = z.infer<typeof removedQuerySchema>;

export const removedPageSchema = pageOf(listedQuestionSchema.extend(removalSchema.shape));
export type RemovedPage = z.infer<typeof removedPageSchema>;

/** With fewer learners than this, most of them can pick one wrong choice by chance. */
export const SUSPECT_MIN_LEARNERS = 5;

export const suspectQuerySchema = z.object({
  certId: certIdSchema.optional(),
  minLearners: z.coerce.number('Use a number.').int().min(1).default(SUSPECT_MIN_LEARNERS),
});
export type SuspectQuery = z.infer<typeof suspectQuerySchema>;

export const suspectKeySchema = listedQuestionSchema.extend({
  key: z.string(),
  /** The wrong choice that most learners gave as their first answer. */
  favourite: z.string(),
  favouredBy: z.int(),
  learners: z.int(),
});
export type SuspectKey = z.infer<typeof suspectKeySchema>;

import { z } from 'zod';
import { idSchema } from '../common/schemas';

export const voteValueSchema = z.enum(['good', 'bad']);
export type VoteValue = z.infer<typeof voteValueSchema>;

export const voteReasonSchema = z.enum(['wrong_key', 'unclear', 'outdated', 'off_syllabus']);
export type VoteReason = z.infer<typeof voteReasonSchema>;

/** A null value withdraws the vote. */
export const voteSchema = z
  .object({ value: voteValueSchema.nullable(), reason: voteReasonSchema.nullish() })
  .refine(({ value, reason }) => value === 'bad' || !reason, {
    path: ['reason'],
    error: 'Only a Bad vote takes a reason.',
  });
export type Vote = z.infer<typeof voteSchema>;

const tallySchema = z.object({ goodVotes: z.int(), badVotes: z.int() });
export type Tally = z.infer<typeof tallySchema>;

export const voteReplySchema = tallySchema.extend({
  questionId: idSchema,
  value: voteValueSchema.nullable(),
  reason: voteReasonSchema.nullable(),
});
export type VoteReply = z.infer<typeof voteReplySchema>;

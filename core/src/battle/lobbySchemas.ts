import { z } from 'zod';
import { personSchema } from '../account/schemas';
import { certIdSchema } from '../catalog/schemas';
import { idSchema } from '../common/schemas';
import { bankStatusSchema } from '../questions/schemas';

export const noPayloadSchema = z.object({});

export const queueJoinSchema = z.object({
  certId: certIdSchema,
  ranked: z.boolean().default(false),
});
export type QueueJoin = z.infer<typeof queueJoinSchema>;

export const queueStatusSchema = z.object({
  /** Set while the certification has too few questions for a battle. */
  bank: bankStatusSchema.nullable(),
});
export type QueueStatus = z.infer<typeof queueStatusSchema>;

/** Why the server ended a wait. */
export const queueClosedSchema = z.object({
  reason: z.enum(['no_questions', 'declined', 'replaced']),
  message: z.string(),
});
export type QueueClosed = z.infer<typeof queueClosedSchema>;

/** Its letters leave out those that are easily misread for one another. */
export const CHALLENGE_CODE = {
  length: 6,
  alphabet: 'ABCDEFGHJKMNPQRSTUVWXYZ23456789',
  hours: 24,
} as const;

export const challengeRefSchema = z.object({
  code: z
    .string()
    .overwrite((typed) => typed.normalize('NFKC').replace(/[\s-]/g, '').toUpperCase())
    .regex(
      new RegExp(`^[A-Z0-9]{${CHALLENGE_CODE.length}}$`),
      `A code has ${CHALLENGE_CODE.length} letters and digits.`,
    ),
});
export type ChallengeRef = z.infer<typeof challengeRefSchema>;

export const newChallengeSchema = z.object({ certId: certIdSchema });

const invitationSchema = z.object({
  from: personSchema,
  certId: certIdSchema,
  certName: z.string(),
});
export type Invitation = z.infer<typeof invitationSchema>;

export const challengeSchema = invitationSchema.extend({ code: z.string() });
export type Challenge = z.infer<typeof challengeSchema>;

/** Everyone who is waiting to play this learner. Each list replaces the last. */
export const invitationListSchema = z.object({ items: z.array(invitationSchema) });
export type InvitationList = z.infer<typeof invitationListSchema>;

export const invitationRefSchema = z.object({ fromId: idSchema });
export type InvitationRef = z.infer<typeof invitationRefSchema>;

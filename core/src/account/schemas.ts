import { z } from 'zod';
import { certIdSchema } from '../catalog/schemas';
import type { LocalDate } from '../common/dates';
import { boundedText, idSchema, instantSchema, localDateSchema } from '../common/schemas';
import { foldForSearch } from '../common/text';

export const SIGN_IN_CODE = { digits: 6, minutes: 10, tries: 5, resendSeconds: 30 } as const;

export const planSchema = z.enum(['free', 'lite', 'standard']);
export type Plan = z.infer<typeof planSchema>;

export const planIntervalSchema = z.enum(['month', 'year']);
export type PlanInterval = z.infer<typeof planIntervalSchema>;

const BAD_EMAIL = 'Enter an e-mail address such as name@example.com.';
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, { error: BAD_EMAIL, abort: true })
  .regex(z.regexes.email, BAD_EMAIL);

/** The shape of an IANA name. Only the server can tell whether the zone exists. */
const timezoneSchema = z.string().regex(/^[\w+\-/]{1,64}$/, 'This is not a time zone.');

export const userSchema = z.object({
  id: idSchema,
  authId: z.string(),
  email: z.string().nullable(),
  role: z.enum(['learner', 'operator']),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  plan: planSchema,
  planInterval: planIntervalSchema.nullable(),
  trialEndsAt: instantSchema.nullable(),
  /** Null until onboarding is done. */
  targetCertId: certIdSchema.nullable(),
  targetCertName: z.string().nullable(),
  examDate: localDateSchema.nullable(),
  reminderTime: z.string(),
  timezone: z.string(),
  streak: z.int(),
  lastStudyDate: localDateSchema.nullable(),
  freezeUsedWeek: z.string().nullable(),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

/** What one learner may see of another. */
export const personSchema = userSchema.pick({ id: true, displayName: true, avatarUrl: true });
export type Person = z.infer<typeof personSchema>;

/** Stands in other people's history for someone who deleted their account. */
export const DELETED_USER_NAME = 'Deleted user';

const INVISIBLE =
  /[\0-\x1f\x7f-\x9f\xad\u115f\u1160\u180e\u200b-\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\uffa0]|[\ufe00-\ufe0f]/g;

/** A name must show something, and must not pass for someone who has left. */
function canBeName(text: string): boolean {
  const shown = foldForSearch(text.replace(INVISIBLE, ''));
  return shown !== '' && shown !== foldForSearch(DELETED_USER_NAME);
}

export const profileSchema = z.object({
  displayName: boundedText(2, 20)
    .regex(/^[^\n\t\u2028\u2029]*$/, 'Keep your name on one line.')
    .refine(canBeName, 'Choose another name.'),
  targetCertId: certIdSchema,
  examDate: localDateSchema.nullable(),
  reminderTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Use a time such as 19:00.'),
  timezone: timezoneSchema,
});
export const profileChangeSchema = profileSchema.partial().strict();
export type ProfileChange = z.infer<typeof profileChangeSchema>;

/** What is wrong with a newly chosen exam date, if anything. */
export function examDateProblem(examDate: LocalDate | null, today: LocalDate): string | null {
  return examDate !== null && examDate < today ? 'Choose today or a later day.' : null;
}

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeSignInSchema = codeRequestSchema.extend({
  code: z
    .string()
    .trim()
    .regex(new RegExp(`^\\d{${SIGN_IN_CODE.digits}}$`), `Enter the ${SIGN_IN_CODE.digits} digits.`),
});
export type CodeSignIn = z.infer<typeof codeSignInSchema>;

export const socialSignInSchema = z.object({
  providerId: z.string().max(40),
  idToken: z.string().max(8_000),
  /** The secret whose SHA-256, in hex, the app gave the issuer as its nonce. */
  nonce: z.string().min(16).max(200),
});
export type SocialSignIn = z.infer<typeof socialSignInSchema>;

export const identityProviderSchema = z.object({
  id: z.string().min(1).max(40),
  name: z.string().min(1).max(40),
  issuer: z.url(),
  clientId: z.string().min(1),
});
export type IdentityProvider = z.infer<typeof identityProviderSchema>;

export const refreshRequestSchema = z.object({ refreshToken: z.string().max(200) });

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;

export const signedInSchema = tokensSchema.extend({ user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

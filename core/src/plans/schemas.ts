import { z } from 'zod';
import { planIntervalSchema, planSchema, userSchema } from '../account/schemas';
import { instantSchema } from '../common/schemas';

/** Something that can be bought. */
export const planChoiceSchema = z.object({
  plan: planSchema.exclude(['free']),
  interval: planIntervalSchema,
});
export type PlanChoice = z.infer<typeof planChoiceSchema>;
export type PaidPlan = PlanChoice['plan'];

const subscriptionSchema = planChoiceSchema.extend({
  isTrial: z.boolean(),
  /** Unless it is automatic, the plan returns to Free when the period ends. */
  renewal: z.enum(['automatic', 'off', 'failed']),
  periodEndsAt: instantSchema,
});
export type Subscription = z.infer<typeof subscriptionSchema>;

export const membershipSchema = userSchema
  .pick({ plan: true, planInterval: true, trialEndsAt: true })
  .extend({
    /** The latest one, which may have ended. */
    subscription: subscriptionSchema.nullable(),
  });
export type Membership = z.infer<typeof membershipSchema>;

export const receiptClaimSchema = z.strictObject({
  receipt: z.string().regex(/^[ -~]{1,16000}$/, 'This is not a receipt.'),
});

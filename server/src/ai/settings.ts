import { z } from 'zod';

const amount = z.coerce.number().int().min(0).max(1_000_000_000);
// Node's fetch gives up on a silent server after five minutes, whatever is asked of it.
const seconds = z.coerce.number().positive().max(300);

/** Where the model is. There is no default host, so nothing is sent anywhere unasked. */
export const modelSettingsSchema = z.object({
  AI_BASE_URL: z.url({ protocol: /^https?$/ }),
  AI_MODEL: z.string(),
  AI_API_KEY: z.string().optional(),
  AI_SOLVER_MODEL: z.string().optional(),
  AI_TOKEN_FIELD: z.enum(['max_tokens', 'max_completion_tokens']).default('max_tokens'),
  /** Added to every token limit, for a model that thinks before it answers. */
  AI_REASONING_TOKENS: amount.default(0),
  AI_TIMEOUT_SECONDS: seconds.default(120),
  /** The longest silence within a streamed answer. */
  AI_IDLE_SECONDS: seconds.default(30),
});
export type ModelSettings = z.infer<typeof modelSettingsSchema>;

/** How much writing the banks may ask for. Each limit holds for all instances together. */
export const generationSettingsSchema = z.object({
  AI_CONCURRENCY: amount.min(1).default(16),
  AI_DAILY_CALLS: amount.default(2_000),
  BANK_TARGET: amount.default(150),
  /** Where growth for learners who have seen nearly everything stops. */
  BANK_LIMIT: amount.default(2_000),
  GUEST_BANKS_PER_HOUR: amount.default(5),
});
export type GenerationSettings = z.infer<typeof generationSettingsSchema>;

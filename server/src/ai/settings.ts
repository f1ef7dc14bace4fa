import { z } from 'zod';

/** Where the model is. There is no default host, so nothing is sent anywhere unasked. */
export const modelSettingsSchema = z.object({
  AI_BASE_URL: z.url({ protocol: /^https?$/ }),
  AI_MODEL: z.string(),
  AI_API_KEY: z.string().optional(),
});
export type ModelSettings = z.infer<typeof modelSettingsSchema>;

export const generationSettingsSchema = z.object({
  AI_CONCURRENCY: z.coerce.number().int().positive().default(8),
});

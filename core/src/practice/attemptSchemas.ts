import { z } from 'zod';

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

import { z } from 'zod';
import { personSchema } from '../account/schemas';
import { idSchema, instantSchema } from '../common/schemas';

export const RANKINGS_SIZE = 100;

const seasonSchema = z.object({
  isoWeek: z.string(),
  startsAt: instantSchema,
  endsAt: instantSchema,
});
export type Season = z.infer<typeof seasonSchema>;

export const rankingsQuerySchema = z.object({
  season: z.enum(['current', 'previous']).default('current'),
});
export type SeasonChoice = z.infer<typeof rankingsQuerySchema>['season'];

const rankEntrySchema = personSchema.omit({ id: true }).extend({
  /** Null in a finished table, for an account that has since been deleted. */
  userId: idSchema.nullable(),
  rank: z.int(),
  rating: z.int(),
  wins: z.int(),
  losses: z.int(),
  draws: z.int(),
});
export type RankEntry = z.infer<typeof rankEntrySchema>;

const ratingPointSchema = z.object({ at: instantSchema, before: z.int(), after: z.int() });
export type RatingPoint = z.infer<typeof ratingPointSchema>;

export const rankingsSchema = z.object({
  certName: z.string(),
  season: seasonSchema,
  /** How many have played at least one ranked battle. */
  players: z.int(),
  /** The top of the table, best first. */
  items: z.array(rankEntrySchema),
  /** The caller's own row, wherever it stands. Null until their first ranked battle. */
  me: rankEntrySchema.extend({ deviation: z.number().nullable() }).nullable(),
  /** The caller's latest ranked battles of the season, oldest first. */
  history: z.array(ratingPointSchema),
});
export type Rankings = z.infer<typeof rankingsSchema>;

import { z } from 'zod';

/** Asks for the page that follows a numbered place in a list. */
export const positionQuerySchema = z.object({
  cursor: z.coerce.number().int().positive().optional(),
});

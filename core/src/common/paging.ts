import { z } from 'zod';
import { idSchema } from './schemas';

/** One page of a list. Send `nextCursor` back as `cursor` for the next; it is null on the last. */
export function pageOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Asks for the page that follows a numbered place in a list. */
export const positionQuerySchema = z.object({
  cursor: z.coerce.number().int().positive().optional(),
});

/** Asks for the page that follows the item with this id. */
export const afterIdQuerySchema = z.object({ cursor: idSchema.optional() });

/** For a list in which several rows can share a place, such as a time. */
export const cursorAt = (place: string, id: string) => `${place}_${id}`;

/** Reads what `cursorAt` wrote. */
export function placeAndIdCursor(place: z.ZodType<string, string>) {
  return z
    .string()
    .max(100)
    .transform((cursor): unknown => cursor.split('_'))
    .pipe(z.tuple([place, idSchema], 'This is not a cursor of this list.'))
    .optional();
}

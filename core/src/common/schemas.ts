import { z } from 'zod';
import { cleanText, countCharacters, isStorableText } from './text';

export const idSchema = z.guid('This is not a valid id.').toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

const inCalendarRange = (value: string) => value >= '1970' && value < '2200';
const OUT_OF_RANGE = 'Use a date between 1970 and 2199.';
export const localDateSchema = z.iso.date().refine(inCalendarRange, OUT_OF_RANGE);
export const instantSchema = z.iso.datetime({ offset: true }).refine(inCalendarRange, OUT_OF_RANGE);

/** Text that someone typed, cleaned and held to a length in code points. */
export function boundedText(min: number, max: number) {
  const tooShort = min === 1 ? 'This cannot be empty.' : `Use at least ${min} characters.`;
  return z
    .string()
    .overwrite(cleanText)
    .refine(isStorableText, 'This holds a character that cannot be saved.')
    .refine((text) => countCharacters(text) >= min, tooShort)
    .refine((text) => countCharacters(text) <= max, `Use at most ${max} characters.`)
    .meta({ minLength: min, maxLength: max });
}

export const searchTextSchema = boundedText(0, 100);

export const errorReplySchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;

/** How the server acknowledges a socket event. */
export type EventReply<Fields = object> = ({ ok: true } & Fields) | ({ ok: false } & ErrorReply);

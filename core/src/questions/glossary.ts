import { z } from 'zod';
import { idSchema, searchTextSchema } from '../common/schemas';
import { countCharacters, foldForSearch, isStorableText } from '../common/text';
import type { RejectionReason } from './generationSchemas';
import { bankStatusSchema } from './schemas';

export const glossaryTermSchema = z.object({
  id: idSchema,
  term: z.string(),
  definition: z.string(),
});
export type GlossaryTerm = z.infer<typeof glossaryTermSchema>;
export type GlossaryEntry = Omit<GlossaryTerm, 'id'>;

export const glossaryQuerySchema = z.object({ q: searchTextSchema.default('') });

/** A whole glossary, or its matches. It is `filling` for as long as more terms are being written. */
export const glossarySchema = bankStatusSchema
  .pick({ state: true, message: true })
  .extend({ items: z.array(glossaryTermSchema) });
export type Glossary = z.infer<typeof glossarySchema>;

/** What fits on a flashcard. */
const MOST_CHARACTERS = { term: 100, definition: 500 };

export function findTermFlaw({ term, definition }: GlossaryEntry): RejectionReason | undefined {
  const folded = [term, definition].map(foldForSearch);
  if (folded.includes('')) return 'empty_text';
  if (![term, definition].every(isStorableText)) return 'malformed';
  if (countCharacters(term) > MOST_CHARACTERS.term) return 'too_long';
  if (countCharacters(definition) > MOST_CHARACTERS.definition) return 'too_long';
  return folded[0] === folded[1] ? 'unexplained' : undefined;
}

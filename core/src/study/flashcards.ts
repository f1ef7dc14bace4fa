import { z } from 'zod';
import { certIdSchema } from '../catalog/schemas';
import type { LocalDate } from '../common/dates';
import { shuffled, type Random } from '../common/random';
import { idSchema, instantSchema } from '../common/schemas';
import { isDue, stepAfterAnswer, type AnswerTime, type ReviewStep } from '../practice/review';
import { utcOffsetSchema } from '../practice/setSchemas';
import { glossaryTermSchema, type GlossaryTerm } from '../questions/glossary';

const MOST_IN_A_BATCH = 500;

/** A glossary term that a learner has marked. */
const flashcardSchema = glossaryTermSchema.extend({
  certId: certIdSchema,
  known: z.boolean(),
  markedAt: z.iso.datetime(),
  /** Null outside the review queue. */
  step: z.object({ stage: z.int(), dueAt: z.iso.datetime(), dueOn: z.iso.date() }).nullable(),
});
export type Flashcard = z.infer<typeof flashcardSchema>;
export type CardState = Pick<Flashcard, 'known' | 'markedAt' | 'step'>;
export type DueCard = Flashcard & { step: ReviewStep };

export const flashcardListSchema = z.object({ items: z.array(flashcardSchema) });

const cardMarkSchema = z.object({
  termId: idSchema,
  known: z.boolean(),
  mode: z.enum(['deck', 'review']),
  answeredAt: instantSchema,
  utcOffsetMinutes: utcOffsetSchema,
});
export type CardMark = z.infer<typeof cardMarkSchema>;

export const cardMarkBatchSchema = z.object({
  marks: z.array(cardMarkSchema).max(MOST_IN_A_BATCH),
});

/** A card climbs the ladder that questions do. An older mark, or a repeated one, changes nothing. */
export function stateAfterMark(
  state: CardState | undefined,
  mark: AnswerTime & Pick<CardMark, 'known' | 'mode'>,
): CardState {
  if (state && state.markedAt > mark.answeredAt) return state;
  const step = stepAfterAnswer(state?.step ?? null, { ...mark, correct: mark.known });
  return { known: mark.known, markedAt: mark.answeredAt, step };
}

/** Each card as it was last marked, whichever side knows of that. A tie goes to the server. */
export function mergeCards(held: readonly Flashcard[], served: readonly Flashcard[]): Flashcard[] {
  const cards = new Map(held.map((card) => [card.id, card]));
  for (const card of served) {
    if (card.markedAt >= (cards.get(card.id)?.markedAt ?? '')) cards.set(card.id, card);
  }
  return [...cards.values()];
}

/** Longest overdue first. */
export function dueCards(cards: readonly Flashcard[], today: LocalDate): DueCard[] {
  return cards
    .filter((card): card is DueCard => card.step !== null && isDue(card.step, today))
    .sort((a, b) => a.step.dueAt.localeCompare(b.step.dueAt));
}

/** New terms, then unknown ones, then known ones, so that a deck left halfway goes on from there. */
export function dealDeck(
  terms: readonly GlossaryTerm[],
  cards: readonly Flashcard[],
  random: Random,
): GlossaryTerm[] {
  const isKnown = new Map(cards.map(({ id, known }) => [id, known]));
  const mixed = shuffled(terms, random);
  return [undefined, false, true].flatMap((known) =>
    mixed.filter(({ id }) => isKnown.get(id) === known),
  );
}

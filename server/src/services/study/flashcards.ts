import { stateAfterMark, type CardMark, type CardState, type Flashcard } from '@certspar/core';
import type { DataContext } from '../../context';
import type { Db } from '../../db/connection';
import { listCardTerms, saveCardStates } from '../../db/queries/study/cardStates';
import { inTurn } from '../../db/queries/locks';
import type { Learner } from '../../db/tables/accounts';
import { placeInTime } from '../practice/marking';

export async function listFlashcards(db: Db, userId: string, certId: string) {
  const terms = await listCardTerms(db, userId, { certId });
  return terms.flatMap(({ term, state }): Flashcard[] => (state ? [{ ...term, ...state }] : []));
}

/** Returns the marked cards as they now stand. A mark on no known term is passed over. */
export function recordCardMarks(context: DataContext, learner: Learner, marks: CardMark[]) {
  const arrival = { now: context.clock.now(), timezone: learner.timezone };
  const placed = marks
    .toSorted((a, b) => Date.parse(a.answeredAt) - Date.parse(b.answeredAt))
    .map((mark) => {
      const { at, on } = placeInTime({ ...mark, at: mark.answeredAt }, arrival);
      return { ...mark, answeredAt: at, answeredOn: on };
    });

  return inTurn(context.db, `flashcards ${learner.id}`, async (db) => {
    const terms = await listCardTerms(db, learner.id, { ids: marks.map(({ termId }) => termId) });
    const cards = terms.flatMap(({ term, state }): Flashcard[] => {
      const after = placed
        .filter(({ termId }) => termId === term.id)
        .reduce<CardState | undefined>(stateAfterMark, state);
      return after ? [{ ...term, ...after }] : [];
    });
    await saveCardStates(db, learner.id, cards);
    return cards;
  });
}

import {
  mergeCards,
  stateAfterMark,
  type CardMark,
  type Flashcard,
  type GlossaryTerm,
} from '@certspar/core';
import { fetchFlashcards, postCardMarks } from '../../services/study';
import { stampNow } from '../practice/studyClock';
import { changeRecord, recordOf, type Student } from '../practice/useStudyStore';

/** Moves the card as the server will, and queues the mark. */
export function markCard(
  student: Student,
  term: GlossaryTerm,
  verdict: Pick<CardMark, 'known' | 'mode'>,
): void {
  const { cards, outbox } = recordOf(student.id);
  const { at, on, utcOffsetMinutes } = stampNow();
  const mark = { ...verdict, termId: term.id, answeredAt: at, utcOffsetMinutes };
  const before = cards.find(({ id }) => id === term.id);
  const state = stateAfterMark(before, { ...mark, answeredOn: on });
  const card: Flashcard = { ...term, ...state, certId: student.targetCertId };
  void changeRecord(student.id, {
    cards: mergeCards(cards, [card]),
    outbox: { ...outbox, marks: [...outbox.marks, mark] },
  });
}

export async function sendCardMarks(userId: string, sent: CardMark[]): Promise<void> {
  const { items } = await postCardMarks(userId, sent);
  const { cards, outbox } = recordOf(userId);
  const marks = outbox.marks.filter((mark) => !sent.includes(mark));
  await changeRecord(userId, { cards: mergeCards(cards, items), outbox: { ...outbox, marks } });
}

/** Brings in what was marked on other devices. */
export async function refreshCards({ id, targetCertId }: Student): Promise<void> {
  const { items } = await fetchFlashcards(id, targetCertId);
  await changeRecord(id, { cards: mergeCards(recordOf(id).cards, items) });
}

import {
  drawQuestions,
  SET_SIZE,
  stepAfterAnswer,
  type MarkedAttempt,
  type OfflinePack,
  type Question,
  type ReviewQuestion,
  type StudyOverview,
} from '@certspar/core';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { onDevice } from '../../services/deviceStorage';
import { isStored } from './isStored';
import { recordOf, type Student } from './useStudyStore';

export interface HeldPack extends OfflinePack {
  ownerId: string;
  /** Answers given on this device since it came, which it has been kept up with. */
  answeredSince: number;
}

interface PackState {
  pack: HeldPack | null;
}

export const usePackStore = create<PackState>()(
  persist((): PackState => ({ pack: null }), onDevice<PackState>('offline-pack', 1)),
);

export const keepPack = (pack: HeldPack | null) => isStored(() => usePackStore.setState({ pack }));

export function packOf(student: Student, { pack } = usePackStore.getState()): HeldPack | undefined {
  return pack?.ownerId === student.id && pack.certId === student.targetCertId ? pack : undefined;
}

/** After a new day, a change in the bank, answers given elsewhere, or a set's worth given here. */
export function isPackBehind(pack: HeldPack, overview: StudyOverview): boolean {
  return (
    overview.today !== pack.today ||
    overview.bankVersion > pack.bankVersion ||
    overview.attemptCount > pack.attemptCount + pack.answeredSince ||
    pack.answeredSince >= SET_SIZE
  );
}

/** Marks the question seen and moves it on the review ladder, as the server will. */
export function noteAnswerInPack(userId: string, question: ReviewQuestion, attempt: MarkedAttempt) {
  const pack = packOf({ id: userId, targetCertId: question.certId });
  if (!pack) return;
  const { id: questionId, battleOnly } = question;
  const before = pack.reviews.find((item) => item.questionId === questionId);
  const step = stepAfterAnswer(before ?? null, attempt);
  const others = pack.reviews.filter((item) => item !== before);
  void keepPack({
    ...pack,
    answeredSince: pack.answeredSince + 1,
    seenIds: [...new Set([...pack.seenIds, questionId])],
    reviews: step && !battleOnly ? [...others, { ...step, userId, questionId, question }] : others,
  });
}

/** The pack is a sample of the bank, so it repeats nothing until all of it has been seen. */
export function drawFromPack(
  student: Student,
  sectionId: string | null,
  count: number,
): Question[] {
  const pack = packOf(student);
  if (!pack) return [];
  const { votes } = recordOf(student.id);
  const inScope = pack.questions.filter((one) => sectionId === null || one.sectionId === sectionId);
  const liked = inScope.filter(
    ({ id }) => !votes.some(({ questionId, value }) => questionId === id && value === 'bad'),
  );
  const pool = liked.length >= count ? liked : inScope;
  return drawQuestions({
    sections: pack.sections.map(({ id, weight }) => ({
      weight,
      questions: pool.filter((question) => question.sectionId === id),
    })),
    count,
    random: Math.random,
    isLastResort: ({ id }) => pack.seenIds.includes(id),
  });
}

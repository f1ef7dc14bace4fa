import type { Flashcard } from '@certspar/core';
import { refreshCards } from '../../store/study/cards';
import { useStudyRecord } from '../practice/useStudyRecord';
import { useLearner } from '../useLearner';
import { useServerData } from '../useServerData';

/** The target certification's cards that the learner has marked. They hold offline. */
export function useCards(): Flashcard[] {
  const learner = useLearner();
  const certId = learner.targetCertId;
  useServerData(['flashcards', certId], () => refreshCards(learner).then(() => null));
  return useStudyRecord(({ cards }) => cards).filter((card) => card.certId === certId);
}

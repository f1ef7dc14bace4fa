import { randomUUID } from 'expo-crypto';
import type { RootRoutes } from '../../navigation/types';
import { answerInSet, type Choice } from '../../store/practice/answers';
import { moveOn } from '../../store/practice/heldSets';
import { startPractice, startRetry, type SetStart } from '../../store/practice/startSet';
import { useLearner } from '../useLearner';
import { useDraw } from './useDraw';
import { useStudyRecord } from './useStudyRecord';

/** Starts or resumes the set that the route asks for, and answers its questions. */
export function usePracticeSet({ sectionId, retryOf, setId: heldId }: RootRoutes['Practice'] = {}) {
  const learner = useLearner();
  const start = useDraw<SetStart>(async () => {
    const id = randomUUID();
    if (heldId) return { setId: heldId };
    if (retryOf) return startRetry(learner, { id, of: retryOf });
    return startPractice(learner, { id, sectionId: sectionId ?? null });
  }, sectionId);
  const setId = start.data?.setId ?? '';

  return {
    start,
    set: useStudyRecord(({ sets }) => sets.find(({ id }) => id === setId)),
    answer: (questionId: string, choice: Choice) =>
      answerInSet(learner.id, { setId, questionId }, choice),
    next: () => moveOn(learner.id, setId),
  };
}

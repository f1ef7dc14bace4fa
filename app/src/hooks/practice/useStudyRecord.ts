import { recordOf, useStudyStore, type StudyRecord } from '../../store/practice/useStudyStore';
import { useLearner } from '../useLearner';

/** A part of what the device holds for the signed-in learner. */
export function useStudyRecord<Part>(select: (record: StudyRecord) => Part): Part {
  const { id } = useLearner();
  return useStudyStore((state) => select(recordOf(id, state)));
}

import { limitOnNewSet, nextSetSize, type SectionScore } from '@certspar/core';
import { sectionToWorkOn } from '../../utils/sectionToWorkOn';
import { useOnline } from '../useOnline';
import { usePackedProgress } from './usePackedProgress';

export interface SectionChoice extends SectionScore {
  /** How many questions the bank has in it, and how many of those the learner has met. */
  size: number;
  seen: number;
  /** How many a set started now would hold. */
  setSize: number;
  isWeakest: boolean;
  /** It has a set that can be resumed. */
  isUnfinished: boolean;
}

/** The syllabus with the learner's coverage and accuracy, and what the week still allows. */
export function useSectionChoices() {
  const isOnline = useOnline();
  return usePackedProgress(({ sections: scores, allowance, openSectionId }, pack) => {
    const weakest = sectionToWorkOn(scores);
    const sections = scores.map((score): SectionChoice => {
      const { size = 0, seen = 0 } = pack.sections.find(({ id }) => id === score.id) ?? {};
      const saved = pack.questions.filter(({ sectionId }) => sectionId === score.id).length;
      return {
        ...score,
        size,
        seen,
        // An empty section is written on demand.
        setSize: nextSetSize(allowance, isOnline ? size || undefined : saved),
        isWeakest: score === weakest,
        isUnfinished: score.id === openSectionId && allowance.questionsLeft !== 0,
      };
    });
    const limit = limitOnNewSet('section', allowance);
    return { sections, limit, isLastOfWeek: allowance.sectionPracticesLeft === 1 };
  });
}

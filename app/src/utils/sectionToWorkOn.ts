import { accuracyOf, weakestSection, type SectionScore } from '@certspar/core';

/** The weakest section, unless it has no miss: a learner is never told that 100% is weak. */
export function sectionToWorkOn(sections: readonly SectionScore[]): SectionScore | null {
  const weakest = weakestSection(sections);
  return weakest && accuracyOf(weakest) < 1 ? weakest : null;
}

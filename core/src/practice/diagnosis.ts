import { sectionShares } from '../catalog/weights';
import type { SectionScore } from './studySchemas';

/** How many of a certification's latest attempts count, and how many a section needs to be judged. */
export const DIAGNOSIS = { attempts: 200, leastPerSection: 5 } as const;

/** From 0 to 1, and 0 where nothing was answered. */
export function accuracyOf({ answered, correct }: { answered: number; correct: number }): number {
  return answered === 0 ? 0 : correct / answered;
}

/** The lowest accuracy among the sections with enough attempts. A tie goes to the heavier one. */
export function weakestSection(sections: readonly SectionScore[]): SectionScore | null {
  const shares = sectionShares(sections);
  const [weakest] = sections
    .map((section, index) => ({ section, share: shares[index] ?? 0 }))
    .filter(({ section }) => section.answered >= DIAGNOSIS.leastPerSection)
    .sort((a, b) => accuracyOf(a.section) - accuracyOf(b.section) || b.share - a.share);
  return weakest?.section ?? null;
}

import { z } from 'zod';
import { certIdSchema } from '../catalog/schemas';
import { idSchema } from '../common/schemas';
import { limitOnNewSet } from '../practice/allowance';
import { accuracyOf, DIAGNOSIS, weakestSection } from '../practice/diagnosis';
import type { Allowance, SectionScore } from '../practice/studySchemas';

const SUGGESTION_COUNT = 3;

const studyActionSchema = z.enum([
  'section',
  'review',
  'practice',
  'flashcards',
  'battle',
  'glossary',
]);
export type StudyAction = z.infer<typeof studyActionSchema>;

/** `section` means Section Practice in the weakest section. */
const suggestionSchema = z.object({ action: studyActionSchema, text: z.string() });
export type Suggestion = z.infer<typeof suggestionSchema>;

/** As it stood after the learner's latest finished set. */
const diagnosisSchema = z.object({
  certId: certIdSchema,
  /** From 0 to 1, by the id of each section that has attempts. */
  sectionAccuracy: z.record(z.string(), z.number()),
  weakestSectionId: idSchema.nullable(),
  suggestions: z.array(suggestionSchema).length(SUGGESTION_COUNT),
  computedAt: z.iso.datetime(),
});
export type Diagnosis = z.infer<typeof diagnosisSchema>;

export const diagnosisReplySchema = z.object({ diagnosis: diagnosisSchema.nullable() });

interface StudyStanding {
  sections: readonly SectionScore[];
  reviewsDue: number;
  allowance: Allowance;
}

/** The three most useful things that the learner's plan lets them do now, in the rules' words. */
export function suggestNextSteps({ sections, reviewsDue, allowance }: StudyStanding): Suggestion[] {
  const weakest = weakestSection(sections);
  const mayStart = (mode: 'practice' | 'section') => !limitOnNewSet(mode, allowance);
  const candidates: (Suggestion & { applies?: boolean })[] = [
    {
      action: 'section',
      text: `You lose the most marks in ${weakest?.name}, so give it a set of its own.`,
      applies: weakest !== null && accuracyOf(weakest) < 1 && mayStart('section'),
    },
    {
      action: 'review',
      text: 'Go over what you missed, before it fades.',
      applies: reviewsDue > 0,
    },
    {
      action: 'practice',
      text: 'A mixed set covers the whole syllabus, and sharpens this diagnosis.',
      applies: mayStart('practice'),
    },
    { action: 'flashcards', text: "Find the key terms that you can't yet explain." },
    { action: 'battle', text: 'Test your recall against the clock and another learner.' },
    { action: 'glossary', text: 'Look up the terms behind the questions that you missed.' },
  ];
  return candidates
    .filter(({ applies = true }) => applies)
    .slice(0, SUGGESTION_COUNT)
    .map(({ action, text }) => ({ action, text }));
}

/** Today's suggestions, in a stored diagnosis's words for as long as its weakest section holds. */
export function currentSuggestions(standing: StudyStanding, stored?: Diagnosis | null) {
  const weakestId = weakestSection(standing.sections)?.id ?? null;
  const worded = stored?.weakestSectionId === weakestId ? stored.suggestions : [];
  return suggestNextSteps(standing).map(
    (plain) => worded.find(({ action }) => action === plain.action) ?? plain,
  );
}

/** The fewest further answers after which some section can be judged. */
export function answersUntilDiagnosis(sections: readonly SectionScore[]): number {
  const most = Math.max(0, ...sections.map(({ answered }) => answered));
  return Math.max(0, DIAGNOSIS.leastPerSection - most);
}

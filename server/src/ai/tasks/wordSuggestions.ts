import {
  boundedText,
  asOneLine,
  weakestSection,
  type SectionScore,
  type Suggestion,
} from '@certspar/core';
import { z } from 'zod';
import { describeExam } from '../briefs';
import { ADVICE_PROMPT } from '../studyPrompts';
import { askForList, type TaskSetting } from './askForList';

const writtenAdviceSchema = z.object({
  action: z.string().describe("The action's name, copied exactly"),
  text: z.string().describe('One sentence to the learner'),
});

const usableAdviceSchema = writtenAdviceSchema.extend({
  text: boundedText(10, 240).overwrite(asOneLine),
});

/** The same actions in the model's words. One that it words badly, or not at all, keeps its own. */
export async function wordSuggestions(
  setting: TaskSetting,
  sections: SectionScore[],
  suggestions: Suggestion[],
): Promise<Suggestion[]> {
  const { entries } = await askForList(setting, {
    name: 'suggestions',
    entry: writtenAdviceSchema,
    knownBy: 'action',
    count: suggestions.length,
    tokensEach: 80,
    prompt: ADVICE_PROMPT,
    brief: {
      certification: describeExam(setting.syllabus),
      sections: sections.map(({ id, ...results }) => results),
      weakestSection: weakestSection(sections)?.name ?? null,
      actions: suggestions.map(({ action, text }) => ({ action, gist: text })),
    },
  });
  const usable = entries.flatMap((entry) => usableAdviceSchema.safeParse(entry).data ?? []);
  return suggestions.map(({ action, text }) => ({
    action,
    text: usable.find((advice) => advice.action === action)?.text ?? text,
  }));
}

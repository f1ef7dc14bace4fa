import { asOneLine, type GlossaryEntry } from '@certspar/core';
import { z } from 'zod';
import { describeExam, type DefineBrief } from '../briefs';
import { definePrompt } from '../prompts';
import { writtenTermSchema } from '../schemas';
import { askForList, type TaskResult, type TaskSetting } from './askForList';

export const TERMS_PER_CALL = 25;

const textSchema = z.string().overwrite(asOneLine).catch('');
const contentSchema = z.object({ term: textSchema, definition: textSchema });

export async function defineTerms(
  setting: TaskSetting,
  existingTerms: string[],
): Promise<TaskResult<GlossaryEntry>> {
  const { syllabus } = setting;
  const brief: DefineBrief = {
    certification: describeExam(syllabus),
    sections: syllabus.sections.map(({ name, topics }) => ({ name, topics })),
    existingTerms,
  };
  const reply = await askForList(setting, {
    name: 'terms',
    entry: writtenTermSchema,
    knownBy: 'term',
    count: TERMS_PER_CALL,
    tokensEach: 140,
    prompt: definePrompt(TERMS_PER_CALL, syllabus.language),
    brief,
  });
  // A glossary is served whole, so a model that runs on must not swell it.
  const entries = reply.entries.slice(0, 2 * TERMS_PER_CALL);
  return { ...reply, entries: entries.map((entry) => contentSchema.parse(entry)) };
}

import { countCharacters, keyOf, type Item } from '@certspar/core';
import { describeExam, type RewriteBrief } from '../briefs';
import { rewritePrompt } from '../prompts';
import { rewriteSchema } from '../schemas';
import { askForList, inAskedOrder, type TaskResult, type TaskSetting } from './askForList';
import { toItem } from './writeQuestions';

const contentSchema = rewriteSchema.pick({ distractors: true });

/** Each item with new distractors, in order; undefined where the model gave none. */
export async function rewriteDistractors(
  setting: TaskSetting,
  items: Item[],
): Promise<TaskResult<Item | undefined>> {
  const brief: RewriteBrief = {
    certification: describeExam(setting.syllabus),
    questions: items.map((item, at) => ({
      number: at + 1,
      stem: item.stem,
      answer: keyOf(item),
      answerLength: countCharacters(keyOf(item)),
      tooShort: item.choices.toSpliced(item.correctIndex, 1),
    })),
  };
  const reply = await askForList(setting, {
    name: 'rewrites',
    entry: rewriteSchema,
    knownBy: 'distractors',
    count: items.length,
    tokensEach: 500,
    prompt: rewritePrompt(setting.syllabus.language),
    brief,
  });
  const rewrites = inAskedOrder(reply.entries, items.length);
  const entries = items.map((item, at) => {
    const { data } = contentSchema.safeParse(rewrites[at]);
    return data && toItem({ ...item, ...data, answer: keyOf(item) });
  });
  return { ...reply, entries };
}

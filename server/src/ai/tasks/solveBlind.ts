import type { Item } from '@certspar/core';
import { describeExam, type SolveBrief } from '../briefs';
import { SOLVE_PROMPT } from '../prompts';
import { solutionSchema } from '../schemas';
import { askForList, inAskedOrder, type TaskResult, type TaskSetting } from './askForList';

const contentSchema = solutionSchema.pick({ verdicts: true });

/**
 * A verdict on each choice of each item, from a call that sees no key or explanation; undefined
 * where the model gave none.
 */
export async function solveBlind(
  setting: TaskSetting,
  items: Item[],
): Promise<TaskResult<boolean[] | undefined>> {
  const brief: SolveBrief = {
    certification: describeExam(setting.syllabus),
    questions: items.map(({ stem, choices }, at) => ({ number: at + 1, stem, choices })),
  };
  const reply = await askForList(setting, {
    name: 'solutions',
    entry: solutionSchema,
    knownBy: 'verdicts',
    count: items.length,
    tokensEach: 400,
    prompt: SOLVE_PROMPT,
    brief,
    asSolver: true,
  });
  const entries = inAskedOrder(reply.entries, items.length).map(
    (entry) => contentSchema.safeParse(entry).data?.verdicts,
  );
  return { ...reply, entries };
}

import { foldForSearch, shuffled, slotsOf, tidyItem, type Item, type Slot } from '@certspar/core';
import { z } from 'zod';
import { describeExam, type WriteBrief } from '../briefs';
import { ANGLES, writePrompt } from '../prompts';
import { writtenQuestionSchema, type WrittenQuestion } from '../schemas';
import { askForList, type TaskResult, type TaskSetting } from './askForList';

export interface Written extends Slot {
  stem: string;
  /** Missing when the entry lacks a part of a question. */
  item?: Item;
}

const STEM_BEGINNING = 140;

const labelsSchema = z.object({ topic: z.string().catch(''), stem: z.string().catch('') });
const contentSchema = writtenQuestionSchema.omit({ topic: true });

/** The key comes first, until the choices are shuffled. */
export function toItem(written: Omit<WrittenQuestion, 'topic'>): Item {
  const { stem, answer, explanation, distractors } = written;
  return tidyItem({
    stem,
    explanation,
    choices: [answer, ...distractors.map(({ text }) => text)],
    whyWrong: [null, ...distractors.map(({ whyWrong }) => whyWrong)],
    correctIndex: 0,
  });
}

function briefFor(setting: TaskSetting, slots: Slot[], existingStems: string[]): WriteBrief {
  const { syllabus, random } = setting;
  return {
    certification: describeExam(syllabus),
    assignments: slots.map(({ sectionId, topic }, at) => ({
      section: syllabus.sections.find(({ id }) => id === sectionId)?.name ?? topic,
      topic,
      style: at % 2 === 0 ? 'recall' : 'scenario',
      angle: shuffled(ANGLES, random)[0] ?? '',
    })),
    existingStems: existingStems.map((stem) => [...stem].slice(0, STEM_BEGINNING).join('')),
  };
}

/** Each question is filed under the syllabus topic that it names, or else the one it was asked for. */
export async function writeQuestions(
  setting: TaskSetting,
  slots: Slot[],
  existingStems: string[],
): Promise<TaskResult<Written>> {
  const { syllabus } = setting;
  const reply = await askForList(setting, {
    name: 'questions',
    entry: writtenQuestionSchema,
    knownBy: 'stem',
    count: slots.length,
    tokensEach: 700,
    prompt: writePrompt(slots.length, syllabus.language),
    brief: briefFor(setting, slots, existingStems),
  });
  const places = [...slots, ...syllabus.sections.flatMap(slotsOf)];
  const entries = reply.entries.flatMap((entry, at) => {
    const { topic, stem } = labelsSchema.parse(entry);
    const asked = slots[at % slots.length];
    if (!asked) return [];
    const named = foldForSearch(topic);
    const slot = [asked, ...places].find((one) => foldForSearch(one.topic) === named) ?? asked;
    const { data } = contentSchema.safeParse(entry);
    return { ...slot, stem, item: data && toItem(data) };
  });
  return { ...reply, entries };
}

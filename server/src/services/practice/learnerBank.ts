import { drawQuestions, sumOf, type LocalDate } from '@certspar/core';
import { oncePer } from '../../common/oncePer';
import type { Context } from '../../context';
import { findDrawFacts } from '../../db/queries/practice/drawFacts';
import { hasSeen } from '../../db/queries/practice/seenQuestions';
import { found } from '../../errors';
import { bankIndex, type BankEntry } from '../bankIndex';

/** A bank's practice questions by section, worked out once for each version of the bank. */
const practicePool = oncePer((entries: readonly BankEntry[]) => {
  const pool = new Map<string, BankEntry[]>(entries.map(({ sectionId }) => [sectionId, []]));
  for (const entry of entries) if (!entry.battleOnly) pool.get(entry.sectionId)?.push(entry);
  return pool;
});

/** A certification's practice questions as they stand for one learner. */
export async function openLearnerBank(
  context: Context,
  userId: string,
  certId: string,
  today: LocalDate,
) {
  const facts = found(await findDrawFacts(context.db, userId, certId, today), 'certification');
  const entries = await bankIndex(context, certId, { version: facts.bankVersion });
  const pool = practicePool(entries);
  const unwanted = new Set([...facts.votedBadIds, ...facts.liveIds]);
  const isSeen = (entry: BankEntry) => hasSeen(facts.seen, entry);

  const sections = facts.sections.map((section) => {
    const questions = pool.get(section.id) ?? [];
    const seen = sumOf(questions, (entry) => Number(isSeen(entry)));
    return { ...section, questions, size: questions.length, seen };
  });

  return {
    userId,
    facts,
    sections,
    isSeen,
    use: {
      activeCount: entries.length,
      unseenCount: sumOf(sections, ({ size, seen }) => size - seen),
    },
    draw: (count: number, sectionId: string | null = null) =>
      drawQuestions({
        sections: sections.filter(({ id }) => sectionId === null || id === sectionId),
        count,
        random: context.random,
        isSeen,
        isLastResort: ({ id }) => unwanted.has(id),
      }),
    /** Leaves out the questions of the learner's live battle, whose keys must not be sent. */
    sendable: (ids: readonly string[]) => ids.filter((id) => !facts.liveIds.includes(id)),
  };
}

export type LearnerBank = Awaited<ReturnType<typeof openLearnerBank>>;

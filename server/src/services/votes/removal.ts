import { isVotedOut, type QuestionRecord } from '@certspar/core';
import type { DataContext } from '../../context';
import { lockDislikedQuestions, markActive, markRemoved } from '../../db/queries/votes/removals';
import { overruleBadVotes } from '../../db/queries/votes/votes';
import { Refusal } from '../../errors';
import { replenishBanks } from '../banks/demand';
import { requireSyllabus } from '../catalog/lookup';
import { inCatalogTurn } from '../catalog/turn';
import { describeQuestion, requireQuestion } from './scrutiny';

/** Judges by today's tallies alone, so it is safe to run late or twice. */
export async function removeVotedOutQuestions(context: DataContext): Promise<{ removed: number }> {
  const removed = await inCatalogTurn(context.db, async (transaction) => {
    const votedOut = (await lockDislikedQuestions(transaction)).filter(isVotedOut);
    const ids = votedOut.map(({ id }) => id);
    await markRemoved(transaction, ids, 'votes', context.clock.now());
    return votedOut;
  });
  await replenishBanks(context, [...new Set(removed.map(({ certId }) => certId))]);
  return { removed: removed.length };
}

export async function removeQuestion(context: DataContext, id: string): Promise<QuestionRecord> {
  const { db, clock } = context;
  const { certId } = await requireQuestion(db, id);
  await inCatalogTurn(db, (transaction) => markRemoved(transaction, [id], 'operator', clock.now()));
  await replenishBanks(context, [certId]);
  return describeQuestion(context, id);
}

/** Also overrules its Bad votes so far, which would otherwise remove it again on Monday. */
export async function restoreQuestion(context: DataContext, id: string): Promise<QuestionRecord> {
  const { certId, sectionId, sectionName } = await requireQuestion(context.db, id);
  await inCatalogTurn(context.db, async (transaction) => {
    const { sections } = await requireSyllabus(transaction, certId);
    if (!sections.some((section) => section.id === sectionId)) {
      const message = `Its section, "${sectionName}", has left the syllabus. Bring that back first.`;
      throw new Refusal(409, 'section_dropped', message);
    }
    await overruleBadVotes(transaction, id);
    await markActive(transaction, [id]);
  });
  return describeQuestion(context, id);
}

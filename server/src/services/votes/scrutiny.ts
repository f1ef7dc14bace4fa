import type {
  Question,
  QuestionRecord,
  RemovedPage,
  RemovedQuery,
  SuspectQuery,
} from '@certspar/core';
import type { DataContext } from '../../context';
import type { Db } from '../../db/connection';
import { countFirstAnswers, findSuspectKeys } from '../../db/queries/firstAnswers';
import { findQuestions } from '../../db/queries/questions';
import { findRemoval, listRemovals } from '../../db/queries/removals';
import { countBadVoteReasons } from '../../db/queries/votes';
import { notFound } from '../../errors';
import { requireSyllabus } from '../catalog/lookup';

const PAGE_SIZE = 100;

export async function requireQuestion(db: Db, id: string): Promise<Question> {
  const [question] = await findQuestions(db, [id]);
  if (!question) throw notFound('question');
  return question;
}

export async function describeQuestion({ db }: DataContext, id: string): Promise<QuestionRecord> {
  const question = await requireQuestion(db, id);
  const [answers, badVoteReasons, removal] = await Promise.all([
    countFirstAnswers(db, id),
    countBadVoteReasons(db, id),
    findRemoval(db, id),
  ]);
  return {
    ...question,
    firstAnswers: question.choices.map((_, index) => answers.get(index) ?? 0),
    badVoteReasons,
    removal: removal ? { ...removal, removedAt: removal.removedAt.toISOString() } : null,
  };
}

/** Active questions to which most learners first gave one and the same wrong choice. */
export async function listSuspectKeys({ db }: DataContext, query: SuspectQuery) {
  if (query.certId) await requireSyllabus(db, query.certId);
  return { items: await findSuspectKeys(db, query, PAGE_SIZE) };
}

export async function listRemoved({ db }: DataContext, query: RemovedQuery): Promise<RemovedPage> {
  if (query.certId) await requireSyllabus(db, query.certId);
  const rows = await listRemovals(db, query, PAGE_SIZE + 1);
  const items = rows
    .slice(0, PAGE_SIZE)
    .map((row) => ({ ...row, removedAt: row.removedAt.toISOString() }));
  const last = rows.length > PAGE_SIZE && items.at(-1);
  return { items, nextCursor: last ? `${last.removedAt}_${last.id}` : null };
}

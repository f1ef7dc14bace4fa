import {
  cursorAt,
  type Question,
  type QuestionRecord,
  type RemovedPage,
  type RemovedQuery,
  type SuspectQuery,
} from '@certspar/core';
import type { DataContext } from '../../context';
import type { Db } from '../../db/connection';
import {
  countFirstAnswers,
  findSuspectKeys,
  recountSomeSuspectKeys,
} from '../../db/queries/votes/firstAnswers';
import { findQuestions } from '../../db/queries/questions/questions';
import { findRemoval, listRemovals } from '../../db/queries/votes/removals';
import { countBadVoteReasons } from '../../db/queries/votes/votes';
import { found } from '../../errors';
import { requireSyllabus } from '../catalog/lookup';
import { readPage } from '../paging';

const PAGE_SIZE = 100;

export async function requireQuestion(db: Db, id: string): Promise<Question> {
  const [question] = await findQuestions(db, [id]);
  return found(question, 'question');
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

/** An hourly job does this too, so that little is left when an operator asks. */
export async function recountSuspectKeys({ db }: Pick<DataContext, 'db'>): Promise<void> {
  while (await recountSomeSuspectKeys(db));
}

/** Active questions to which most learners first gave one and the same wrong choice. */
export async function listSuspectKeys({ db }: DataContext, query: SuspectQuery) {
  if (query.certId) await requireSyllabus(db, query.certId);
  await recountSuspectKeys({ db });
  return { items: await findSuspectKeys(db, query, PAGE_SIZE) };
}

export async function listRemoved({ db }: DataContext, query: RemovedQuery): Promise<RemovedPage> {
  if (query.certId) await requireSyllabus(db, query.certId);
  async function select(limit: number) {
    const rows = await listRemovals(db, query, limit);
    return rows.map((row) => ({ ...row, removedAt: row.removedAt.toISOString() }));
  }
  return readPage(select, ({ removedAt, id }) => cursorAt(removedAt, id), PAGE_SIZE);
}

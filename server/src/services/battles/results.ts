import {
  forBoth,
  isAbandoned,
  revealOf,
  SIDES,
  totalsOf,
  type BattleResult,
  type BattleSummary,
  type Page,
  type Question,
  type Side,
} from '@certspar/core';
import type { DataContext } from '../../context';
import { findBattle, listEndedBattles, type BattleRecord } from '../../db/queries/battles';
import { findQuestions } from '../../db/queries/questions';
import { notFound, Refusal } from '../../errors';

const PAGE_SIZE = 10;

/** To anyone but its players, a battle does not exist. */
export function requireSide({ card }: BattleRecord, userId: string): Side {
  const side = SIDES.find((each) => card.playerIds[each] === userId);
  if (side === undefined) throw notFound('battle');
  return side;
}

function summaryOf({ card, state, ratings, startedAt }: BattleRecord, side: Side): BattleSummary {
  const { outcome, disrupted } = state;
  if (!outcome) throw new Refusal(409, 'battle_live', 'This battle is still being played.');
  return {
    ...card,
    ...outcome,
    side,
    state: isAbandoned(outcome) ? 'abandoned' : 'finished',
    scores: forBoth((each) => totalsOf(state, each).score),
    winnerId: outcome.winner === null ? null : card.playerIds[outcome.winner],
    ratings,
    disrupted,
    startedAt: startedAt.toISOString(),
  };
}

export function resultOf(record: BattleRecord, questions: Question[], side: Side): BattleResult {
  const rounds = questions.flatMap(({ id, sectionName }, index) => {
    const reveal = revealOf(record.state, index);
    return reveal ? { questionId: id, sectionName, ...reveal } : [];
  });
  return { ...summaryOf(record, side), rounds };
}

export async function readResult({ db }: DataContext, userId: string, battleId: string) {
  const record = await findBattle(db, battleId);
  if (!record) throw notFound('battle');
  const side = requireSide(record, userId);
  return resultOf(record, await findQuestions(db, record.questionIds), side);
}

export async function listResults(
  { db }: DataContext,
  userId: string,
  cursor: string | undefined,
): Promise<Page<BattleSummary>> {
  const records = await listEndedBattles(db, userId, PAGE_SIZE + 1, cursor);
  const items = records.slice(0, PAGE_SIZE).map((one) => summaryOf(one, requireSide(one, userId)));
  return { items, nextCursor: (records.length > PAGE_SIZE && items.at(-1)?.battleId) || null };
}

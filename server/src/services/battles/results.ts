import {
  forBoth,
  isAbandoned,
  revealOf,
  roundsPlayedBy,
  SIDES,
  totalsOf,
  type BattleResult,
  type BattleSummary,
  type Page,
  type Question,
  type Side,
} from '@certspar/core';
import type { DataContext } from '../../context';
import { findBattle, listEndedBattles, type BattleRecord } from '../../db/queries/battles/battles';
import { findQuestions } from '../../db/queries/questions/questions';
import { found, Refusal } from '../../errors';
import { readPage } from '../paging';

const PAGE_SIZE = 10;

/** To anyone but its players, a battle does not exist. */
export function requireSide({ card }: BattleRecord, userId: string): Side {
  return found(
    SIDES.find((each) => card.playerIds[each] === userId),
    'battle',
  );
}

function summaryOf({ card, state, ratings, startedAt }: BattleRecord, side: Side): BattleSummary {
  const { outcome, disrupted } = state;
  if (!outcome) throw new Refusal(409, 'battle_live', 'This battle is still being played.');
  return {
    side,
    ...card,
    ...outcome,
    state: isAbandoned(outcome) ? 'abandoned' : 'finished',
    scores: forBoth((each) => totalsOf(state, each).score),
    winnerId: outcome.winner === null ? null : card.playerIds[outcome.winner],
    ratings,
    disrupted,
    startedAt: startedAt.toISOString(),
  };
}

export function resultOf(record: BattleRecord, questions: Question[], side: Side): BattleResult {
  const played = questions.slice(0, roundsPlayedBy(record.state, side));
  const rounds = played.flatMap(({ id, sectionName }, index) => {
    const reveal = revealOf(record.state, index);
    return reveal ? { questionId: id, sectionName, ...reveal } : [];
  });
  return { rounds, ...summaryOf(record, side) };
}

export async function readResult({ db }: DataContext, userId: string, battleId: string) {
  const record = found(await findBattle(db, battleId), 'battle');
  const side = requireSide(record, userId);
  return resultOf(record, await findQuestions(db, record.questionIds), side);
}

export function listResults(
  { db }: DataContext,
  userId: string,
  cursor: string | undefined,
): Promise<Page<BattleSummary>> {
  async function select(limit: number) {
    const records = await listEndedBattles(db, userId, limit, cursor);
    return records.map((record) => summaryOf(record, requireSide(record, userId)));
  }
  return readPage(select, ({ battleId }) => battleId, PAGE_SIZE);
}

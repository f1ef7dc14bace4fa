import {
  attemptsOf,
  DELETED_USER_NAME,
  forBoth,
  isAbandoned,
  SIDES,
  type BattleStart,
} from '@certspar/core';
import type { DataContext } from '../../context';
import { saveResults, type BattleRecord } from '../../db/queries/battles/battles';
import { deleteLiveBattles } from '../../db/queries/battles/liveBattles';
import { recordBattleAttempts, type PlayedBattle } from '../practice/battleAttempts';
import { rateBattles, type RankedBattle } from '../seasons/ratings';

const DELETED_PLAYER = { displayName: DELETED_USER_NAME, avatarUrl: null };

function asPlayed({ card, questionIds, state }: BattleRecord, endedAt: Date): PlayedBattle {
  const attempts = SIDES.flatMap((side) => {
    const userId = card.playerIds[side];
    return attemptsOf(state, side).flatMap(({ questionIndex, ...attempt }) => {
      const questionId = questionIds[questionIndex];
      return userId && questionId ? { userId, questionId, ...attempt } : [];
    });
  });
  return { battleId: card.battleId, endedAt, attempts };
}

function asRanked({ card, state, startedAt }: BattleRecord): RankedBattle | null {
  const { battleId, certId, kind, playerIds } = card;
  const [first, second] = playerIds;
  const { outcome, disrupted } = state;
  if (kind !== 'ranked' || disrupted || !outcome || isAbandoned(outcome)) return null;
  if (!first || !second) return null;
  const winnerId = outcome.winner === null ? null : playerIds[outcome.winner];
  return { battleId, certId, startedAt, winnerId, playerIds: [first, second] };
}

function withPlayers(record: BattleRecord, playerIds: BattleStart['playerIds']): BattleRecord {
  const { card } = record;
  const players = forBoth((side) => (playerIds[side] ? card.players[side] : DELETED_PLAYER));
  return { ...record, card: { ...card, playerIds, players } };
}

/**
 * Writes ended battles' attempts, ratings and results in one transaction. Like any other write, each
 * holds only over the version that it was made from, so it happens once; otherwise it gives null.
 */
export function settleBattles(
  { db, clock }: DataContext,
  ended: BattleRecord[],
): Promise<(BattleRecord | null)[]> {
  const endedAt = clock.now();
  return db.transaction().execute(async (transaction) => {
    const isOurs = await deleteLiveBattles(transaction, ended);
    const ours = (records: BattleRecord[]) => records.filter((_, index) => isOurs[index]);

    const played = ours(ended).map((record) => asPlayed(record, endedAt));
    await recordBattleAttempts(transaction, played);
    const ranked = ours(ended).flatMap((record) => asRanked(record) ?? []);
    const changes = await rateBattles(transaction, ranked);
    const rated = ended.map((record) => {
      const pair = changes.get(record.card.battleId);
      if (!pair) return record;
      const ratings = forBoth((side) => ({ before: pair[side].before, after: pair[side].after }));
      return { ...record, ratings };
    });

    const remaining = await saveResults(transaction, ours(rated), endedAt);
    return rated.map((record, index) => {
      const playerIds = isOurs[index] && remaining.get(record.card.battleId);
      return playerIds ? withPlayers(record, playerIds) : null;
    });
  });
}

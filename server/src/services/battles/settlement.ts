import {
  BATTLE,
  DELETED_USER_NAME,
  forBoth,
  isAbandoned,
  revealOf,
  roundsPlayedBy,
  SIDES,
} from '@certspar/core';
import type { DataContext } from '../../context';
import type { Db } from '../../db/connection';
import { endLiveBattle, type BattleRecord } from '../../db/queries/battles/battles';
import { recordBattleAttempts, type BattleAttempt } from '../practice/battleAttempts';
import { rateBattle } from '../seasons/ratings';

const TIMEOUT = { choiceIndex: null, correct: false, ms: BATTLE.questionMs };
const DELETED_PLAYER = { displayName: DELETED_USER_NAME, avatarUrl: null };

/** Rolls a settlement back when another write got to the battle first. */
class Overtaken extends Error {}

function attemptsIn({ card, questionIds, state }: BattleRecord): BattleAttempt[] {
  return questionIds.flatMap((questionId, index) => {
    const reveal = revealOf(state, index);
    return SIDES.flatMap((side) => {
      const userId = card.playerIds[side];
      if (!reveal || !userId || index >= roundsPlayedBy(state, side)) return [];
      const { choiceIndex, correct, ms } = reveal.answers[side] ?? TIMEOUT;
      return { userId, questionId, choiceIndex, correct, ms };
    });
  });
}

async function rate(transaction: Db, { card, state, startedAt }: BattleRecord) {
  const { battleId, certId, kind, playerIds } = card;
  const [first, second] = playerIds;
  const { outcome, disrupted } = state;
  if (kind !== 'ranked' || disrupted || !outcome || isAbandoned(outcome)) return null;
  if (!first || !second) return null;
  const winnerId = outcome.winner === null ? null : playerIds[outcome.winner];
  const battle = { battleId, certId, startedAt, winnerId };
  const changes = await rateBattle(transaction, { ...battle, playerIds: [first, second] });
  return (
    changes && forBoth((side) => ({ before: changes[side].before, after: changes[side].after }))
  );
}

/**
 * Writes an ended battle's attempts, ratings and result in one transaction. Like any other write it
 * holds only over the version that it was made from, so it happens once; otherwise it returns null.
 */
export async function settleBattle(
  { db, clock }: DataContext,
  ended: BattleRecord,
): Promise<BattleRecord | null> {
  const { card } = ended;
  const endedAt = clock.now();
  const played = { battleId: card.battleId, endedAt, attempts: attemptsIn(ended) };
  try {
    return await db.transaction().execute(async (transaction) => {
      await recordBattleAttempts(transaction, played);
      const rated = { ...ended, ratings: await rate(transaction, ended) };
      const playerIds = await endLiveBattle(transaction, rated, endedAt);
      if (!playerIds) throw new Overtaken();
      const players = forBoth((side) => (playerIds[side] ? card.players[side] : DELETED_PLAYER));
      return { ...rated, card: { ...card, playerIds, players } };
    });
  } catch (error) {
    if (error instanceof Overtaken) return null;
    throw error;
  }
}

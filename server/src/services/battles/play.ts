import { standingAnswer, type AnswerReceipt, type BattleAnswer } from '@certspar/core';
import { Refusal } from '../../errors';
import type { Arena } from './arena';
import { sendInvitations } from './invitations';
import { persistently } from './persistence';
import type { Player } from './player';
import { requireSide } from './results';

/**
 * Gives a connection its account's seat, and with it the open question or a missed result. Returns
 * that battle's id, if there is one.
 */
export async function resumeBattle({ venue, hall }: Arena, player: Player): Promise<string | null> {
  const ticket = venue.heartbeat.nextTicket(player.userId);
  const battle = await persistently(venue, async () => {
    const { battleId, isInvited } = await venue.ledger.readNews(player.userId);
    if (isInvited) await sendInvitations(venue, [player]);
    return battleId && !venue.receipts.has(player.userId, battleId) ? hall.find(battleId) : null;
  });
  if (!battle || player.goneForMs !== null) return null;
  const { battleId } = battle.record.card;
  hall.noteSeated(player, battleId);
  await battle.seat(player, requireSide(battle.record, player.userId), ticket);
  return battleId;
}

/** Returns only once the answer is committed. A repeat gets the receipt of the one that stands. */
export async function answerQuestion(
  { hall }: Arena,
  player: Player,
  { battleId, questionId, choiceIndex }: BattleAnswer,
  at: number,
): Promise<AnswerReceipt> {
  const battle = await hall.find(battleId);
  const side = requireSide(battle.record, player.userId);
  const questionIndex = battle.record.questionIds.indexOf(questionId);
  const ticket = battle.ticketOf(player);
  const { roundTripMs } = player;
  const answer = { at, side, ticket, questionIndex, choiceIndex, roundTripMs };
  const state = await battle.play({ type: 'answer', ...answer });

  const standing = standingAnswer(state, side, questionIndex);
  if (standing) return { battleId, questionId, ...standing };
  if (state.outcome) throw new Refusal(409, 'battle_over', 'This battle is over.');
  if (state.seats[side].ticket !== ticket) {
    throw new Refusal(409, 'seat_taken', 'This battle has moved to another of your devices.');
  }
  throw new Refusal(409, 'question_closed', 'That answer arrived after the question had closed.');
}

export async function leaveBattle({ hall }: Arena, player: Player, battleId: string, at: number) {
  const battle = await hall.find(battleId);
  await battle.play({ type: 'leave', at, side: requireSide(battle.record, player.userId) });
}

import { otherSide, type QueueJoin, type QueueStatus } from '@certspar/core';
import { findBattle } from '../../db/queries/battles/battles';
import type { Wish } from '../../db/queries/battles/battleSeats';
import { isBlockedEitherWay } from '../../db/queries/battles/challenges';
import { found, Refusal } from '../../errors';
import type { Arena } from './arena';
import { readChallenge } from './challenges';
import { invitationsFor } from './invitations';
import { resumeBattle } from './play';
import type { Player } from './player';
import { requireSide } from './results';

const rivalGone = () => new Refusal(409, 'rival_gone', 'That player is no longer available.');

async function wait(arena: Arena, player: Player, wish: Wish): Promise<QueueStatus> {
  const status = await arena.waitingRoom.join(player, wish);
  if (status) return status;
  // It may have been paired on a connection that has since died, and know nothing of its battle.
  if (!arena.hall.battleOf(player)) await resumeBattle(arena, player);
  throw new Refusal(409, 'in_battle', 'Finish your battle before you start another.');
}

const waitForFriend = (arena: Arena, player: Player, certId: string, rivalId: string | null) =>
  wait(arena, player, { certId, kind: 'friendly', rivalId });

export function joinQueue(arena: Arena, player: Player, { certId, ranked }: QueueJoin) {
  return wait(arena, player, { certId, kind: ranked ? 'ranked' : 'quick', rivalId: null });
}

/** Its creator waits for anyone who has the code, and they for the creator. */
export async function joinChallenge(arena: Arena, player: Player, code: string) {
  const { certId, from } = await readChallenge(arena.venue, player.userId, code);
  return waitForFriend(arena, player, certId, from.id === player.userId ? null : from.id);
}

export async function askForRematch(arena: Arena, player: Player, battleId: string) {
  const { db } = arena.venue;
  const record = found(await findBattle(db, battleId), 'battle');
  const rivalId = record.card.playerIds[otherSide(requireSide(record, player.userId))];
  if (!rivalId || (await isBlockedEitherWay(db, player.userId, rivalId))) throw rivalGone();
  return waitForFriend(arena, player, record.card.certId, rivalId);
}

export async function acceptInvitation(arena: Arena, player: Player, fromId: string) {
  const invitations = await invitationsFor(arena.venue, player.userId);
  const invitation = invitations.find(({ from }) => from.id === fromId);
  if (!invitation) throw rivalGone();
  return waitForFriend(arena, player, invitation.certId, fromId);
}

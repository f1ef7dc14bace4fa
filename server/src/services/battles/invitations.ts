import type { Channel } from '../../db/bus';
import { deleteWaitingSeat, listInvitations } from '../../db/queries/battles/battleSeats';
import type { Player } from './player';
import type { Venue } from './venue';

/** Carries the id of a learner for whom someone has begun or ceased to wait. */
export const INVITATIONS_CHANGED: Channel<string> = 'invitations_changed';

/** An invitation is a seat that waits for this learner in particular. */
export function invitationsFor({ db, heartbeat }: Venue, userId: string) {
  return listInvitations(db, userId, heartbeat.downHosts());
}

/** Takes the connections of one learner. */
export async function sendInvitations(venue: Venue, players: Player[]): Promise<void> {
  if (!players[0]) return;
  const items = await invitationsFor(venue, players[0].userId);
  for (const player of players) player.send('invitation:list', { items });
}

export async function declineInvitation({ db, bus }: Venue, userId: string, fromId: string) {
  await deleteWaitingSeat(db, { userId: fromId, rivalId: userId });
  await bus.publish(INVITATIONS_CHANGED, userId);
}

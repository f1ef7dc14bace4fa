import {
  battleAnswerSchema,
  battleRefSchema,
  challengeRefSchema,
  invitationRefSchema,
  noPayloadSchema,
  queueJoinSchema,
} from '@certspar/core';
import type { z } from 'zod';
import { oncePer } from '../common/oncePer';
import type { Context } from '../context';
import { openArena } from '../services/battles/arena';
import {
  declineInvitation,
  INVITATIONS_CHANGED,
  sendInvitations,
} from '../services/battles/invitations';
import { answerQuestion, leaveBattle, resumeBattle } from '../services/battles/play';
import {
  acceptInvitation,
  askForRematch,
  joinChallenge,
  joinQueue,
} from '../services/battles/queues';
import type { LearnerSocket, SocketHub } from './hub';
import { SocketPlayer } from './socketPlayer';

const PER_MINUTE = { answers: 120, guesses: 20, others: 60 };

export async function addBattleEvents(hub: SocketHub, context: Context) {
  const arena = await openArena(context);
  const { venue, hall, waitingRoom } = arena;
  const playerOn = oncePer((socket: LearnerSocket) => new SocketPlayer(socket));

  function on<Payload>(
    event: string,
    schema: z.ZodType<Payload>,
    act: (player: SocketPlayer, payload: Payload, arrivedAt: number) => Promise<unknown>,
    perMinute = PER_MINUTE.others,
  ) {
    async function handle(socket: LearnerSocket, payload: Payload) {
      const [player, arrivedAt] = [playerOn(socket), venue.heartbeat.now()];
      return (await player.turns.take(() => act(player, payload, arrivedAt))) ?? undefined;
    }
    hub.on(event, { schema, perMinute, handle });
  }

  on('queue:join', queueJoinSchema, (player, wish) => joinQueue(arena, player, wish));
  on('queue:cancel', noPayloadSchema, (player) => waitingRoom.leave(player));
  on(
    'challenge:join',
    challengeRefSchema,
    (player, { code }) => joinChallenge(arena, player, code),
    PER_MINUTE.guesses,
  );
  on('battle:rematch', battleRefSchema, (player, { battleId }) =>
    askForRematch(arena, player, battleId),
  );
  on('invitation:accept', invitationRefSchema, (player, { fromId }) =>
    acceptInvitation(arena, player, fromId),
  );
  on('invitation:decline', invitationRefSchema, ({ userId }, { fromId }) =>
    declineInvitation(venue, userId, fromId),
  );
  on(
    'battle:answer',
    battleAnswerSchema,
    (player, answer, at) => answerQuestion(arena, player, answer, at),
    PER_MINUTE.answers,
  );
  on('battle:leave', battleRefSchema, (player, { battleId }, at) =>
    leaveBattle(arena, player, battleId, at),
  );
  on('battle:resume', noPayloadSchema, async (player) => ({
    battleId: await resumeBattle(arena, player),
  }));

  hub.onConnect(async (socket) => {
    const player = playerOn(socket);
    try {
      await player.turns.take(() => resumeBattle(arena, player));
    } catch (error) {
      // Left connected, it would never hear of its battle. Cut off, it reconnects by itself.
      socket.conn.close();
      throw error;
    }
  });

  hub.onDisconnect((socket, reason) => {
    const player = playerOn(socket);
    player.noteClosed(reason);
    return player.turns.take(() => {
      hall.battleOf(player)?.checkPresence();
      return waitingRoom.leave(player);
    });
  });

  await context.bus.subscribe(INVITATIONS_CHANGED, (userId) =>
    sendInvitations(venue, hub.socketsOf(userId).map(playerOn)),
  );
  return arena.close;
}

import { newMessageSchema } from '@certspar/core';
import pLimit from 'p-limit';
import { repeatUntilClosing } from '../common/upkeep';
import type { Context } from '../context';
import { MESSAGES_CHANGED, POST_GONE } from '../services/community/channels';
import { followMessages, sendMessage } from '../services/community/messages';
import type { SocketHub } from './hub';

/** The longest that a message waits when its hint was lost. */
const SWEEP_MS = 2_000;

/** Takes messages from this instance's sockets, and tells them of changes made on any instance. */
export async function serveCommunity(hub: SocketHub, context: Context) {
  const { db, bus, closing } = context;

  hub.on('message:send', {
    schema: newMessageSchema,
    perMinute: 60,
    handle: async (socket, sent) => ({
      message: await sendMessage(context, socket.data.userId, sent),
    }),
  });

  function emitTo(userIds: string[], event: string, payload: object) {
    for (const socket of userIds.flatMap((id) => hub.socketsOf(id))) socket.emit(event, payload);
  }

  const nextChanges = await followMessages(db, () => hub.connectedUserIds());
  const oneAtATime = pLimit(1);

  async function relay() {
    // A pass that has yet to start will find this change too.
    if (oneAtATime.pendingCount > 0 || closing.aborted) return;
    await oneAtATime(async () => {
      for (const { readerIds, ...message } of await nextChanges()) {
        emitTo(readerIds, message.deleted ? 'message:deleted' : 'message:new', message);
      }
    });
  }

  await bus.subscribe(MESSAGES_CHANGED, relay);
  await bus.subscribe(POST_GONE, (post) => emitTo(hub.connectedUserIds(), 'post:gone', post));
  const sweeping = repeatUntilClosing(context, SWEEP_MS, relay);

  return async function stop() {
    await oneAtATime(() => sweeping);
  };
}

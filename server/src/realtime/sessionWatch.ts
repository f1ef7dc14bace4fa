import { repeatUntilClosing } from '../common/upkeep';
import type { Context } from '../context';
import { openSessionsOf, SESSIONS_ENDED } from '../services/accounts/sessions';
import type { SocketHub } from './hub';

/** The longest that a socket outlives its session when the hint was never sent. */
const SWEEP_MS = 60_000;

/** Closes this instance's sockets when their sessions end, on whichever instance that happens. */
export async function watchSessions(hub: SocketHub, context: Context) {
  await context.bus.subscribe(SESSIONS_ENDED, ({ userId, sessionId }) => {
    for (const socket of hub.socketsOf(userId)) {
      if (!sessionId || socket.data.sessionId === sessionId) socket.disconnect(true);
    }
  });

  async function sweep(): Promise<void> {
    const userIds = hub.connectedUserIds();
    const sockets = userIds.flatMap((userId) => hub.socketsOf(userId));
    const open = await openSessionsOf(context, userIds);
    for (const socket of sockets) if (!open.has(socket.data.sessionId)) socket.disconnect(true);
  }

  context.bus.onGap(sweep);
  const sweeping = repeatUntilClosing(context, SWEEP_MS, sweep);
  return () => sweeping;
}

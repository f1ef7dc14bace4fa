import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '@certspar/server/context';
import { bookNextPlayer, endBooking, prepareBookings } from './bookings';
import { spar } from './bout';

const LOOK_EVERY_MS = 400;

/** Sends a bot to whoever waits alone, so that one person can try battles. */
export function startSparringPartner(context: Context, url: string) {
  const { db, log } = context;
  const stopping = new AbortController();
  const { signal } = stopping;
  setMaxListeners(0, signal);
  const report = (error: unknown) => signal.aborted || log.warn({ err: error }, 'sparring failed');

  async function sendBots() {
    for (;;) {
      const booking = await bookNextPlayer(db);
      if (!booking) return;
      spar(context, url, booking, signal)
        // A bot that was stopped may still have a seat, so its booking is left to lapse.
        .finally(() => signal.aborted || endBooking(db, booking))
        .catch(report);
    }
  }

  async function watch() {
    await prepareBookings(db);
    while (await sleep(LOOK_EVERY_MS, true, { signal }).catch(() => false)) {
      await sendBots().catch(report);
    }
  }

  const watching = watch().catch(report);
  return {
    async stop() {
      stopping.abort();
      await watching;
    },
  };
}

import { setMaxListeners } from 'node:events';
import { logFailure, repeatUntilClosing } from '@certspar/server/common/upkeep';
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
  const lifetime = { log, closing: signal };

  async function sendBots() {
    for (;;) {
      const booking = await bookNextPlayer(db);
      if (!booking) return;
      // A bot that was stopped may still have a seat, so its booking is left to lapse.
      const release = () => signal.aborted || endBooking(db, booking);
      void logFailure(lifetime, spar(context, url, booking, signal).finally(release));
    }
  }

  async function watch() {
    await prepareBookings(db);
    await repeatUntilClosing(lifetime, LOOK_EVERY_MS, sendBots);
  }

  const watching = logFailure(lifetime, watch());
  return {
    async stop() {
      stopping.abort();
      await watching;
    },
  };
}

import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import type { Context } from '../../context';
import { Hall } from './hall';
import { Heartbeat } from './heartbeat';
import { Hints } from './hints';
import { Matchmaker } from './matchmaker';
import { logFailure } from './persistence';
import { QuestionShelf } from './questionShelf';
import { Receipts } from './receipts';
import type { Venue } from './venue';
import { WaitingRoom } from './waitingRoom';

const SWEEP_MS = 1_000;
// Shorter than a reveal, so that a lost hint does not delay the next question.
const CATCH_UP_MS = 2_000;

/** Everything that runs battles on one instance. */
export interface Arena {
  venue: Venue;
  hall: Hall;
  waitingRoom: WaitingRoom;
  /** Call it once `context.closing` has fired. */
  close(): Promise<void>;
}

export async function openArena(context: Context): Promise<Arena> {
  const { db, bus, closing } = context;
  const heartbeat = new Heartbeat(context);
  const hints = new Hints(bus, heartbeat.host);
  const receipts = new Receipts();
  const shelf = new QuestionShelf(context);
  const limitSettlements = pLimit(Math.ceil(context.settings.DATABASE_POOL_SIZE / 2));
  const venue = { ...context, heartbeat, hints, receipts, shelf, limitSettlements };

  const hall: Hall = new Hall(venue, (ticket) => waitingRoom.callUp(ticket));
  const matchmaker = new Matchmaker(venue, hall);
  const waitingRoom = new WaitingRoom(venue, {
    lookSoon: (queue) => matchmaker.lookSoon(queue),
    enterBattle: (battleId) => hall.find(battleId),
  });
  await heartbeat.whenInformed();
  await hints.listen((battleIds) => hall.catchUp(battleIds));
  bus.onGap(() => hall.catchUpAll());

  async function repeat(everyMs: number, chore: () => Promise<void>) {
    while (await sleep(everyMs, true, { signal: closing }).catch(() => false)) {
      await logFailure(venue, chore());
    }
  }
  const chores = [
    repeat(SWEEP_MS, () => hall.sweep()),
    repeat(SWEEP_MS, () => waitingRoom.sweep()),
    repeat(SWEEP_MS, () => receipts.save(db)),
    repeat(CATCH_UP_MS, () => hall.catchUpAll()),
  ];

  async function close() {
    hall.close();
    await Promise.all([...chores, heartbeat.stop(), logFailure(venue, receipts.save(db))]);
  }
  return { venue, hall, waitingRoom, close };
}

import { logFailure, repeatUntilClosing } from '../../common/upkeep';
import type { Context } from '../../context';
import { Hall } from './hall';
import { Heartbeat } from './heartbeat';
import { Hints } from './hints';
import { openLedger } from './ledger';
import { Matchmaker } from './matchmaker';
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
  const { db, bus } = context;
  const heartbeat = new Heartbeat(context);
  const hints = new Hints(bus, heartbeat.host);
  const receipts = new Receipts();
  const shelf = new QuestionShelf(context);
  const ledger = openLedger(context);
  const venue = { ...context, heartbeat, hints, ledger, receipts, shelf };

  const hall: Hall = new Hall(venue, (userId, ticket) => waitingRoom.callUp(userId, ticket));
  const matchmaker = new Matchmaker(venue, hall);
  const waitingRoom = new WaitingRoom(venue, {
    lookSoon: (certId) => matchmaker.lookSoon(certId),
    enterBattle: (battleId) => hall.find(battleId),
  });
  await heartbeat.whenInformed();
  await hints.listen((battleIds) => hall.catchUp(battleIds));
  bus.onGap(() => hall.catchUpAll());

  const chores = [
    repeatUntilClosing(context, SWEEP_MS, () => hall.sweep()),
    repeatUntilClosing(context, SWEEP_MS, () => waitingRoom.sweep()),
    repeatUntilClosing(context, SWEEP_MS, () => receipts.save(db)),
    repeatUntilClosing(context, CATCH_UP_MS, () => hall.catchUpAll()),
  ];

  async function close() {
    hall.close();
    await Promise.all([...chores, heartbeat.stop(), logFailure(venue, receipts.save(db))]);
    await ledger.close();
  }
  return { venue, hall, waitingRoom, close };
}

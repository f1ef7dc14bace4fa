import { databaseAccessOf, type Context } from '../../context';
import { batched } from '../../db/batched';
import { connectDatabase } from '../../db/connection';
import { findBattles, insertBattles, type BattleRecord } from '../../db/queries/battles/battles';
import {
  findPlayerNews,
  upsertWaitingSeats,
  type NewSeat,
} from '../../db/queries/battles/battleSeats';
import { updateLiveBattles } from '../../db/queries/battles/liveBattles';
import { settleBattles } from './settlement';

// The second is for when the first is held up.
const MOVE_CONNECTIONS = 2;
const ARRIVALS = { gatherMs: 50 };
const ENDINGS = { gatherMs: 100 };

/** What battles read and write. In a crowd, each kind of call shares its statements. */
export function openLedger(context: Context) {
  const { db } = context;
  // Connections of their own, so that an answer never waits behind other work.
  const movesDb = connectDatabase(databaseAccessOf(context), MOVE_CONNECTIONS);
  return {
    readNews: batched((userIds: string[]) => findPlayerNews(db, userIds), ARRIVALS),
    takeSeat: batched((seats: NewSeat[]) => upsertWaitingSeats(db, seats), ARRIVALS),
    read: batched((battleIds: string[]) => findBattles(db, battleIds)),
    start: batched((records: BattleRecord[]) => insertBattles(db, records)),
    saveMove: batched((records: BattleRecord[]) => updateLiveBattles(movesDb, records)),
    settle: batched((records: BattleRecord[]) => settleBattles(context, records), ENDINGS),
    close: () => movesDb.destroy(),
  };
}

export type Ledger = ReturnType<typeof openLedger>;

import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { BATTLE, forBoth, openingState, pairContenders, type Pair } from '@certspar/core';
import { logFailure } from '../../common/upkeep';
import { insertBattle, type BattleRecord } from '../../db/queries/battles/battles';
import {
  listWaitingSeats,
  type Queue,
  type WaitingSeat,
} from '../../db/queries/battles/battleSeats';
import { bankIndex, type BankEntry } from '../bankIndex';
import type { Hall } from './hall';
import type { Venue } from './venue';

const GATHER_MS = 50;
const MOST_SEATS_PER_LOOK = 400;

/**
 * Pairs queues without a lock. A seat is committed before its instance looks, so of two who join at
 * once at least one sees the other, and a battle starts only if it can still take both seats.
 */
export class Matchmaker {
  /** The queues being looked at, each with whether it needs another look after this one. */
  private readonly wanted = new Map<string, boolean>();

  constructor(
    private readonly venue: Venue,
    private readonly hall: Hall,
  ) {}

  lookSoon(queue: Queue): void {
    const key = `${queue.kind} ${queue.certId}`;
    const isLooking = this.wanted.has(key);
    this.wanted.set(key, true);
    if (!isLooking) void this.keepLooking(key, queue);
  }

  private async keepLooking(key: string, queue: Queue): Promise<void> {
    while (this.wanted.get(key)) {
      await sleep(GATHER_MS);
      this.wanted.set(key, false);
      await logFailure(this.venue, this.look(queue));
    }
    this.wanted.delete(key);
  }

  private async look(queue: Queue): Promise<void> {
    const { db, heartbeat } = this.venue;
    await heartbeat.whenInformed();
    const seats = await listWaitingSeats(db, queue, heartbeat.downHosts(), MOST_SEATS_PER_LOOK);
    const pairs = pairContenders(queue.kind, seats, heartbeat.now());
    if (pairs.length === 0) return;
    const bank = await bankIndex(this.venue, queue.certId, { version: seats[0]?.bankVersion });
    if (bank.length < BATTLE.questions) return;
    // One at a time, so that a rush of joiners never queues ahead of answers for a connection.
    for (const pair of pairs) {
      if (!(await this.start(queue, pair, bank))) return this.lookSoon(queue);
    }
    if (seats.length === MOST_SEATS_PER_LOOK) this.lookSoon(queue);
  }

  private async start(
    { certId, kind }: Queue,
    pair: Pair<WaitingSeat>,
    bank: readonly BankEntry[],
  ) {
    const { db, clock, heartbeat, hints, shelf } = this.venue;
    const playerIds = forBoth((side) => pair[side].userId);
    const players = forBoth((side) => {
      const { displayName, avatarUrl } = pair[side];
      return { displayName, avatarUrl };
    });
    const questions = await shelf.draw(certId, bank, playerIds);
    const keys = questions.map(({ correctIndex }) => correctIndex);
    const record: BattleRecord = {
      card: {
        battleId: randomUUID(),
        certId,
        certName: pair[0].certName,
        kind,
        playerIds,
        players,
      },
      questionIds: questions.map(({ id }) => id),
      startedAt: clock.now(),
      state: openingState(keys, pair, heartbeat.now()),
      ratings: null,
    };
    if (!(await insertBattle(db, record))) return false;
    hints.tell(pair, record.card.battleId);
    this.hall.admit(record, questions);
    return true;
  }
}

import { randomUUID } from 'node:crypto';
import { BATTLE, forBoth, openingState, pairContenders, type Pair } from '@certspar/core';
import { logFailure, pause } from '../../common/upkeep';
import type { BattleRecord } from '../../db/queries/battles/battles';
import {
  listQueues,
  type WaitingQueue,
  type WaitingSeat,
} from '../../db/queries/battles/battleSeats';
import { bankIndex, type BankEntry } from '../bankIndex';
import type { Hall } from './hall';
import type { Venue } from './venue';

const GATHER_MS = 100;
const MOST_SEATS_PER_LOOK = 400;

/**
 * Pairs queues without a lock. A seat is committed before its instance looks, so of two who join at
 * once at least one sees the other, and a battle starts only if it can still take both seats.
 */
export class Matchmaker {
  /** The certifications whose queues need another look. */
  private readonly wanted = new Set<string>();
  private isLooking = false;

  constructor(
    private readonly venue: Venue,
    private readonly hall: Hall,
  ) {}

  lookSoon(certId: string): void {
    this.wanted.add(certId);
    if (!this.isLooking) void this.keepLooking();
  }

  private async keepLooking(): Promise<void> {
    this.isLooking = true;
    while (this.wanted.size > 0 && (await pause(GATHER_MS, this.venue.closing))) {
      const certIds = [...this.wanted];
      this.wanted.clear();
      await logFailure(this.venue, this.look(certIds));
    }
    this.isLooking = false;
  }

  private async look(certIds: string[]): Promise<void> {
    const { db, heartbeat } = this.venue;
    await heartbeat.whenInformed();
    const queues = await listQueues(db, certIds, heartbeat.downHosts(), MOST_SEATS_PER_LOOK);
    await Promise.all(queues.map((queue) => logFailure(this.venue, this.pairUp(queue))));
  }

  private async pairUp(queue: WaitingQueue): Promise<void> {
    const { certId, kind, seats, bankVersion } = queue;
    const pairs = pairContenders(kind, seats, this.venue.heartbeat.now());
    if (pairs.length === 0) return;
    const bank = await bankIndex(this.venue, certId, { version: bankVersion });
    if (bank.length < BATTLE.questions) return;
    await Promise.all(pairs.map((pair) => logFailure(this.venue, this.start(queue, pair, bank))));
    if (seats.length === MOST_SEATS_PER_LOOK) this.lookSoon(certId);
  }

  private async start(
    { certId, certName, kind }: WaitingQueue,
    pair: Pair<WaitingSeat>,
    bank: readonly BankEntry[],
  ): Promise<void> {
    const { clock, heartbeat, hints, ledger, shelf } = this.venue;
    const playerIds = forBoth((side) => pair[side].userId);
    const players = forBoth((side) => pair[side].player);
    const questions = await shelf.draw(certId, bank, playerIds);
    const keys = questions.map(({ correctIndex }) => correctIndex);
    const record: BattleRecord = {
      card: { battleId: randomUUID(), certId, certName, kind, playerIds, players },
      questionIds: questions.map(({ id }) => id),
      startedAt: clock.now(),
      state: openingState(keys, pair, heartbeat.now()),
      ratings: null,
    };
    if (!(await ledger.start(record))) return this.lookSoon(certId);
    hints.tell(pair, record.card.battleId);
    this.hall.admit(record, questions);
  }
}

import {
  BATTLE,
  seasonAt,
  type BankStatus,
  type QueueClosed,
  type QueueStatus,
} from '@certspar/core';
import { logFailure } from '../../common/upkeep';
import { deleteWaitingSeat, findSeats, type Wish } from '../../db/queries/battles/battleSeats';
import { notFound, Refusal } from '../../errors';
import { retiredCertification } from '../catalog/lookup';
import { checkBattleBank, fillBattleBank } from './bank';
import { INVITATIONS_CHANGED } from './invitations';
import { persistently } from './persistence';
import type { Player } from './player';
import type { Venue } from './venue';

interface Waiter extends Wish {
  player: Player;
  ticket: number;
  /** A leaving waiter is kept until their seat is known to be gone. */
  stage: 'joining' | 'waiting' | 'leaving';
  /** Set while questions are being written. */
  bank: BankStatus | null;
}

interface Doors {
  lookSoon(certId: string): void;
  enterBattle(battleId: string): Promise<unknown>;
}

const DECLINED: QueueClosed = { reason: 'declined', message: "Your opponent can't play just now." };
const REPLACED: QueueClosed = {
  reason: 'replaced',
  message: 'Another of your devices took over this search.',
};

const keyOf = (userId: string, ticket: number) => `${userId} ${ticket}`;

/** The connections on this instance that wait for an opponent. */
export class WaitingRoom {
  private readonly waiters = new Map<string, Waiter>();

  constructor(
    private readonly venue: Venue,
    private readonly doors: Doors,
  ) {}

  /** Replaces whatever the account was waiting for. Returns null if it is in a live battle. */
  async join(player: Player, wish: Wish): Promise<QueueStatus | null> {
    const ticket = this.venue.heartbeat.nextTicket(player.userId);
    const waiter: Waiter = { player, ticket, stage: 'joining', bank: null, ...wish };
    const earlier = this.waitersOn(player);
    // Listed before the write, since another instance may pair the seat before the reply is here.
    this.waiters.set(keyOf(player.userId, ticket), waiter);
    try {
      const { isSeated, questionCount } = await this.takeSeat(waiter, wish);
      if (!isSeated) {
        this.waiters.delete(keyOf(player.userId, ticket));
        return null;
      }
      for (const replaced of earlier) this.remove(replaced);
      if (questionCount < BATTLE.questions) {
        waiter.bank = await fillBattleBank(this.venue, player, wish.certId);
      }
    } catch (error) {
      await logFailure(this.venue, this.withdraw(waiter));
      throw error;
    }
    waiter.stage = 'waiting';
    this.tellRival(waiter);
    this.doors.lookSoon(wish.certId);
    if (waiter.bank) player.send('queue:status', { bank: waiter.bank });
    return { bank: waiter.bank };
  }

  /** Ends a connection's wait, unless it has just been paired. */
  async leave(player: Player): Promise<void> {
    for (const waiter of this.waitersOn(player)) await this.withdraw(waiter);
  }

  /** Hands over the connection that waited on a ticket, now that its battle has begun. */
  callUp(userId: string, ticket: number): Player | undefined {
    const waiter = this.waiters.get(keyOf(userId, ticket));
    if (waiter) this.remove(waiter);
    return waiter?.player;
  }

  /** Holds each wait against its seat, which another device, a rival or an instance may have moved. */
  async sweep(): Promise<void> {
    const waiters = [...this.waiters.values()].filter(({ stage }) => stage !== 'joining');
    if (waiters.length === 0) return;
    const userIds = waiters.map(({ player }) => player.userId);
    const seats = new Map(
      (await findSeats(this.venue.db, userIds)).map((one) => [one.userId, one]),
    );

    const check = async (waiter: Waiter) => {
      const seat = seats.get(waiter.player.userId);
      const isHere = seat?.host === this.venue.heartbeat.host;
      if (!isHere || seat.ticket !== waiter.ticket) {
        const isRejoining =
          isHere && this.waiters.get(keyOf(seat.userId, seat.ticket))?.player === waiter.player;
        if (!isRejoining) this.remove(waiter, waiter.rivalId && !seat ? DECLINED : REPLACED);
      } else if (seat.battleId) {
        await this.doors.enterBattle(seat.battleId);
        this.remove(waiter, REPLACED);
      } else if (waiter.stage === 'leaving') await this.withdraw(waiter);
      else if (waiter.bank) await this.followBank(waiter);
      else if (seat.hasCompany) this.doors.lookSoon(waiter.certId);
    };
    await Promise.all(waiters.map((waiter) => logFailure(this.venue, check(waiter))));
  }

  private async takeSeat({ player, ticket }: Waiter, wish: Wish) {
    const { clock, heartbeat, ledger } = this.venue;
    const { isoWeek } = seasonAt(clock.now());
    const seat = { userId: player.userId, host: heartbeat.host, ticket, isoWeek, ...wish };
    const outcome = await persistently(this.venue, () => ledger.takeSeat(seat));
    if (outcome.isActive === null) throw notFound('certification');
    if (!outcome.isActive) throw retiredCertification();
    return outcome;
  }

  private async followBank(waiter: Waiter): Promise<void> {
    try {
      const bank = await checkBattleBank(this.venue, waiter.certId);
      if (bank?.published !== waiter.bank?.published) waiter.player.send('queue:status', { bank });
      waiter.bank = bank;
      if (!bank) this.doors.lookSoon(waiter.certId);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      waiter.player.send('queue:closed', { reason: 'no_questions', message: error.message });
      await this.withdraw(waiter);
    }
  }

  private async withdraw(waiter: Waiter): Promise<void> {
    waiter.stage = 'leaving';
    const { db, heartbeat } = this.venue;
    const seat = { userId: waiter.player.userId, host: heartbeat.host, ticket: waiter.ticket };
    if (await deleteWaitingSeat(db, seat)) this.remove(waiter);
  }

  private remove(waiter: Waiter, why?: QueueClosed): void {
    if (!this.waiters.delete(keyOf(waiter.player.userId, waiter.ticket))) return;
    this.tellRival(waiter);
    if (why && waiter.stage === 'waiting') waiter.player.send('queue:closed', why);
  }

  private tellRival({ rivalId }: Waiter): void {
    if (rivalId) void this.venue.bus.publish(INVITATIONS_CHANGED, rivalId);
  }

  private waitersOn(player: Player): Waiter[] {
    return [...this.waiters.values()].filter((waiter) => waiter.player === player);
  }
}

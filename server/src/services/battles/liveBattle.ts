import {
  advanceBattle,
  hasHostNews,
  isHostDown,
  nextDeadline,
  SIDES,
  type BattleEvent,
  type BattleState,
  type Pair,
  type Question,
  type Side,
} from '@certspar/core';
import { logFailure } from '../../common/upkeep';
import type { BattleRecord } from '../../db/queries/battles/battles';
import { found } from '../../errors';
import { Occupant } from './occupant';
import { persistently, waitForOtherWriter } from './persistence';
import type { Player } from './player';
import { Turns } from './turns';
import type { Venue } from './venue';

/**
 * What this instance remembers of one battle. The row is the truth: a write holds only over the
 * version that it was made from, and nothing is refused or told to a player on memory alone.
 */
export class LiveBattle {
  private readonly turns = new Turns();
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly venue: Venue,
    public record: BattleRecord,
    private readonly questions: Question[],
    private readonly occupants: Pair<Occupant | undefined>,
  ) {
    this.present();
  }

  /** With no seat here and nothing under way, it can be forgotten. */
  get isDispensable(): boolean {
    const { outcome, seats } = this.record.state;
    return this.turns.isIdle && (outcome !== null || !seats.some((seat) => this.isHere(seat)));
  }

  /** The ticket on which a connection holds its seat, if it does. */
  ticketOf(player: Player): number | null {
    return this.occupants.find((occupant) => occupant?.player === player)?.ticket ?? null;
  }

  /** Applies an event, and returns the state as committed. */
  play(event: BattleEvent): Promise<BattleState> {
    return this.turns.take(() => this.commit(event));
  }

  tick(): Promise<BattleState> {
    return this.play({ type: 'tick', at: this.venue.heartbeat.now() });
  }

  /** Gives a seat to a connection, unless a later one has claimed it. */
  seat(player: Player, side: Side, ticket: number): Promise<void> {
    return this.turns.take(async () => {
      const { host } = this.venue.heartbeat;
      if (this.occupants[side]?.player === player) this.occupants[side] = undefined;
      const state = await this.commit({ type: 'arrive', at: ticket, side, ticket, host });
      if (!state.outcome && !this.isHeld(side, ticket)) return this.dismiss(player);
      this.occupants[side] = new Occupant(player, ticket, side);
      this.present();
    });
  }

  /** Takes in what another instance wrote. Without a state, it reads the battle again. */
  catchUp(state: BattleState | null): Promise<void> {
    return this.turns.take(async () => {
      if (this.record.state.outcome) return;
      this.adopt(state ? { ...this.record, state } : await this.read());
    });
  }

  /** Records connections that have closed, and instances that have gone down or come back. */
  checkPresence(): void {
    const { heartbeat } = this.venue;
    const { state } = this.record;
    if (state.outcome) return;
    if (hasHostNews(state, heartbeat.outageOf)) void logFailure(this.venue, this.tick());
    for (const side of SIDES) {
      const seat = state.seats[side];
      const occupant = this.occupants[side];
      const goneForMs = occupant ? occupant.player.goneForMs : 0;
      if (goneForMs === null || !this.isHere(seat) || seat.away?.cause === 'connection') continue;
      const at = heartbeat.now();
      const drop = { at, side, ticket: seat.ticket, since: at - goneForMs };
      void logFailure(this.venue, this.play({ type: 'drop', ...drop }));
    }
  }

  /** Like `checkPresence`, but adds nothing to work that is held up. */
  checkPresenceIfIdle(): void {
    if (this.turns.isIdle) this.checkPresence();
  }

  stopTimer(): void {
    clearTimeout(this.timer);
  }

  private commit(event: BattleEvent): Promise<BattleState> {
    const { heartbeat, hints } = this.venue;
    return persistently(this.venue, async () => {
      for (let isFresh = false; ; isFresh = true) {
        await heartbeat.whenInformed();
        const { card, state: before } = this.record;
        const world = { now: heartbeat.now(), outageOf: heartbeat.outageOf };
        const state = advanceBattle(before, event, world);
        if (state === before && (isFresh || state.outcome)) return state;
        const saved = state !== before && (await this.write({ ...this.record, state }));
        this.adopt(saved || (await this.read()));
        if (saved) {
          hints.tell([...before.seats, ...state.seats], card.battleId);
          return state;
        }
        if (state !== before && this.record.state === before) await waitForOtherWriter();
      }
    });
  }

  private async write(record: BattleRecord): Promise<BattleRecord | null> {
    const { ledger } = this.venue;
    if (record.state.outcome) return ledger.settle(record);
    return (await ledger.saveMove(record)) ? record : null;
  }

  private async read(): Promise<BattleRecord> {
    return found(await this.venue.ledger.read(this.record.card.battleId), 'battle');
  }

  private adopt(record: BattleRecord): void {
    if (record.state.version <= this.record.state.version) return;
    this.record = record;
    this.present();
  }

  /** Brings the players here up to date, and sets the timer for whatever comes next. */
  private present(): void {
    const { record, questions, venue } = this;
    const now = venue.heartbeat.now();
    for (const side of SIDES) {
      const occupant = this.occupants[side];
      if (!occupant) continue;
      if (!record.state.outcome && this.isHeld(side, occupant.ticket)) {
        occupant.showLive(record, questions, now);
        continue;
      }
      this.occupants[side] = undefined;
      if (record.state.outcome) occupant.showResult(record, questions, venue.receipts);
      else this.dismiss(occupant.player);
    }

    this.stopTimer();
    if (record.state.outcome || venue.closing.aborted) return;
    const { opensAt } = record.state.current;
    const wakeAt = Math.min(opensAt > now ? opensAt : Infinity, this.ownDeadline());
    if (wakeAt < Infinity) this.timer = setTimeout(() => this.wake(), wakeAt - now);
  }

  private wake(): void {
    if (this.venue.heartbeat.now() < this.ownDeadline()) this.present();
    else void logFailure(this.venue, this.tick());
  }

  /**
   * A deadline is left to the instance of the player whom it runs against, which alone knows of an
   * answer in hand or an outage just begun. If that one does not act, any instance's sweep will.
   */
  private ownDeadline(): number {
    const { state } = this.record;
    const { at, sides } = nextDeadline(state);
    const concerned = sides.length > 0 ? sides.map((side) => state.seats[side]) : [state.seats[0]];
    const { outageOf } = this.venue.heartbeat;
    return concerned.some((seat) => this.isHere(seat) || isHostDown(seat, outageOf))
      ? at
      : Infinity;
  }

  private isHere({ host }: { host: string }): boolean {
    return host === this.venue.heartbeat.host;
  }

  private isHeld(side: Side, ticket: number): boolean {
    const seat = this.record.state.seats[side];
    return this.isHere(seat) && seat.ticket === ticket;
  }

  private dismiss(player: Player): void {
    player.send('battle:replaced', { battleId: this.record.card.battleId });
  }
}

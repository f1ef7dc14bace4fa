import { forBoth, type Question } from '@certspar/core';
import { logFailure } from '../../common/upkeep';
import type { BattleRecord } from '../../db/queries/battles/battles';
import { findBattlesDueBefore, findNewerStates } from '../../db/queries/battles/liveBattles';
import { found } from '../../errors';
import { OUTAGE_KNOWN_MS } from './heartbeat';
import { LiveBattle } from './liveBattle';
import { Occupant } from './occupant';
import type { Player } from './player';
import type { Venue } from './venue';

const MOST_OVERDUE_PER_SWEEP = 200;

/** The battles that this instance has a part in. */
export class Hall {
  private readonly battles = new Map<string, LiveBattle>();
  private readonly loading = new Map<string, Promise<LiveBattle>>();
  private readonly battleIds = new WeakMap<Player, string>();

  constructor(
    private readonly venue: Venue,
    /** Hands over the connection that was waiting here on a ticket. */
    private readonly callUp: (userId: string, ticket: number) => Player | undefined,
  ) {}

  /** Takes on a battle, and seats whoever was waiting for it here. */
  admit(record: BattleRecord, questions: Question[]): LiveBattle {
    const { battleId, playerIds } = record.card;
    const known = this.battles.get(battleId);
    if (known) return known;
    const occupants = forBoth((side) => {
      const { host, ticket } = record.state.seats[side];
      const userId = host === this.venue.heartbeat.host && playerIds[side];
      const player = userId ? this.callUp(userId, ticket) : undefined;
      if (player) this.battleIds.set(player, battleId);
      return player && new Occupant(player, ticket, side);
    });
    const battle = new LiveBattle(this.venue, record, questions, occupants);
    this.battles.set(battleId, battle);
    return battle;
  }

  async find(battleId: string): Promise<LiveBattle> {
    const known = this.battles.get(battleId);
    if (known) return known;
    // After a crash, both players ask at the same moment.
    const loading =
      this.loading.get(battleId) ??
      this.load(battleId).finally(() => this.loading.delete(battleId));
    this.loading.set(battleId, loading);
    return loading;
  }

  noteSeated(player: Player, battleId: string): void {
    this.battleIds.set(player, battleId);
  }

  /** The battle in which a connection holds a seat. */
  battleOf(player: Player): LiveBattle | undefined {
    const battle = this.battles.get(this.battleIds.get(player) ?? '');
    return battle?.ticketOf(player) ? battle : undefined;
  }

  /** Fetches what other instances have written to these battles. */
  async catchUp(battleIds: string[]): Promise<void> {
    const versions = battleIds.flatMap((id) => {
      const known = this.battles.get(id);
      if (known) return { id, version: known.record.state.version };
      // A load that is already under way may have read the battle before this change.
      const arriving = this.loading.get(id)?.then(() => this.catchUp([id])) ?? this.find(id);
      void logFailure(this.venue, arriving);
      return [];
    });
    if (versions.length === 0) return;
    for (const { id, state } of await findNewerStates(this.venue.db, versions)) {
      const battle = this.battles.get(id);
      if (battle) void logFailure(this.venue, battle.catchUp(state));
    }
  }

  /** Makes up for lost hints. */
  catchUpAll(): Promise<void> {
    return this.catchUp([...this.battles.keys()]);
  }

  /** Makes up for failed writes, and moves on the battles that nobody else has. */
  async sweep(): Promise<void> {
    for (const [id, battle] of this.battles) {
      if (battle.isDispensable) {
        battle.stopTimer();
        this.battles.delete(id);
      } else battle.checkPresenceIfIdle();
    }

    const { db, heartbeat } = this.venue;
    const longAgo = heartbeat.now() - OUTAGE_KNOWN_MS;
    const overdue = await findBattlesDueBefore(db, longAgo, MOST_OVERDUE_PER_SWEEP);
    const moveOn = async (id: string) => (await this.find(id)).tick();
    await Promise.all(overdue.map(({ id }) => logFailure(this.venue, moveOn(id))));
  }

  close(): void {
    for (const battle of this.battles.values()) battle.stopTimer();
  }

  private async load(battleId: string): Promise<LiveBattle> {
    const record = found(await this.venue.ledger.read(battleId), 'battle');
    return this.admit(record, await this.venue.shelf.read(record.questionIds));
  }
}

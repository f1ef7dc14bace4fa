import { randomBytes } from 'node:crypto';
import type { Outage, OutageLookup } from '@certspar/core';
import { LRUCache } from 'lru-cache';
import { logFailure } from '../../common/upkeep';
import { databaseAccessOf, type Context } from '../../context';
import { connectDatabase, type Db } from '../../db/connection';
import { beatHeart, type InstanceRow } from '../../db/queries/battles/instances';
import { Refusal } from '../../errors';

const BEAT_MS = 1_000;
const OUTAGE_AFTER_MS = 3_000;
/** By then every instance knows of another's outage. */
export const OUTAGE_KNOWN_MS = OUTAGE_AFTER_MS + BEAT_MS;

function outageIn({ beatAt, stopped, gapFrom, gapUntil }: InstanceRow, now: number) {
  if (stopped || now - beatAt > OUTAGE_AFTER_MS) return { from: beatAt, until: null };
  return gapFrom === null ? undefined : { from: gapFrom, until: gapUntil };
}

/** This instance's sign of life. Each beat also brings back the time and everyone's outages. */
export class Heartbeat {
  readonly host = randomBytes(6).toString('hex');
  // A connection of its own: behind a busy pool, a healthy instance would look dead.
  private readonly db: Db;
  private readonly timer: NodeJS.Timeout;
  private readonly lastTickets = new LRUCache<string, number>({ max: 1_000 });
  private outages = new Map<string, Outage | undefined>();
  private clockOffset = performance.timeOrigin;
  private informedAt = -Infinity;
  private beating?: Promise<void>;

  constructor(private readonly context: Context) {
    this.db = connectDatabase(databaseAccessOf(context), 1);
    this.timer = setInterval(() => logFailure(context, this.beat()), BEAT_MS);
  }

  /** PostgreSQL's time, so that instances agree whatever their own clocks say. */
  now(): number {
    return Math.round(performance.now() + this.clockOffset);
  }

  /**
   * Numbers a claim on a seat: the time, but never the same twice for one account. Counted over all
   * accounts, a crowd would push it ahead of the clock.
   */
  nextTicket(userId: string): number {
    const ticket = Math.max((this.lastTickets.get(userId) ?? 0) + 1, this.now());
    this.lastTickets.set(userId, ticket);
    return ticket;
  }

  readonly outageOf: OutageLookup = (host) => this.outages.get(host);

  downHosts(): string[] {
    return [...this.outages].filter(([, outage]) => outage?.until === null).map(([host]) => host);
  }

  /** After a freeze or a loss of the database, nothing is judged until that outage is on record. */
  async whenInformed(): Promise<void> {
    if (this.context.closing.aborted) {
      throw new Refusal(503, 'unavailable', 'Certspar is restarting. Try again in a moment.');
    }
    while (performance.now() - this.informedAt > OUTAGE_AFTER_MS) await this.beat();
  }

  /** Tells the others at once, so that a deploy need not be found out by silence. */
  async stop(): Promise<void> {
    clearInterval(this.timer);
    await logFailure(this.context, this.write());
    await this.db.destroy();
  }

  private beat(): Promise<void> {
    return (this.beating ??= this.write().finally(() => (this.beating = undefined)));
  }

  private async write(): Promise<void> {
    const sentAt = performance.now();
    const stopped = this.context.closing.aborted;
    const rows = await beatHeart(this.db, { id: this.host, stopped, gapMs: OUTAGE_AFTER_MS });
    const now = rows[0]?.beatAt ?? this.now();
    // That time was read between sending and receiving, so move only as far as that proves.
    this.clockOffset = Math.min(Math.max(this.clockOffset, now - performance.now()), now - sentAt);
    this.outages = new Map(rows.map((row) => [row.id, outageIn(row, now)]));
    this.informedAt = sentAt;
  }
}

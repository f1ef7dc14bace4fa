import { sql } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { clientConfig, DatabaseClient, type DatabaseAccess } from './client';
import type { Db } from './connection';

/** A channel's name, typed with what it carries. */
export type Channel<Payload> = string & { readonly carries?: Payload };

type Subscriber<Payload> = (payload: Payload) => Promise<void> | void;

const RECONNECT_MS = 500;

/**
 * Hints between instances, over LISTEN and NOTIFY. A hint can be lost and holds under 8,000 bytes,
 * so it carries ids and the tables keep the truth.
 */
export class Bus {
  private readonly subscribers = new Map<string, Subscriber<never>[]>();
  private readonly gapListeners: Subscriber<undefined>[] = [];
  private readonly log: Logger;
  private connection?: Promise<pg.Client | undefined>;
  private nextLook?: NodeJS.Timeout;
  private closed = false;

  constructor(
    private readonly access: DatabaseAccess,
    private readonly db: Db,
  ) {
    this.log = access.log;
  }

  /**
   * Reaches every instance, this one too. Call it after the commit: a NOTIFY inside a writing
   * transaction makes all commits queue behind one lock.
   */
  async publish<Payload>(channel: Channel<Payload>, payload: Payload): Promise<void> {
    try {
      await sql`select pg_notify(${channel}, ${JSON.stringify(payload)})`.execute(this.db);
    } catch (error) {
      this.log.warn({ err: error, channel }, 'hint not sent');
    }
  }

  async subscribe<Payload>(channel: Channel<Payload>, subscriber: Subscriber<Payload>) {
    this.subscribers.set(channel, [...(this.subscribers.get(channel) ?? []), subscriber]);
    this.connection = (this.connection ?? this.connect()).then((client) => this.listen(client));
    await this.connection;
  }

  /** Tells the listener when the bus is back after a time in which hints may have been missed. */
  onGap(listener: Subscriber<undefined>): void {
    this.gapListeners.push(listener);
  }

  async close(): Promise<void> {
    this.closed = true;
    clearTimeout(this.nextLook);
    await (await this.connection)?.end();
  }

  private async connect(): Promise<pg.Client | undefined> {
    const client = new DatabaseClient(clientConfig(this.access));
    client.on('error', (error) => this.log.warn({ err: error }, 'bus connection lost'));
    client.on('end', () => this.reconnectSoon());
    client.on('notification', ({ channel, payload = 'null' }) => {
      for (const subscriber of this.subscribers.get(channel) ?? []) {
        void this.deliver(() => subscriber(JSON.parse(payload) as never));
      }
    });
    return client.connect().then(
      () => client,
      () => void this.reconnectSoon(),
    );
  }

  /** It repeats itself, since a connection that only listens would never learn that it is dead. */
  private async listen(client: pg.Client | undefined): Promise<pg.Client | undefined> {
    if (!client) return undefined;
    const names = [...this.subscribers.keys()].map(pg.escapeIdentifier);
    try {
      await client.query(names.map((name) => `listen ${name}`).join(';'));
    } catch {
      // Its end starts the next try.
      return void client.end();
    }
    if (this.access.limitMs) this.lookAfter(this.access.limitMs, () => this.listen(client));
    return client;
  }

  private reconnectSoon(): void {
    this.lookAfter(RECONNECT_MS, async () => {
      this.connection = this.connect().then((client) => this.listen(client));
      if (!(await this.connection)) return;
      for (const listener of this.gapListeners) void this.deliver(() => listener(undefined));
    });
  }

  private lookAfter(ms: number, look: () => Promise<unknown>): void {
    clearTimeout(this.nextLook);
    if (!this.closed) this.nextLook = setTimeout(look, ms);
  }

  private async deliver(call: () => Promise<void> | void): Promise<void> {
    try {
      await call();
    } catch (error) {
      this.log.error({ err: error }, 'bus subscriber failed');
    }
  }
}

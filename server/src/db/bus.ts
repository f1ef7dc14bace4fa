import { sql } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { CONNECT_LIMIT_MS } from './address';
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
  private connection?: Promise<pg.Client | undefined>;
  private reconnectTimer?: NodeJS.Timeout;
  private closed = false;

  constructor(
    private readonly url: string,
    private readonly db: Db,
    private readonly log: Logger,
  ) {}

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
    clearTimeout(this.reconnectTimer);
    await (await this.connection)?.end();
  }

  private async connect(): Promise<pg.Client | undefined> {
    const client = new pg.Client({
      connectionString: this.url,
      keepAlive: true,
      connectionTimeoutMillis: CONNECT_LIMIT_MS,
    });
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

  private async listen(client: pg.Client | undefined): Promise<pg.Client | undefined> {
    const names = [...this.subscribers.keys()].map(pg.escapeIdentifier);
    // A failure here means a broken connection, whose end starts the next try.
    return client?.query(names.map((name) => `listen ${name}`).join(';')).then(
      () => client,
      () => undefined,
    );
  }

  private reconnectSoon(): void {
    if (this.closed) return;
    clearTimeout(this.reconnectTimer);
    this.reconnectTimer = setTimeout(async () => {
      this.connection = this.connect().then((client) => this.listen(client));
      if (!(await this.connection)) return;
      for (const listener of this.gapListeners) void this.deliver(() => listener(undefined));
    }, RECONNECT_MS);
  }

  private async deliver(call: () => Promise<void> | void): Promise<void> {
    try {
      await call();
    } catch (error) {
      this.log.error({ err: error }, 'bus subscriber failed');
    }
  }
}

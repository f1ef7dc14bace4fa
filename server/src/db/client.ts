import { userInfo } from 'node:os';
import pg from 'pg';
import type { Logger } from 'pino';

export interface DatabaseAccess {
  url: string;
  log: Logger;
  /** The longest that one statement may take. Without it, there is no limit. */
  limitMs?: number;
}

const CONNECT_LIMIT_MS = 5_000;
/** PostgreSQL cancels a slow statement first, so only a silent connection is given up. */
const SILENCE_FACTOR = 1.1;

// As psql does. The driver knows only $USER, which containers often lack.
pg.defaults.user ??= systemUserName();

function systemUserName(): string | undefined {
  try {
    return userInfo().username;
  } catch {
    return undefined;
  }
}

export function clientConfig({ url, limitMs }: Omit<DatabaseAccess, 'log'>): pg.ClientConfig {
  return {
    connectionString: url,
    keepAlive: true,
    connectionTimeoutMillis: Math.min(CONNECT_LIMIT_MS, limitMs ?? Infinity),
    statement_timeout: limitMs,
  };
}

/**
 * Hangs up when a statement outlives its limit, as one does when the network loses packets without
 * closing anything. The driver's own `query_timeout` would leave that connection in use.
 */
export class DatabaseClient extends pg.Client {
  private readonly silenceMs: number;
  private hangUp?: NodeJS.Timeout;

  constructor(config: pg.ClientConfig = {}) {
    super(config);
    this.silenceMs = (config.statement_timeout || 0) * SILENCE_FACTOR;
    const stopWaiting = () => {
      clearTimeout(this.hangUp);
      this.hangUp = undefined;
    };
    this.on('drain', stopWaiting).on('end', stopWaiting);
  }

  // Every form of the call is passed on as it is.
  override query(...args: unknown[]): never {
    if (this.silenceMs > 0) this.hangUp ??= setTimeout(() => this.end(), this.silenceMs).unref();
    return Reflect.apply(super.query, this, args) as never;
  }
}

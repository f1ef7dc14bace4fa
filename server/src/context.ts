import type { Random } from '@certspar/core';
import type { Logger } from 'pino';
import type { LanguageModel } from './ai/model';
import type { BillingVerifier } from './billing/verifier';
import type { CalendarClock } from './calendar';
import type { Bus } from './db/bus';
import type { DatabaseAccess } from './db/client';
import type { Db } from './db/connection';
import type { Mailer } from './mail/mailer';
import type { Settings } from './settings';

/** Everything replaceable, which an entry point hands in. */
export interface ServerParts {
  settings: Settings;
  log: Logger;
  clock: CalendarClock;
  random: Random;
  mailer: Mailer;
  model: LanguageModel;
  /** Without one, plans cannot be bought. */
  billingVerifier?: BillingVerifier;
}

/** Enough for a service that only reads and writes data. The operator's commands have just this. */
export interface DataContext extends Pick<ServerParts, 'log' | 'clock'> {
  db: Db;
  bus: Bus;
}

export interface Context extends ServerParts, DataContext {
  /** Aborts when the server begins to shut down, so that long work can stop. */
  closing: AbortSignal;
}

export function databaseAccessOf({ settings, log }: ServerParts): DatabaseAccess {
  return { url: settings.DATABASE_URL, log, limitMs: settings.DATABASE_TIMEOUT_SECONDS * 1_000 };
}

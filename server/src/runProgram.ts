import { existsSync } from 'node:fs';
import { Refusal, SetupError } from './errors';

const SHUTDOWN_LIMIT_MS = 15_000;

/** Runs an entry point with the .env file loaded. A mistake in its setup ends in a plain message. */
export async function runProgram(main: () => Promise<unknown>): Promise<void> {
  if (existsSync('.env')) process.loadEnvFile();
  try {
    await main();
  } catch (error) {
    if (!(error instanceof SetupError || error instanceof Refusal)) throw error;
    process.stderr.write(`${error.message}\n`);
    process.exit(1);
  }
}

/** Finishes the work in hand on Ctrl-C or a supervisor's signal, then exits. */
export function closeOnSignal(close: () => Promise<void>): void {
  let closing = false;
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, async () => {
      // npm forwards a signal that the terminal has already sent.
      if (closing) return;
      closing = true;
      setTimeout(() => process.exit(1), SHUTDOWN_LIMIT_MS);
      await close();
      process.exit(0);
    });
  }
}

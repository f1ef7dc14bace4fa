import type { DataContext } from './context';
import { checkDatabase } from './db/address';
import { Bus } from './db/bus';
import { connectDatabase } from './db/connection';
import { migrate } from './db/migrate';
import { loadBundledCatalog } from './services/catalog/bundledCatalog';

/** Connects to PostgreSQL and brings its schema and catalog up to date. */
export async function openData(
  url: string,
  { log, clock }: Pick<DataContext, 'log' | 'clock'>,
  poolSize: number,
  limitMs?: number,
): Promise<{ context: DataContext; close(): Promise<void> }> {
  await checkDatabase(url);
  const access = { url, log, limitMs };
  const db = connectDatabase(access, poolSize);
  const bus = new Bus(access, db);
  const context = { db, bus, log, clock };

  async function close() {
    await bus.close();
    await db.destroy();
  }

  try {
    await migrate(url, log);
    await loadBundledCatalog(context);
  } catch (error) {
    await close();
    throw error;
  }
  return { context, close };
}

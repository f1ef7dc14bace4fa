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
): Promise<{ context: DataContext; close(): Promise<void> }> {
  await checkDatabase(url);
  const db = connectDatabase(url, log, poolSize);
  const bus = new Bus(url, db, log);
  const context = { db, bus, log, clock };

  async function close() {
    await bus.close();
    await db.destroy();
  }

  try {
    await migrate(db, url, log);
    await loadBundledCatalog(context);
  } catch (error) {
    await close();
    throw error;
  }
  return { context, close };
}

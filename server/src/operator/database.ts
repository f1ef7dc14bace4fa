import { z } from 'zod';
import { systemClock } from '../calendar';
import type { DataContext } from '../context';
import { LOCAL_DATABASE_NAME, localDatabaseUrl } from '../db/address';
import { isDatabaseOutage } from '../db/outage';
import { SetupError } from '../errors';
import { createLog } from '../log';
import { openData } from '../openData';
import { databaseUrlSchema, readSettings, type Environment } from '../settings';

const POOL_SIZE = 2;

function open(environment: Environment) {
  const schema = z.object({ DATABASE_URL: databaseUrlSchema.optional() });
  const url = readSettings(schema, environment).DATABASE_URL;
  const parts = { log: createLog('warn', process.stderr), clock: systemClock };
  return openData(url ?? localDatabaseUrl(LOCAL_DATABASE_NAME), parts, POOL_SIZE);
}

export async function withDatabase<Result>(
  environment: Environment,
  work: (context: DataContext) => Promise<Result>,
): Promise<Result> {
  const data = await open(environment);
  try {
    return await work(data.context);
  } catch (cause) {
    if (!isDatabaseOutage(cause)) throw cause;
    throw new SetupError('PostgreSQL stopped answering. Check it, and try again.', { cause });
  } finally {
    await data.close();
  }
}

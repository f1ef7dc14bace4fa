import { z } from 'zod';
import { systemClock } from '../calendar';
import { LOCAL_DATABASE_NAME, localDatabaseUrl } from '../db/address';
import { createLog } from '../log';
import { openData } from '../openData';
import { databaseUrlSchema, readSettings, type Environment } from '../settings';

const POOL_SIZE = 2;

export function openOperatorData(environment: Environment) {
  const schema = z.object({ DATABASE_URL: databaseUrlSchema.optional() });
  const url = readSettings(schema, environment).DATABASE_URL;
  const parts = { log: createLog('warn', process.stderr), clock: systemClock };
  return openData(url ?? localDatabaseUrl(LOCAL_DATABASE_NAME), parts, POOL_SIZE);
}

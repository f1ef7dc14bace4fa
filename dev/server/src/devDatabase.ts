import {
  checkDatabase,
  LOCAL_DATABASE_NAME,
  localDatabaseUrl,
  NO_SUCH_DATABASE,
} from '@certspar/server/db/address';
import { databaseUrlSchema, readSettings, type Environment } from '@certspar/server/settings';
import { createDatabase } from '@certspar/server/test/databases';
import { z } from 'zod';

/** The address of the development database, which is created if it is missing. */
export async function prepareDevDatabase(environment: Environment): Promise<string> {
  const schema = z.object({
    DATABASE_URL: databaseUrlSchema.default(localDatabaseUrl(LOCAL_DATABASE_NAME)),
  });
  const url = readSettings(schema, environment).DATABASE_URL;
  try {
    await checkDatabase(url);
  } catch (error) {
    const { cause } = error as { cause?: { code?: string } };
    if (cause?.code !== NO_SUCH_DATABASE) throw error;
    await createDatabase(url);
  }
  return url;
}

import {
  checkDatabase,
  LOCAL_DATABASE_NAME,
  localDatabaseUrl,
  NO_SUCH_DATABASE,
} from '@certspar/server/db/address';
import { connectDatabase } from '@certspar/server/db/connection';
import { SetupError } from '@certspar/server/errors';
import { createLog } from '@certspar/server/log';
import { databaseUrlSchema, readSettings, type Environment } from '@certspar/server/settings';
import { createDatabase } from '@certspar/server/test/databases';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';

/** A dev server makes the schema `dev` before its first account, and a release never does. */
async function holdsRealAccounts(url: string): Promise<boolean> {
  const db = connectDatabase({ url, log: createLog('silent') }, 1);
  const finds = async (query: RawBuilder<unknown>) => (await query.execute(db)).rows.length > 0;
  try {
    return (
      (await finds(sql`select where to_regclass('users') is not null`)) &&
      (await finds(sql`select from users where to_regnamespace('dev') is null limit 1`))
    );
  } finally {
    await db.destroy();
  }
}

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
  if (await holdsRealAccounts(url)) {
    throw new SetupError(
      'This database holds real accounts, so the dev server will not add its test logins to it. Set DATABASE_URL to another.',
    );
  }
  return url;
}

// Writes this release's dump for dumps.db.test.ts: npm run keep-dump --workspace server
import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { sql } from 'kysely';
import { version } from '../../package.json';
import { CERT_ID } from '../learners';
import { startWithVeteran } from './veteran';

const PORTABLE = ['--no-owner', '--no-privileges', '--no-comments', '--rows-per-insert=100'];
// Headings, commands that only psql knows, and a setting that PostgreSQL 15 and 16 lack.
const UNPORTABLE =
  /^(--|-- (Name:|Data for|Dumped|PostgreSQL).*|\\(un)?restrict .*|SET transaction_timeout.*|)\n/gm;

const server = await startWithVeteran();
try {
  // A server loads the rest of the catalog again when it starts.
  await sql`delete from sections where cert_id <> ${CERT_ID}`.execute(server.db);
  await sql`delete from certifications where id <> ${CERT_ID}`.execute(server.db);
  // As from a server that has seen more transactions than the one that will restore it.
  await sql`update messages set changed_in = '4000000000'`.execute(server.db);
  const { stdout } = await promisify(execFile)('pg_dump', [...PORTABLE, server.databaseUrl]);
  await writeFile(new URL(`dumps/${version}.sql`, import.meta.url), stdout.replace(UNPORTABLE, ''));
} finally {
  await server.close();
}

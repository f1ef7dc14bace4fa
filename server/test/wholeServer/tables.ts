import { sql } from 'kysely';

/** Every row of every schema whose text matches the pattern, in any letter case. */
export async function rowsMatching(db, pattern) {
  const { rows: tables } = await sql`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`.execute(db);
  const searches = tables.map(
    ({ name }) => sql`
      select ${sql.lit(name)} as "table", to_jsonb(one) as "row" from ${sql.raw(name)} one
      where one::text ~* ${sql.lit(pattern)}`,
  );
  return (await sql.join(searches, sql` union all `).execute(db)).rows;
}

export async function columnsPointingAtUsers(db) {
  const { rows } = await sql`
    select 'public.' || conrelid::regclass as "table", attname as "column"
    from pg_constraint join pg_attribute on (attrelid, attnum) = (conrelid, conkey[1])
    where confrelid = 'users'::regclass`.execute(db);
  return rows;
}

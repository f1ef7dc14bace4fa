import { sql } from 'kysely';
import type { Db } from '../../connection';
import type { BattleTables } from '../../tables/battles';

export type InstanceRow = BattleTables['instances'];

const NOW_MS = sql`(extract(epoch from now()) * 1000)::bigint`;

/** Writes one instance's heartbeat, and returns every instance's row with its own first. */
export async function beatHeart(
  db: Db,
  { id, stopped, gapMs }: { id: string; stopped: boolean; gapMs: number },
): Promise<InstanceRow[]> {
  const { rows } = await sql<InstanceRow>`
    with own as (
      insert into instances as old (id, beat_at) values (${id}, ${NOW_MS})
      on conflict (id) do update set
        beat_at = excluded.beat_at,
        stopped = ${stopped},
        gap_from = case when excluded.beat_at - old.beat_at > ${gapMs}
                        then old.beat_at else old.gap_from end,
        gap_until = case when excluded.beat_at - old.beat_at > ${gapMs}
                         then excluded.beat_at else old.gap_until end
      returning *
    )
    select * from (select * from own union all select * from instances where id <> ${id}) every
    order by id <> ${id}`.execute(db);
  return rows;
}

/** Forgets long-silent instances and whoever waited on them, unless a live battle names one. */
export async function deleteSilentInstances(db: Db, silentMs: number): Promise<void> {
  await sql`
    with gone as (
      delete from instances
      where beat_at < ${NOW_MS} - ${silentMs}
        and not exists (select from live_battles where strpos(state::text, instances.id) > 0)
      returning id
    )
    delete from battle_seats where battle_id is null and host in (select id from gone)`.execute(db);
}

import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { suiteServer } from '../../test/testServer';
import { selectMessages } from './queries/community/messages';

const server = suiteServer();

it('reads one page of a busy conversation, though a kept plan expects a quiet one', async () => {
  const busyId = randomUUID();
  await sql`
    insert into conversations (last_position) select 20 from generate_series(1, 300);
    insert into conversations (id, last_position) values (${sql.lit(busyId)}, 1000);
    insert into messages (conversation_id, position, text, deleted, created_at)
    select id, position, '', true, now()
    from conversations, generate_series(1, last_position) position order by md5(id || ' ' || position);
    analyze messages`.execute(server.db);

  await server.db.transaction().execute(async (transaction) => {
    const tally = sql`
      select seq_tup_read + idx_tup_fetch as read from pg_stat_xact_user_tables
      where relname = 'messages'`;
    const rowsRead = async () => (await tally.execute(transaction)).rows[0].read;
    await sql`set local plan_cache_mode = force_generic_plan`.execute(transaction);
    const before = await rowsRead();
    expect(await selectMessages(transaction, randomUUID(), busyId, { limit: 20 })).toHaveLength(20);
    expect((await rowsRead()) - before).toBe(20);
  });
});

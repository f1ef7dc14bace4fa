import type { CalendarClock } from '@certspar/server/calendar';
import type { DataContext } from '@certspar/server/context';
import type { Channel } from '@certspar/server/db/bus';
import { sql } from 'kysely';
import { createDevTable } from './devTables';

const CLOCK_MOVED: Channel<number> = 'dev_clock_moved';

/** A calendar that can be moved. Its offset lives in the database, which dev servers may share. */
export class SettableClock implements CalendarClock {
  private offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  async follow({ db, bus }: DataContext): Promise<void> {
    await createDevTable(db, 'clock', 'only_row boolean primary key, offset_ms bigint not null');
    await bus.subscribe(CLOCK_MOVED, (offsetMs) => {
      this.offsetMs = offsetMs;
    });
    const { rows } = await sql<{ offsetMs: number }>`select offset_ms from dev.clock`.execute(db);
    this.offsetMs = rows[0]?.offsetMs ?? 0;
  }

  async moveTo({ db, bus }: DataContext, moment: Date): Promise<void> {
    const offsetMs = moment.getTime() - Date.now();
    await sql`insert into dev.clock values (true, ${offsetMs})
              on conflict (only_row) do update set offset_ms = excluded.offset_ms`.execute(db);
    await bus.publish(CLOCK_MOVED, offsetMs);
    this.offsetMs = offsetMs;
  }
}

import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { CERT_ID } from '../../../test/learners';
import { playRanked, rankingsOf } from '../../../test/seasons';
import { suiteServer } from '../../../test/testServer';
import { findSeasonTable } from '../../db/queries/seasons/rankings';
import { seasons } from '../../features/seasons';
import { runWeeklyJobs } from '../../jobs/job';

const server = suiteServer();
const play = (players, fields) => playRanked(server.context, players, fields);
const named = (...names) =>
  Promise.all(names.map((displayName) => server.learner({ displayName })));
const lines = ({ items }) => items.map((row) => `${row.rank} ${row.displayName} ${row.rating}`);
const rollOver = async () => (await runWeeklyJobs(server.context, [seasons])).roll_seasons;

describe('a table', () => {
  test('gives deviation scores from the tenth player, to those who have played', async () => {
    server.setNow('2027-02-03T12:00Z');
    const [watcher, ...players] = await named(...'WABCDEFGHIJ');
    for (const at of [0, 2, 4, 6]) await play(players.slice(at));
    expect((await rankingsOf(players[0])).me.deviation).toBeNull();

    await play(players.slice(8));
    expect((await rankingsOf(players[0])).me).toMatchObject({ rank: 1, deviation: 60 });
    expect((await rankingsOf(players[9])).me).toMatchObject({ rank: 6, deviation: 40 });
    const watched = await rankingsOf(watcher);
    expect(watched).toMatchObject({ players: 10, me: null, history: [] });
    expect(watched.items.map(({ rank }) => rank)).toEqual([1, 1, 1, 1, 1, 6, 6, 6, 6, 6]);
    expect((await rankingsOf(watcher, 'current', 'cisco-ccna')).items).toEqual([]);
  });

  test('holds the top 100, and the true rank of a learner below them', async () => {
    server.setNow('2027-02-10T12:00Z');
    const season = { certId: CERT_ID, isoWeek: '2027-W06' };
    const ahead = Array.from({ length: 120 }, (_, at) => ({
      ...season,
      rating: 1600 + at,
      wins: 9,
    }));
    await server.db.insertInto('rankEntries').values(ahead).execute();
    const [ann, bo] = await named('Ann', 'Bo');
    await play([ann, bo]);

    const { items, players, me } = await rankingsOf(bo);
    expect(items.map(({ rating }) => rating)).toEqual(
      Array.from({ length: 100 }, (_, at) => 1719 - at),
    );
    expect(players).toBe(122);
    expect(me).toMatchObject({ userId: bo.id, displayName: 'Bo', rank: 122, losses: 1 });
  });

  test('is read from its top alone, even when the statistics say that seasons are small', async () => {
    await sql`
      alter table rank_entries set (autovacuum_enabled = off);
      insert into rank_entries (cert_id, iso_week, rating)
      select id, '2020-W' || week, 1500
      from certifications, generate_series(10, 13) week, generate_series(1, 15) order by random();
      analyze rank_entries;
      insert into rank_entries (cert_id, iso_week, rating)
      select 'aws-saa', '2020-W14', generate_series(1, 2000)`.execute(server.db);
    const [ann] = await named('Ann');

    await server.db.transaction().execute(async (transaction) => {
      const counter = sql`select seq_tup_read + idx_tup_fetch as count
        from pg_stat_xact_user_tables where relname = 'rank_entries'`;
      const entriesRead = async () => (await counter.execute(transaction)).rows[0].count;
      const before = await entriesRead();
      await findSeasonTable(transaction, { certId: 'aws-saa', isoWeek: '2020-W14' }, ann.id);
      expect((await entriesRead()) - before).toBe(100);
    });
  });

  test('is refused to a guest, and for an unknown certification or season', async () => {
    const [ann] = await named('Ann');
    const replies = await Promise.all([
      server.guest.get(`/v1/certifications/${CERT_ID}/rankings`),
      ann.get('/v1/certifications/no-such-exam/rankings'),
      ann.get('/v1/certifications/%00/rankings'),
      ann.get(`/v1/certifications/${CERT_ID}/rankings?season=next`),
    ]);
    expect(replies.map(({ status }) => status)).toEqual([401, 404, 400, 400]);
  });
});

describe('a season', () => {
  test('stays the same across New Year, and turns on Monday in UTC with no job', async () => {
    server.setNow('2026-12-31T12:00Z');
    const ann = await server.learner({ displayName: 'Ann', timezone: 'Asia/Tokyo' });
    const [bo] = await named('Bo');
    await play([ann, bo]);
    const table = await rankingsOf(ann);
    expect(table.season).toEqual({
      isoWeek: '2026-W53',
      startsAt: '2026-12-28T00:00:00.000Z',
      endsAt: '2027-01-04T00:00:00.000Z',
    });
    for (const moment of ['2027-01-01T00:00Z', '2027-01-03T23:58Z']) {
      server.setNow(moment);
      expect(await rankingsOf(ann)).toEqual(table);
    }

    server.setNow('2027-01-04T00:00Z');
    expect(await rankingsOf(ann)).toMatchObject({ players: 0, items: [], me: null, history: [] });
    await play([bo, ann]);
    expect(lines(await rankingsOf(ann))).toEqual(['1 Bo 1516', '2 Ann 1484']);
    expect(await rankingsOf(ann, 'previous')).toEqual(table);
  });

  test('owns a battle that started in it and ended in the next', async () => {
    const [ann, bo] = await named('Ann', 'Bo');
    server.setNow('2027-04-05T00:01Z');
    await play([ann, bo], { startedAt: new Date('2027-04-04T23:59:50Z') });
    expect(lines(await rankingsOf(ann))).toEqual([]);
    expect(lines(await rankingsOf(ann, 'previous'))).toEqual(['1 Ann 1516', '2 Bo 1484']);
  });

  test('is untouched by a weekly job that runs late and twice', async () => {
    const pair = await named('Ann', 'Bo');
    for (const moment of ['2026-05-03T23:58Z', '2026-05-04T00:00Z', '2026-05-13T12:00Z']) {
      server.setNow(moment);
      await play(pair, { startedAt: new Date(moment) });
    }
    const both = () => Promise.all([rankingsOf(pair[0]), rankingsOf(pair[0], 'previous')]);
    const before = await both();
    expect(before.map(({ history }) => history.length)).toEqual([1, 1]);

    expect(await rollOver()).toEqual({ season: '2026-W20', pointsDropped: 2 });
    expect(await rollOver()).toEqual({ season: '2026-W20', pointsDropped: 0 });
    expect(await both()).toEqual(before);
  });
});

import { expect, it } from 'vitest';
import { seedQuestions } from '../../../test/questions';
import { suiteServer } from '../../../test/testServer';

const server = suiteServer();

async function idsFor(query) {
  const { body } = await server.guest.get(`/v1/certifications?q=${encodeURIComponent(query)}`);
  return body.items.map(({ id }) => id);
}

it('pages through all 235 certifications', async () => {
  const ids = new Set();
  for (let cursor = '0'; cursor;) {
    const { body } = await server.guest.get(`/v1/certifications?cursor=${cursor}`);
    expect(body.total).toBe(235);
    body.items.forEach(({ id }) => ids.add(id));
    cursor = body.nextCursor;
  }
  expect(ids.size).toBe(235);
});

it.each([
  ['az900', 'microsoft-az-900'],
  ['ＡＺ－９００', 'microsoft-az-900'],
  ['CCP', 'aws-clf'],
  ['practitioner cloud aws', 'aws-clf'],
  ['itぱすぽーと', 'jp-it-passport'],
  ['ITﾊﾟｽﾎﾟｰﾄ', 'jp-it-passport'],
  ['cka', 'cncf-cka'],
])('finds %s first as %s', async (query, id) => {
  expect((await idsFor(query))[0]).toBe(id);
});

it('gives the same rows in any case and width', async () => {
  const rows = await idsFor('aws');
  expect(rows.length).toBeGreaterThan(10);
  expect(await idsFor('AWS')).toEqual(rows);
  expect(await idsFor('ＡＷＳ')).toEqual(rows);
});

it.each(['%', 'a_s', "'; select 1 --"])('treats %s as text', async (query) => {
  expect(await idsFor(query)).toEqual([]);
});

it('tells two versions of one exam apart', async () => {
  const { body } = await server.guest.get('/v1/certifications?q=security%2B');
  expect(body.items.slice(0, 2).map(({ code }) => code)).toEqual(['SY0-701', 'SY0-801']);
});

it('suggests the fullest banks first', async () => {
  await seedQuestions(server.db, 'pmi-pmp', 3);
  await seedQuestions(server.db, 'nclex-rn', 5);
  server.setNow(Date.now() + 60_000);
  expect((await idsFor('')).slice(0, 2)).toEqual(['nclex-rn', 'pmi-pmp']);
});

it('lists a syllabus in order', async () => {
  const { body } = await server.guest.get('/v1/certifications/aws-clf');
  expect(body.sections.map(({ weight }) => weight)).toEqual([24, 30, 34, 12]);
});

it('gives the total on a page past the end', async () => {
  const { body } = await server.guest.get('/v1/certifications?cursor=900');
  expect(body).toEqual({ items: [], total: 235, nextCursor: null });
});

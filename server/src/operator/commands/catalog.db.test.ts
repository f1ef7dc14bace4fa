import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { operate } from '../../../test/operator';
import { suiteServer } from '../../../test/testServer';

const server = suiteServer();
const folder = await mkdtemp(join(tmpdir(), 'certspar-'));
afterAll(() => rm(folder, { recursive: true }));

const catalog = (...args) => operate(server, 'catalog', ...args);
const syllabusOf = async (id) => (await server.guest.get(`/v1/certifications/${id}`)).body;
const found = async (query) => (await server.guest.get(`/v1/certifications?q=${query}`)).body.total;

async function importFile(name, content, ...options) {
  await writeFile(join(folder, name), content);
  return catalog('import', join(folder, name), ...options);
}

it('imports a spreadsheet with a byte-order mark, CRLF and cells of several lines', async () => {
  const rows = [
    '\ufeff"id",name,issuer,section,weight,topics',
    'tea,Tea Master,Guild,Leaves,50%,"green, black and white"',
    ',,,Water,30%,"a ""rolling"" boil"',
    ',,,Service,20%,"warming the pot\npouring"',
  ];
  const result = await importFile('tea.csv', `${rows.join('\r\n')}\r\n\r\n`);
  expect(result).toEqual({
    code: 0,
    out: 'Added tea\n1 added, 0 changed, 0 unchanged.\n',
    err: '',
  });
  expect((await syllabusOf('tea')).sections).toMatchObject([
    { name: 'Leaves', weight: 50, topics: ['green, black and white'] },
    { name: 'Water', weight: 30, topics: ['a "rolling" boil'] },
    { name: 'Service', weight: 20, topics: ['warming the pot', 'pouring'] },
  ]);
});

it('saves nothing of a file with a faulty row, or in a dry run', async () => {
  const sound = 'id,name,issuer,section\npmi-pmp,Renamed,,\n';
  expect(await importFile('faulty.csv', `${sound}milk,Milk,,Cows`)).toEqual({
    code: 1,
    out: '',
    err: 'Row 3, issuer: milk is new, so it needs this.\nNothing was changed.\n',
  });
  expect((await importFile('sound.csv', sound, '--dry-run')).out).toContain('→ "Renamed"');
  expect((await syllabusOf('pmi-pmp')).name).not.toBe('Renamed');
});

it('adds, edits and retires a certification, and a running server sees each step', async () => {
  expect(await found('barista')).toBe(0);
  const names = ['--name', 'Barista', '--issuer', 'Guild', '--code', 'B-1'];
  await catalog('add', 'coffee', ...names, '--section', 'Beans | 60% | roast; grind');
  expect(await found('barista')).toBe(1);

  await catalog('edit', 'coffee', '--code', '', '--section', 'Milk', '--section', 'Crop|||Beans');
  const { out } = await catalog('show', 'coffee');
  expect(out).toMatch(/^code +-$/m);
  expect(out).toContain('1. Milk\n\n2. Crop (60%)\n   - roast\n   - grind\n');

  await catalog('deactivate', 'coffee');
  expect(await found('barista')).toBe(0);
  expect((await catalog('list', 'barista')).out).toMatch(/coffee +- +no +0 +Barista/);
  await catalog('reactivate', 'coffee');
  expect(await found('barista')).toBe(1);
});

it('keeps an edit to a bundled certification through the next start', async () => {
  await importFile('clf.csv', 'id,name,active,section\naws-clf,Ours,no,Cloud Concepts');
  expect(JSON.parse((await catalog('export', '--cert', 'aws-clf')).out)).toMatchObject({
    name: 'Ours',
    active: false,
    code: 'CLF-C02',
    sections: [{ name: 'Cloud Concepts', weight: 24 }],
  });
});

it.each(['all.csv', 'all.jsonl'])('finds nothing to change in its own %s', async (name) => {
  await catalog('export', join(folder, name));
  const { out } = await catalog('import', join(folder, name));
  expect(out).toMatch(/^0 added, 0 changed, 23\d unchanged.\n$/);
});

it('exports over a file only when told to', async () => {
  const file = join(folder, 'mine.csv');
  await writeFile(file, 'my work');
  expect(await catalog('export', file)).toMatchObject({
    code: 1,
    err: expect.stringContaining('--force'),
  });
  expect(await readFile(file, 'utf8')).toBe('my work');
  expect((await catalog('export', file, '--force')).code).toBe(0);
});

it.each([
  ['latin.csv', Buffer.from('id,name\ntea,Thé', 'latin1'), 'save it as "CSV UTF-8"'],
  ['empty.jsonl', '\n', 'holds no certifications'],
  ['book.xlsx', 'PK', 'Name a .csv or .jsonl file'],
])('says what is wrong with %s', async (name, content, message) => {
  expect(await importFile(name, content)).toMatchObject({
    code: 1,
    err: expect.stringContaining(message),
  });
});

import { beforeAll, expect, it } from 'vitest';
import { attemptAt } from '../../../test/practice';
import { seedQuestions } from '../../../test/questions';
import { suiteServer } from '../../../test/testServer';
import { markActive } from '../../db/queries/votes/removals';

const server = suiteServer();
let operator;
beforeAll(async () => {
  operator = await server.learner({ role: 'operator' });
});

const CSV = { 'content-type': 'text/csv; charset=utf-8' };
const SECTIONS = [
  { name: 'Leaves', topics: ['Green', 'Black'] },
  { name: 'Water' },
  { name: 'Cups' },
];

const add = (id) =>
  operator.post('/v1/operator/certifications', {
    id,
    name: id,
    issuer: 'Guild',
    sections: SECTIONS,
  });
const edit = (id, change) => operator.patch(`/v1/operator/certifications/${id}`, change);
const setStatus = ({ id }, status) => operator.patch(`/v1/operator/questions/${id}`, { status });

it('loses no history when sections are renamed, reordered, dropped and brought back', async () => {
  await add('tea');
  const questions = await seedQuestions(server.db, 'tea', 6);
  const learner = await server.learner({ targetCertId: 'tea' });
  const rights = [true, true, false, true, false, false];
  server.setNow('2031-03-05T09:00:00Z');
  await learner.post('/v1/attempts', {
    attempts: questions.map((one, at) =>
      attemptAt('2031-03-04T09:00:00Z', one, { right: rights[at] }),
    ),
  });
  async function progress() {
    const { sections, reviewsDue } = (await learner.get('/v1/home')).body;
    const scores = sections.map(({ name, correct, answered }) => `${name} ${correct}/${answered}`);
    return { scores, reviewsDue, history: (await learner.get('/v1/attempts')).body.items.length };
  }
  const before = { scores: ['Leaves 2/2', 'Water 1/2', 'Cups 0/2'], reviewsDue: 3, history: 6 };
  expect(await progress()).toEqual(before);

  const second = [
    { name: 'Brewing', formerName: 'Water' },
    { name: 'Varieties', topics: ['Green', 'Black', 'White'] },
    { name: 'Trade' },
  ];
  const { body: report } = await edit('tea', { syllabusVersion: '2', sections: second });
  expect(report.questionsSetAside).toBe(2);
  expect(report.changed[0].changes).toEqual([
    'syllabusVersion: null → "2"',
    'section "Brewing": renamed from "Water", moved to place 1',
    'section "Varieties": renamed from "Leaves", moved to place 2, topics changed',
    'section "Trade": added',
    'section "Cups": dropped',
  ]);
  expect(await progress()).toEqual({
    scores: ['Brewing 1/2', 'Varieties 2/2', 'Trade 0/0'],
    reviewsDue: 1,
    history: 6,
  });
  expect((await edit('tea', { sections: second })).body.unchanged).toBe(1);

  await edit('tea', { sections: SECTIONS.with(1, { name: 'Water', formerName: 'Brewing' }) });
  expect(await progress()).toEqual(before);
});

it('brings back with a section only the questions that left with it', async () => {
  await add('cocoa');
  const [faulty, , , sound] = await seedQuestions(server.db, 'cocoa', 4);
  await setStatus(faulty, 'removed');
  await edit('cocoa', { sections: [{ name: 'Pods' }] });
  expect((await setStatus(sound, 'active')).body.error.code).toBe('section_dropped');

  // The operator meant a rename, and says so only now.
  const { body } = await edit('cocoa', { sections: [{ name: 'Pods', formerName: 'Leaves' }] });
  expect(body.questionsBroughtBack).toBe(1);
  expect((await operator.get(`/v1/operator/questions/${sound.id}`)).body).toMatchObject({
    status: 'active',
    sectionName: 'Pods',
  });
});

it('adds an id once, even when two operators try together', async () => {
  const replies = await Promise.all([add('milk'), add('milk')]);
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 409]);
});

it.each([
  ['none', { name: 'None' }, 'was not found'],
  ['pmi-pmp', { nmae: 'PMP' }, 'nmae'],
  ['pmi-pmp', { sections: [] }, 'at least one section'],
  ['pmi-pmp', { sections: [{ name: 'Teams', formerName: 'Poeple' }] }, 'no section "Poeple"'],
])('refuses to edit %s with %j', async (id, change, message) => {
  expect((await edit(id, change)).body.error.message).toContain(message);
});

it('takes back an edited export', async () => {
  const { body: csv } = await operator.get('/v1/operator/catalog?format=csv&certId=jp-it-passport');
  const copy = csv.replaceAll('jp-it-passport', 'jp-copy');
  await operator.post('/v1/operator/catalog?dryRun=true', copy, CSV);
  expect((await operator.post('/v1/operator/catalog', copy, CSV)).body.added).toEqual(['jp-copy']);

  const entryOf = async (id) => (await operator.get(`/v1/operator/certifications/${id}`)).body;
  expect(await entryOf('jp-copy')).toEqual({ ...(await entryOf('jp-it-passport')), id: 'jp-copy' });
  expect((await operator.get('/v1/operator/certifications?q=jp-copy')).body.items).toHaveLength(1);
});

it('refuses an import with no file, of another type, or with a misspelt dry run', async () => {
  const replies = [
    await operator.post('/v1/operator/catalog'),
    await operator.post('/v1/operator/catalog', { id: 'tea' }),
    await operator.post('/v1/operator/catalog?dry_run=true', 'id,active\npmi-pmp,no', CSV),
  ];
  expect(replies.map(({ status }) => status)).toEqual([400, 415, 400]);
});

it('pages through removed questions while they are being restored', async () => {
  await add('mate');
  const [first] = await seedQuestions(server.db, 'mate', 153);
  await edit('mate', { sections: [{ name: first.sectionName }] });
  const path = '/v1/operator/removed-questions?certId=mate';
  const { items, nextCursor } = (await operator.get(path)).body;
  await markActive(server.db, [items.at(-1).id]);

  const rest = (await operator.get(`${path}&cursor=${nextCursor}`)).body;
  expect(new Set([...items, ...rest.items].map(({ id }) => id)).size).toBe(102);
  expect(rest.nextCursor).toBeNull();
});

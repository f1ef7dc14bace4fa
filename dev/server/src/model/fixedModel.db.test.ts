import { findTermFlaw, foldForSearch, isExplained, screenBank } from '@certspar/core';
import { toItem } from '@certspar/server/ai/tasks/writeQuestions';
import { growBank, requestQuestions } from '@certspar/server/services/banks/demand';
import { reportGeneration } from '@certspar/server/services/banks/oversight';
import { readBundledCatalog } from '@certspar/server/services/catalog/bundledCatalog';
import { isShort } from '@certspar/server/services/generation/battleFit';
import { expectFillsToEnd } from '@certspar/server/test/generation';
import { suiteServer } from '@certspar/server/test/testServer';
import { describe, expect, it } from 'vitest';
import { FULLEST_BANKS, seedBanks } from '../samples/banks';
import { readBankFile } from './bankFiles';
import { createFixedModel } from './fixedModel';

const banks = await Promise.all(
  (await readBundledCatalog()).map(async (entry) => {
    const file = await readBankFile(entry.id);
    return { ...entry, ...file, items: file.questions.map(toItem) };
  }),
);

describe('the bank files', () => {
  const isFullest = ({ id }) => FULLEST_BANKS.includes(id);

  it.each(
    Object.entries({
      'publish in full under the real rules': ({ items }) =>
        items.every(isExplained) &&
        [...screenBank(items).values()].every(({ verdict }) => verdict === 'keep'),
      'hold a practice set, or 60 questions': (bank) =>
        bank.items.length >= (isFullest(bank) ? 60 : 10),
      'cover every section': ({ sections, questions }) =>
        sections.every(({ topics }) => questions.some(({ topic }) => topics.includes(topic))),
      'are half short enough for battles': ({ items, language }) =>
        items.filter((item) => isShort(item, language)).length * 2 >= items.length,
      'hold 8 sound terms, or 25': (bank) =>
        !bank.glossary.some(findTermFlaw) &&
        new Set(bank.glossary.map(({ term }) => foldForSearch(term))).size >=
          (isFullest(bank) ? 25 : 8),
    }),
  )('%s', (_, holds) => {
    expect(banks.filter((bank) => !holds(bank)).map(({ id }) => id)).toEqual([]);
  });

  it.each([Math.max, Math.min])('leave a guesser by length near chance', (pick) => {
    const hits = banks
      .flatMap(({ items }) => items)
      .map(({ choices }) => {
        const lengths = choices.map((choice) => [...choice].length);
        const tied = lengths.filter((length) => length === pick(...lengths));
        return lengths[0] === tied[0] ? 1 / tied.length : 0;
      });
    const score = hits.reduce((a, b) => a + b) / hits.length;
    expect(score).toBeGreaterThan(0.18);
    expect(score).toBeLessThan(0.31);
  });
});

describe('through the real pipeline', () => {
  const server = suiteServer({ model: createFixedModel() });

  it('fills the fullest banks, which the catalog then suggests', async () => {
    await seedBanks(server.context);
    await expectFillsToEnd(server.db, 50_000);
    const { items } = (await server.guest.get('/v1/certifications?limit=12')).body;
    expect(items.map(({ id }) => id).toSorted()).toEqual(FULLEST_BANKS.toSorted());
    expect(await reportGeneration(server.db)).toMatchObject({ published: 720, yield: 1 });
  });

  it.each(['en', 'ja'])(
    'gives new learners a battle, a set, a Daily Question and terms, in %s',
    async (language) => {
      const certId = banks.findLast(
        (one) => one.language === language && one.items.length === 10,
      ).id;
      const learners = await Promise.all(
        [1, 2].map(() => server.learner({ targetCertId: certId })),
      );
      const sockets = await Promise.all(learners.map((one) => one.connect()));
      for (const socket of sockets) socket.emit('queue:join', { certId, ranked: false });
      expect((await sockets[0].next('battle:question')).question.choices).toHaveLength(4);
      for (const socket of sockets) socket.close();

      const learner = await server.learner({ targetCertId: certId });
      const draw = () => learner.post('/v1/practice-sessions', { certId, mode: 'practice' });
      await expect.poll(async () => (await draw()).body.questions?.length).toBe(10);
      expect((await learner.post('/v1/offline-packs', { certId })).body.dailies).not.toEqual([]);
      const readTerms = () => learner.get(`/v1/certifications/${certId}/glossary`);
      await expect.poll(async () => (await readTerms()).body.items.length).toBeGreaterThan(7);
    },
  );

  it('publishes all of a file with many sections, across a restart of the stand-in', async () => {
    const bank = banks.find(({ sections, items }) => sections.length > 12 && items.length < 60);
    await requestQuestions(server.context, bank.id, { learner: null, address: '', needed: 3 });
    await expectFillsToEnd(server.db);
    server.context.model = createFixedModel();
    await growBank(server.context, bank.id, 150);
    await expectFillsToEnd(server.db);

    const report = await reportGeneration(server.db, bank.id);
    expect(report).toMatchObject({ published: bank.items.length, rejections: [] });
    expect(report.coverage.filter(({ questions }) => questions === 0)).toEqual([]);
    const { body } = await server.guest.get(`/v1/certifications/${bank.id}/glossary`);
    expect(body.items).toHaveLength(bank.glossary.length);
  });
});

it('streams an answer that says it is canned', async () => {
  const pieces = [];
  for await (const piece of createFixedModel().stream({ messages: [] })) pieces.push(piece);
  expect(pieces.length).toBeGreaterThan(1);
  expect(pieces.join('')).toContain('This is a canned answer');
});

import { afterAll, afterEach, expect } from 'vitest';
import { requestQuestions } from '../src/services/banks/demand';
import { orderQuestions, reportGeneration } from '../src/services/banks/oversight';
import { readBundledCatalog } from '../src/services/catalog/bundledCatalog';
import { startModelServer } from './modelServer';
import { suiteServer } from './testServer';

export async function expectFillsToEnd(db, timeout = 20_000) {
  const running = db.selectFrom('fills').select('certId').where('state', '=', 'running');
  await expect.poll(() => running.execute(), { timeout, interval: 20 }).toEqual([]);
}

/** A replier that gives each of these once, and then has nothing more. */
export const inTurn =
  (...replies) =>
  (brief, response) => {
    const reply = replies.shift() ?? [];
    return typeof reply === 'function' ? reply(brief, response) : reply;
  };

/** One server for a file, whose real model client talks to a scripted server over HTTP. */
export async function generationSuite(env = {}) {
  const model = await startModelServer();
  const server = suiteServer({ env, model: model.connect() });
  const unopened = (await readBundledCatalog()).filter(
    ({ language, sections }) => language === 'en' && sections.length <= 5,
  );
  afterEach(async () => {
    model.reset();
    await expectFillsToEnd(server.db);
    model.reset();
  });
  afterAll(model.close);

  const questionsOf = (certId) =>
    server.db.selectFrom('questions').selectAll().where('certId', '=', certId).execute();

  return {
    model,
    server,
    questionsOf,
    /** A certification that no test in the file has touched. */
    newCertId: () => unopened.pop().id,
    callsOf: (task) => model.calls.filter((call) => call.task === task),
    /** Asks as a learner's draw does. */
    request: (certId, demand = {}, { context } = server) =>
      requestQuestions(context, certId, {
        learner: { id: 'a' },
        address: '',
        needed: 10,
        ...demand,
      }),
    /** Orders questions, and returns what there is once the fill has ended. */
    async fill(certId, count) {
      await orderQuestions(server.context, certId, count);
      await expectFillsToEnd(server.db);
      const report = await reportGeneration(server.db, certId);
      const reasons = Object.fromEntries(report.rejections.map((row) => [row.reason, row.count]));
      return { ...report, reasons, questions: await questionsOf(certId) };
    },
  };
}

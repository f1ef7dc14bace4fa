import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished, vi } from 'vitest';
import { generationSuite, inTurn } from '../../../test/generation';
import { sendJson } from '../../../test/modelServer';
import { operate } from '../../../test/operator';
import { SOUND_REPLIES, soundQuestion } from '../../../test/scriptedModel';

const { model, server, newCertId } = await generationSuite();

function captureBar() {
  const write = vi.spyOn(process.stderr, 'write').mockReturnValue(true);
  onTestFinished(() => write.mockRestore());
  return () => write.mock.calls.join('');
}

it('lets only an operator order, follow and report generation', async () => {
  const certId = newCertId();
  const path = `/v1/operator/certifications/${certId}/generation`;
  const reportPath = `/v1/operator/generation?certId=${certId}`;
  const [learner, operator] = [await server.learner(), await server.learner({ role: 'operator' })];
  const refused = await Promise.all([
    learner.post(path, {}),
    ...[path, reportPath].map(learner.get),
  ]);
  expect(refused.map(({ status }) => status)).toEqual([403, 403, 403]);
  expect((await operator.get(path)).status).toBe(404);
  expect((await operator.post(path, { count: 1e9 })).status).toBe(400);

  const started = await operator.post(path, { count: 10 });
  expect(started).toMatchObject({ status: 202, body: { certId, target: 10 } });
  await expect
    .poll(async () => (await operator.get(path)).body)
    .toMatchObject({ state: 'complete', activeCount: 10 });
  const { body } = await operator.get(reportPath);
  expect(body).toMatchObject({ published: 10, yield: 1, rejections: [] });
  const tokens = { inputTokens: 200, outputTokens: 20 };
  expect(body.usage[0]).toMatchObject({ task: 'write', calls: 2, failures: 0, ...tokens });
});

it('generates with a progress bar, and reports', async () => {
  const [certId, bar] = [newCertId(), captureBar()];
  const unexplained = Array.from({ length: 5 }, () => soundQuestion({ explanation: '' }));
  model.script.questions = inTurn(unexplained, SOUND_REPLIES.questions);
  const generated = await operate(server, 'questions', 'generate', certId, '--count', '5');
  expect(generated).toMatchObject({ code: 0, out: `${certId} has 5 questions.\n` });
  expect(bar()).toContain('5 of 5 questions');

  const { out } = await operate(server, 'questions', 'report', certId);
  expect(out).toMatch(/Yield +50\.0%/);
  expect(out).toMatch(/questions +unexplained +5/);
  expect((await operate(server, 'questions', 'report')).out).toMatch(RegExp(`${certId} +5 +5 of`));
});

it('says why a fill fell short', async () => {
  captureBar();
  model.script.questions = (_, response) => sendJson(response, {}, 401);
  const { code, err } = await operate(server, 'questions', 'generate', newCertId());
  expect([code, err]).toEqual([1, expect.stringContaining('AI_API_KEY')]);
  expect((await operate(server, 'questions', 'generate', 'no-such-exam')).err).toMatch(/not found/);
});

it('checks a file line by line, with no database', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'certspar-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const item = {
    stem: 'Which one resends?',
    choices: ['TCP', 'UDP', 'ICMP', 'IP'],
    correctIndex: 0,
  };
  const lines = [
    { ...item, id: 'a' },
    { ...item, id: 2 },
    { ...item, id: 'c', correctIndex: null },
    { id: 'd' },
  ].map((line) => JSON.stringify(line));
  const file = join(folder, 'bank.jsonl');
  await writeFile(file, `\ufeff${[...lines, '', '{broken', ''].join('\r\n')}`);

  const { out } = await operate({ databaseUrl: 'none' }, 'questions', 'check', file);
  expect(out.trim().split('\n').map(JSON.parse)).toEqual([
    { id: 'a', verdict: 'keep', reason: null },
    { id: 2, verdict: 'duplicate', reason: 'duplicate' },
    { id: 'c', verdict: 'discard', reason: 'no_key' },
    { id: 'd', verdict: 'discard', reason: 'malformed' },
    { id: 'line 6', verdict: 'discard', reason: 'malformed' },
  ]);
});

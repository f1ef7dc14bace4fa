import { keyOf } from '@certspar/core';
import { describe, expect, it } from 'vitest';
import { generationSuite, inTurn } from '../../../test/generation';
import { completionOf, sendJson } from '../../../test/modelServer';
import { distractorsFor, SOUND_REPLIES, soundQuestion } from '../../../test/scriptedModel';
import { PROMPT_VERSION } from '../../ai/prompts';
import { requireSyllabus } from '../catalog/lookup';
import { isShort } from './battleFit';

const { model, server, newCertId, callsOf, fill } = await generationSuite();

const many = (length, fields) => Array.from({ length }, () => soundQuestion(fields));
const countOf = (things, matches) => things.filter(matches).length;

it('fills a bank by weight and topic, with keys in every place and a share for battles', async () => {
  const certId = 'comptia-security-plus';
  const { sections, syllabusVersion } = await requireSyllabus(server.db, certId);
  const { questions, coverage } = await fill(certId, 400);

  expect(coverage.map((row) => row.questions)).toEqual(sections.map(({ weight }) => weight * 4));
  expect(coverage.filter((row) => row.topicsCovered < row.topics)).toEqual([]);
  for (const place of [0, 1, 2, 3]) {
    const keys = countOf(questions, ({ correctIndex }) => correctIndex === place);
    expect(Math.abs(keys - 100)).toBeLessThanOrEqual(35);
  }
  expect(countOf(questions, (one) => keyOf(one).startsWith('Right'))).toBe(400);
  expect(countOf(questions, (one) => one.whyWrong.indexOf(null) === one.correctIndex)).toBe(400);
  expect(countOf(questions, ({ battleOnly }) => battleOnly)).toBe(Math.floor((400 - 50) / 3));
  const origin = { model: 'scripted', promptVersion: PROMPT_VERSION, syllabusVersion };
  expect(questions[0]).toMatchObject({ ...origin, short: true });
  expect(model.calls.length / 400).toBeLessThan(0.6);
});

it('measures shortness in words, or in characters for Japanese', () => {
  const choices = ['a', 'b', 'c', 'd'];
  const words = [36, 37].map((count) => isShort({ stem: 'why, '.repeat(count), choices }, 'en'));
  const kanji = [116, 117].map((count) => isShort({ stem: '𠮷'.repeat(count), choices }, 'ja'));
  expect([...words, ...kanji]).toEqual([true, false, true, false]);
});

describe('writing', () => {
  it("asks in the exam's language, with a strict schema and the stems so far", async () => {
    const { questions } = await fill('jp-it-passport', 5);
    await fill('jp-it-passport', 5);
    const { body, brief } = callsOf('questions').at(-1);
    expect(body.messages[0].content).toContain('Write in Japanese');
    expect(brief.existingStems.toSorted()).toEqual(questions.map(({ stem }) => stem).toSorted());
    const { schema } = body.response_format.json_schema;
    const question = schema.properties.questions.items;
    for (const part of [schema, question, question.properties.distractors.items]) {
      const required = Object.keys(part.properties);
      expect(part).toMatchObject({ type: 'object', required, additionalProperties: false });
    }
  });

  it('files a question under the topic that it names, or else the one asked for', async () => {
    const certId = newCertId();
    const lastSection = (await requireSyllabus(server.db, certId)).sections.at(-1);
    const named = lastSection.topics.at(-1);
    const written = [undefined, 'Astrology', named.toUpperCase(), 7, ''].map((topic) =>
      soundQuestion({ topic }),
    );
    model.script.questions = inTurn(written);
    const { questions } = await fill(certId, 5);
    const asked = callsOf('questions')[0].brief.assignments.map(({ topic }) => topic);
    const filed = written.map(({ stem }) => questions.find((one) => one.stem === stem));
    expect(filed.map(({ topic }) => topic)).toEqual(asked.with(2, named));
    expect(filed[2].sectionId).toBe(lastSection.id);
  });

  it('stores one of several wordings, and none again even after it was removed', async () => {
    const certId = newCertId();
    const first = soundQuestion({ stem: 'Which protocol resends the segments that get lost?' });
    const batch = [
      first,
      ...many(5),
      first,
      { ...first, stem: ` ${first.stem.toUpperCase().replaceAll(' ', '  ')}` },
      { ...first, distractors: first.distractors.toReversed() },
      { ...first, stem: 'What protocol resends segments that get lost?' },
    ];
    model.script.questions = inTurn(batch);
    expect(await fill(certId, 5)).toMatchObject({ published: 6, reasons: { duplicate: 4 } });

    const removal = server.db.updateTable('questions').set({ status: 'removed' });
    await removal.where('stem', '=', first.stem).execute();
    model.script.questions = inTurn(batch);
    expect(await fill(certId, 5)).toMatchObject({ published: 6, reasons: { duplicate: 14 } });
  });

  it('stores a question once when calls that run side by side all write it', async () => {
    const batch = many(5);
    model.script.questions = () => batch;
    expect((await fill(newCertId(), 40)).published).toBe(5);
  });

  it('finds the sound items in a fenced list among chatter', async () => {
    const wrong = (...texts) => texts.map((text) => ({ text, whyWrong: 'No.' }));
    const list = [
      ...many(5),
      soundQuestion({ stem: 'What does "{" open in \\ a } template?' }),
      soundQuestion({ distractors: wrong('UDP', 'IP') }),
      soundQuestion({ distractors: wrong('UDP', 'IP', 'ARP', 'GRE') }),
      soundQuestion({ answer: undefined }),
      soundQuestion({ answer: 'TCP', distractors: wrong(' TCP ', 'UDP', 'IP') }),
      soundQuestion({ stem: 'Why\0 \ud800?' }),
      soundQuestion({ explanation: '' }),
    ];
    const fenced = ['Hello! Here are {10}:', '```json', JSON.stringify(list, null, 2), '```', ':}'];
    model.script.questions = inTurn(fenced.join('\n'));
    expect(await fill(newCertId(), 5)).toMatchObject({
      published: 6,
      yield: 0.5,
      reasons: { choice_count: 2, malformed: 2, equal_choices: 1, unexplained: 1 },
    });
  });

  it('keeps the whole items of a cut-off reply, and goes on after it and after nonsense', async () => {
    const [whole, halved] = many(2);
    const text = JSON.stringify({ questions: [whole, halved] }).slice(0, -30);
    const cutOff = (_, response) => sendJson(response, completionOf(text, 'length'));
    model.script.questions = inTurn(cutOff, 'I cannot do that.', SOUND_REPLIES.questions);
    const stems = (await fill(newCertId(), 5)).questions.map(({ stem }) => stem);
    expect(stems).toHaveLength(6);
    expect(stems).toContain(whole.stem);
    expect(stems).not.toContain(halved.stem);
  });
});

describe('checking', () => {
  it('rewrites the distractors of a long key once, and holds the result to every rule', async () => {
    const lopsided = ['mended', 'stubborn', 'spoiled'].map((name) =>
      soundQuestion({ answer: `Right, and at very great length, when ${name}` }),
    );
    const spoiled = [{ text: 'None of the above', whyWrong: 'No.' }, ...lopsided[2].distractors];
    model.script.questions = inTurn(lopsided);
    model.script.rewrites = () => [
      { number: 3, distractors: spoiled.slice(0, 3) },
      { number: 2, distractors: lopsided[1].distractors },
      { number: 1, distractors: distractorsFor(lopsided[0].answer) },
    ];
    const { questions, reasons } = await fill(newCertId(), 1);
    expect(questions.map(keyOf)).toEqual([lopsided[0].answer]);
    expect(reasons).toEqual({ long_key: 1, all_or_none: 1 });
    expect(callsOf('rewrites')).toHaveLength(1);
  });

  it('publishes only where a solver who sees no key finds the key alone correct', async () => {
    const judges = {
      'Sound?': (choice) => choice.startsWith('Right'),
      'Wrong key?': (choice) => choice.startsWith('Wrong 1'),
      'Two keys?': (choice) => /^(Right|Wrong 1)/.test(choice),
      'Passed over?': undefined,
    };
    model.script.questions = inTurn(Object.keys(judges).map((stem) => soundQuestion({ stem })));
    model.script.solutions = ({ questions }) =>
      questions
        .filter(({ stem }) => judges[stem])
        .map(({ number, stem, choices }) => ({ number, verdicts: choices.map(judges[stem]) }));
    const { questions, reasons } = await fill(newCertId(), 1);
    expect(questions).toMatchObject([{ stem: 'Sound?' }]);
    expect(reasons).toEqual({ key_disputed: 1, several_correct: 1, no_verdict: 1 });
    const [shown] = callsOf('solutions')[0].brief.questions;
    expect(shown).toEqual({ number: 1, stem: 'Sound?', choices: questions[0].choices });
  });

  it('leaves drafts unpublished while the solver is down, and does not write them again', async () => {
    const certId = newCertId();
    model.script.solutions = (_, response) => sendJson(response, {}, 404);
    expect(await fill(certId, 10)).toMatchObject({ published: 0, unchecked: 10, rejected: 0 });
    model.reset();
    expect(await fill(certId, 10)).toMatchObject({ published: 10, unchecked: 0 });
    expect(callsOf('questions')).toEqual([]);
  });

  it('holds back keys that are the longest choice until the bank has room', async () => {
    const certId = newCertId();
    const distractors = distractorsFor('Shorter key');
    model.script.questions = inTurn([...many(90, { distractors }), ...many(10)]);
    const longKeys = ({ questions }) =>
      countOf(questions, (one) => one.choices.every(({ length }) => length <= keyOf(one).length));

    const first = await fill(certId, 100);
    expect([first.published, longKeys(first), first.held]).toEqual([14, 4, 86]);
    model.reset();
    const second = await fill(certId, 60);
    expect(longKeys(second)).toBe(Math.floor((second.published * 3) / 10));
  });
});

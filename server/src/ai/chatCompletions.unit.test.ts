import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { completionOf, deltaOf, eventOf, sendJson, startModelServer } from '../../test/modelServer';
import { retryWaitMs } from './transport/retries';

const server = await startModelServer();
const REQUEST = { messages: [{ role: 'user', content: 'Why?' }], maxTokens: 50 };
const STOP = deltaOf({}, 'stop');

beforeEach(server.reset);
afterAll(server.close);

/** Sends each `[body, status, headers]` in turn, and then the last again. */
function replyWith(...replies) {
  server.script.text = (_, response) =>
    sendJson(response, ...(replies[server.calls.length - 1] ?? replies.at(-1)));
}

/** Sends the events in pieces that split lines and characters. */
function streamWith(events, finish = (response) => response.end()) {
  server.script.text = async (_, response) => {
    response.writeHead(200, { 'content-type': 'text/event-stream' });
    const bytes = Buffer.from(events.join(''));
    for (let from = 0; from < bytes.length; from += 13) {
      response.write(bytes.subarray(from, from + 13));
      await sleep(0);
    }
    finish(response);
  };
}

async function readStream(settings, onText = () => {}, signal) {
  const stream = server.connect(settings).stream({ ...REQUEST, signal });
  const pieces = [];
  try {
    for (let next = await stream.next(); ; next = await stream.next()) {
      if (next.done) return { pieces, ...next.value };
      pieces.push(next.value);
      onText();
    }
  } catch (error) {
    return { pieces, error };
  }
}

describe('a request', () => {
  it('nests its schema, limits its tokens, and carries no key unless one is set', async () => {
    const format = { name: 'text', schema: { type: 'object' } };
    expect(await server.connect().complete({ ...REQUEST, format, asSolver: true })).toEqual({
      text: 'A scripted answer.',
      model: 'scripted',
      usage: { inputTokens: 100, outputTokens: 10 },
    });
    expect(server.calls[0].body).toEqual({
      model: 'scripted',
      messages: REQUEST.messages,
      max_tokens: 50,
      response_format: { type: 'json_schema', json_schema: { ...format, strict: true } },
    });
    expect(server.calls[0].headers.authorization).toBeUndefined();
  });

  it('follows the settings', async () => {
    const model = server.connect({
      AI_API_KEY: 'secret',
      AI_SOLVER_MODEL: 'second',
      AI_TOKEN_FIELD: 'max_completion_tokens',
      AI_REASONING_TOKENS: '1000',
    });
    await model.complete({ ...REQUEST, asSolver: true });
    const [{ body, headers }] = server.calls;
    expect(body).toEqual({
      model: 'second',
      messages: REQUEST.messages,
      max_completion_tokens: 1050,
    });
    expect(headers.authorization).toBe('Bearer secret');
  });
});

describe('a whole reply', () => {
  const refusal = { message: { content: null, refusal: 'No.' }, finish_reason: 'stop' };

  it.each([
    ['cut_off', completionOf('Half an ans', 'length')],
    ['refused', completionOf('', 'content_filter')],
    ['refused', { choices: [refusal] }],
    ['unreachable', { ...completionOf('Text'), error: { message: 'Provider down' } }],
    ['unreadable', completionOf(' \n')],
    ['unreadable', completionOf('<think>Only thoughts</think>')],
    ['unreadable', { choices: 'none' }],
    ['cut_off', { choices: [] }],
  ])('fails as %s in spite of HTTP 200: %j', async (kind, body) => {
    replyWith([body]);
    await expect(server.connect().complete(REQUEST)).rejects.toMatchObject({ kind });
  });

  it('leaves out reasoning', async () => {
    const message = { content: '\n<think>Hm.</think>\n\nSo <think> stays.', reasoning: 'Hm.' };
    replyWith([{ choices: [{ message, finish_reason: 'stop' }] }]);
    expect((await server.connect().complete(REQUEST)).text).toBe('So <think> stays.');
  });

  it.each([
    [400, 'refused', 1],
    [401, 'denied', 1],
    [408, 'unreachable', 3],
    [409, 'unreachable', 3],
    [429, 'unreachable', 3],
    [503, 'unreachable', 3],
  ])('takes %i as %s after %i tries', async (status, kind, tries) => {
    replyWith([{ error: { message: 'No' } }, status, { 'retry-after-ms': '1' }]);
    const failure = await server
      .connect()
      .complete(REQUEST)
      .catch((error) => error);
    // A status on the error would reach the app, where 401 means "sign in".
    expect({ ...failure }).toEqual({ kind, partial: undefined });
    expect(server.calls).toHaveLength(tries);
  });

  it('succeeds once a loading server is ready', async () => {
    replyWith([{ error: { message: 'Loading' } }, 503], [completionOf('Ready.')]);
    expect((await server.connect().complete(REQUEST)).text).toBe('Ready.');
  });

  it.each([
    [{}, 250],
    [{ 'retry-after-ms': '40', 'retry-after': '2' }, 40],
    [{ 'retry-after': '2' }, 2_000],
    [{ 'retry-after': '86400' }, 5_000],
    [{ 'retry-after': 'Fri, 01 Jan 2100 00:00:00 GMT' }, 5_000],
    [{ 'retry-after': 'Thu, 01 Jan 1970 00:00:00 GMT' }, 0],
  ])('waits, after %j, for %i ms', (headers, ms) => {
    expect(retryWaitMs(new Headers(headers), 250)).toBe(ms);
  });

  it('times out when the body stalls', async () => {
    server.script.text = (_, response) => {
      response.writeHead(200, { 'content-type': 'application/json' }).write('{');
    };
    const call = server.connect({ AI_TIMEOUT_SECONDS: '0.2' }).complete(REQUEST);
    await expect(call).rejects.toMatchObject({ kind: 'timed_out' });
  });
});

describe('a stream', () => {
  it('passes over comments, empty deltas, reasoning and the usage chunk', async () => {
    streamWith([
      ': keep-alive\n\n',
      deltaOf({ role: 'assistant', content: null }),
      deltaOf({ reasoning_content: 'Hm.' }),
      ...['<th', 'ink>Hm.</thi', 'nk>\n', '資格試験の', '答え'].map((content) =>
        deltaOf({ content }),
      ),
      STOP,
      eventOf({ choices: [], usage: { prompt_tokens: 4, completion_tokens: 2 } }),
      'data: [DONE]\n\n',
    ]);
    expect(await readStream()).toMatchObject({
      pieces: ['資格試験の', '答え'],
      text: '資格試験の答え',
      usage: { inputTokens: 4, outputTokens: 2 },
    });
  });

  it('lets through text that only began like a block of reasoning', async () => {
    streamWith([deltaOf({ content: '<t' }), deltaOf({ content: 'able>' }), STOP]);
    expect((await readStream()).pieces).toEqual(['<table>']);
  });

  it.each([
    ['cut_off', ''],
    ['cut_off', `${deltaOf({}, 'length')}data: [DONE]\n\n`],
    ['refused', deltaOf({}, 'content_filter')],
    ['refused', deltaOf({ refusal: 'No.' }) + STOP],
    ['unreachable', eventOf({ error: { message: 'Overloaded' } })],
    ['unreachable', 'data: {broken\n\n'],
  ])('fails as %s, and is not sent again, when text is followed by %j', async (kind, ending) => {
    streamWith([deltaOf({ content: 'Part' }), ending]);
    expect(await readStream()).toMatchObject({ pieces: ['Part'], error: { kind } });
    expect(server.calls).toHaveLength(1);
  });

  it('gives up on silence', async () => {
    streamWith([deltaOf({ content: 'Part' })], () => {});
    expect((await readStream({ AI_IDLE_SECONDS: '0.2' })).error.kind).toBe('timed_out');
  });

  it('hangs up when its caller aborts', async () => {
    streamWith([deltaOf({ content: 'Part' })], () => {});
    const caller = new AbortController();
    const { error } = await readStream({}, () => caller.abort('gone'), caller.signal);
    expect(error).toBe('gone');
    await expect.poll(() => server.underWay).toBe(0);
  });
});

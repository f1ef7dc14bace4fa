import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { connectModel } from '../src/ai/chatCompletions';
import type { ModelTurn } from '../src/ai/model';
import { modelSettingsSchema } from '../src/ai/settings';
import { SOUND_REPLIES } from './scriptedModel';

interface ChatBody {
  model: string;
  messages: ModelTurn[];
  stream?: boolean;
  response_format?: { json_schema: { name: string } };
}

/** Returns the reply's content, as text or as JSON; or returns nothing and writes `response` itself. */
type Replier = (brief: never, response: ServerResponse) => unknown;

const USAGE = { prompt_tokens: 100, completion_tokens: 10 };

export function sendJson(response: ServerResponse, body: object, status = 200, headers = {}): void {
  response.writeHead(status, { 'content-type': 'application/json', ...headers });
  response.end(JSON.stringify(body));
}

export const completionOf = (content: string | null, finishReason = 'stop') => ({
  choices: [{ message: { role: 'assistant', content }, finish_reason: finishReason }],
  usage: USAGE,
});

export const eventOf = (chunk: object) => `data: ${JSON.stringify(chunk)}\n\n`;

export const deltaOf = (delta: object, finishReason: string | null = null) =>
  eventOf({ choices: [{ delta, finish_reason: finishReason }] });

function sendContent(response: ServerResponse, content: string, isStream = false): void {
  if (!isStream) return sendJson(response, completionOf(content));
  response.writeHead(200, { 'content-type': 'text/event-stream' });
  for (const piece of content.split(/(?= )/)) response.write(deltaOf({ content: piece }));
  response.end(`${deltaOf({}, 'stop')}${eventOf({ choices: [], usage: USAGE })}data: [DONE]\n\n`);
}

/**
 * A chat-completions server on loopback that takes `callMs` over each call. It writes sound items
 * and solves them, except where `script` has a replier under the name of the request's schema.
 */
export async function startModelServer({ callMs = 0 } = {}) {
  const state = {
    script: {} as Record<string, Replier>,
    calls: [] as { task: string; brief: unknown; body: ChatBody; headers: IncomingHttpHeaders }[],
    underWay: 0,
    mostAtOnce: 0,
  };

  const server = createServer(async (request, response) => {
    state.mostAtOnce = Math.max(state.mostAtOnce, ++state.underWay);
    response.on('close', () => state.underWay--);
    const body = (await json(request).catch(() => undefined)) as ChatBody | undefined;
    if (!body) return;
    const task = body.response_format?.json_schema.name ?? 'text';
    const said = body.messages.at(-1)?.content ?? '';
    const brief: unknown = said.startsWith('{') ? JSON.parse(said) : said;
    state.calls.push({ task, brief, body, headers: request.headers });
    await sleep(callMs);
    const repliers: Record<string, Replier> = { ...SOUND_REPLIES, ...state.script };
    const reply = await repliers[task]?.(brief as never, response);
    if (reply === undefined) return;
    sendContent(response, typeof reply === 'string' ? reply : JSON.stringify(reply), body.stream);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const { port } = server.address() as AddressInfo;
  const env = { AI_BASE_URL: `http://127.0.0.1:${port}/v1`, AI_MODEL: 'scripted' };
  return Object.assign(state, {
    /** The settings that point a release server here. */
    env,
    /** The real client, pointed here. */
    connect: (settings = {}) => connectModel(modelSettingsSchema.parse({ ...env, ...settings })),
    reset: () => void Object.assign(state, { script: {}, calls: [], mostAtOnce: 0 }),
    close() {
      server.close();
      server.closeAllConnections();
    },
  });
}

import { onFirstUse } from '../common/onFirstUse';
import type { LanguageModel, ModelRequest } from './model';
import type { ModelSettings } from './settings';
import { Deadline } from './transport/deadline';
import { ReplyReader } from './transport/replyReader';
import { withRetries } from './transport/retries';

async function openClient(settings: ModelSettings) {
  const { OpenAI } = await import('openai');
  return new OpenAI({
    baseURL: settings.AI_BASE_URL,
    // The package insists on a key, and takes what is left unsaid from OPENAI_ variables.
    apiKey: settings.AI_API_KEY ?? 'unsent',
    defaultHeaders: settings.AI_API_KEY ? {} : { authorization: null },
    organization: null,
    project: null,
    // Its own retries wait for as long as a server says, and cannot be aborted meanwhile.
    maxRetries: 0,
    logLevel: 'off',
  });
}

/** A client for any server that speaks the chat-completions protocol. */
export function connectModel(settings: ModelSettings): LanguageModel {
  const sharedClient = onFirstUse(() => openClient(settings));

  function bodyOf({ messages, maxTokens, format, asSolver }: ModelRequest) {
    return {
      model: (asSolver && settings.AI_SOLVER_MODEL) || settings.AI_MODEL,
      messages,
      [settings.AI_TOKEN_FIELD]: maxTokens + settings.AI_REASONING_TOKENS,
      ...(format && {
        response_format: { type: 'json_schema', json_schema: { ...format, strict: true } } as const,
      }),
    };
  }

  return {
    async complete(request) {
      const client = await sharedClient();
      const body = bodyOf(request);
      const reply = new ReplyReader(body.model);
      const deadline = new Deadline(settings.AI_TIMEOUT_SECONDS, request.signal);
      const { signal } = deadline;
      try {
        reply.read(
          await withRetries(() => client.chat.completions.create(body, { signal }), signal),
        );
        return reply.finish();
      } catch (error) {
        throw deadline.explain(error);
      } finally {
        deadline.clear();
      }
    },

    async *stream(request) {
      const client = await sharedClient();
      const streaming = { stream: true, stream_options: { include_usage: true } } as const;
      const body = { ...bodyOf(request), ...streaming };
      const reply = new ReplyReader(body.model);
      const whole = new Deadline(settings.AI_TIMEOUT_SECONDS, request.signal);
      const idle = new Deadline(settings.AI_IDLE_SECONDS, whole.signal);
      const { signal } = idle;
      try {
        const open = () => client.chat.completions.create(body, { signal });
        for await (const chunk of await withRetries(open, signal)) {
          idle.restart();
          const text = reply.read(chunk);
          if (text) yield text;
        }
        return reply.finish();
      } catch (error) {
        throw idle.explain(error);
      } finally {
        idle.clear();
        whole.clear();
      }
    },
  };
}

import OpenAI from 'openai';
import type { LanguageModel } from './model';
import type { ModelSettings } from './settings';

export function connectModel(settings: ModelSettings): LanguageModel {
  const client = new OpenAI({ baseURL: settings.AI_BASE_URL, apiKey: settings.AI_API_KEY ?? '-' });
  return {
    async complete({ messages, maxTokens, signal }) {
      const body = { model: settings.AI_MODEL, messages, max_tokens: maxTokens };
      const reply = await client.chat.completions.create(body, { signal });
      return reply.choices[0]?.message.content ?? '';
    },
  };
}

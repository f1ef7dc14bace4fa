import { setTimeout as sleep } from 'node:timers/promises';
import { ModelFailure, NO_TOKENS, type LanguageModel } from '@certspar/server/ai/model';
import { FixedWriter } from './fixedWriter';

const CANNED_ANSWER = `\
**This is a canned answer.** No model is connected, so every question gets these same words.

To get real ones:

1. Start any chat-completions server.
2. Set \`AI_BASE_URL\` and \`AI_MODEL\` in \`.env\`.
3. Run \`npm run dev\` again.`;

const WORD_MS = 20;

const completionOf = (text: string) => ({ text, model: 'stand-in', usage: NO_TOKENS });

/** Stands in for a language model, with fixed questions and one canned answer. */
export function createFixedModel(): LanguageModel {
  const writer = new FixedWriter();
  return {
    async complete({ format, messages }) {
      const name = format?.name;
      if (name !== 'questions' && name !== 'solutions' && name !== 'terms') {
        throw new ModelFailure('refused', 'The stand-in has no reply to this.');
      }
      const brief = JSON.parse(messages.at(-1)?.content ?? '');
      return completionOf(JSON.stringify({ [name]: await writer[name](brief) }));
    },

    async *stream({ signal }) {
      for (const word of CANNED_ANSWER.split(/(?= )/)) {
        await sleep(WORD_MS);
        signal?.throwIfAborted();
        yield word;
      }
      return completionOf(CANNED_ANSWER);
    },
  };
}

import { z } from 'zod';
import { ModelFailure, NO_TOKENS, type Completion } from '../model';

const wordsSchema = z.object({ content: z.string().nullish(), refusal: z.string().nullish() });
const tokensSchema = z.int32().min(0).catch(0);

/** A whole reply, or one chunk of a streamed one. Fields that hold reasoning are left out. */
const partSchema = z.object({
  error: z.unknown().optional(),
  choices: z
    .array(
      z.object({
        message: wordsSchema.nullish(),
        delta: wordsSchema.nullish(),
        finish_reason: z.string().nullish(),
      }),
    )
    .nullish(),
  usage: z.object({ prompt_tokens: tokensSchema, completion_tokens: tokensSchema }).nullish(),
});

const THINKING = { opens: '<think>', closes: '</think>' };

/** Drops a leading block of reasoning, and holds back text that may yet turn out to open one. */
function withoutThinking(content: string): string {
  const text = content.trimStart();
  if (!text.startsWith(THINKING.opens)) return THINKING.opens.startsWith(text) ? '' : text;
  const end = text.indexOf(THINKING.closes);
  return end < 0 ? '' : text.slice(end + THINKING.closes.length).trimStart();
}

/** Gathers a reply and decides whether it is a whole answer, which HTTP 200 does not promise. */
export class ReplyReader {
  private content = '';
  private text = '';
  private usage = NO_TOKENS;
  private isRefusal = false;
  private finishReason?: string;

  constructor(private readonly model: string) {}

  /** Takes in one part, and returns the text that it adds to the answer. */
  read(part: unknown): string {
    const { data } = partSchema.safeParse(part);
    if (!data) throw new ModelFailure('unreadable', 'The reply is not a chat completion.');
    if (data.error) throw new ModelFailure('unreachable', JSON.stringify(data.error));
    if (data.usage) {
      const { prompt_tokens: inputTokens, completion_tokens: outputTokens } = data.usage;
      this.usage = { inputTokens, outputTokens };
    }
    const choice = data.choices?.[0];
    const words = choice?.delta ?? choice?.message;
    this.finishReason = choice?.finish_reason || this.finishReason;
    this.isRefusal ||= Boolean(words?.refusal) || this.finishReason === 'content_filter';
    this.content += words?.content ?? '';

    const lengthBefore = this.text.length;
    this.text = withoutThinking(this.content);
    return this.text.slice(lengthBefore);
  }

  finish(): Completion {
    const { text, model, usage, finishReason = 'no finish reason' } = this;
    const reply = { text, model, usage };
    if (this.isRefusal) throw new ModelFailure('refused', 'The model refused.', reply);
    if (finishReason !== 'stop') {
      throw new ModelFailure('cut_off', `The reply ended early (${finishReason}).`, reply);
    }
    if (!text) throw new ModelFailure('unreadable', 'The reply is empty.', reply);
    return reply;
  }
}

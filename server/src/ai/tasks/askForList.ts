import type { Random, Syllabus } from '@certspar/core';
import { z } from 'zod';
import { ModelFailure, type Completion, type LanguageModel } from '../model';
import { findObjects } from './findObjects';

/** What every task needs. */
export interface TaskSetting {
  model: LanguageModel;
  syllabus: Syllabus;
  random: Random;
  signal?: AbortSignal;
}

export interface TaskResult<Entry> extends Omit<Completion, 'text'> {
  entries: Entry[];
}

interface ListRequest<Shape extends z.ZodRawShape> {
  name: string;
  entry: z.ZodObject<Shape>;
  /** The field by which an entry is told from other objects in the reply. */
  knownBy: keyof Shape & string;
  count: number;
  tokensEach: number;
  prompt: string;
  brief: object;
  asSolver?: boolean;
}

const SPARE_TOKENS = 500;
const EMPTY_LIST = /\[\s*\]/;

/** Asks for a list, and returns its entries unchecked. A cut-off reply gives its whole ones. */
export async function askForList<Shape extends z.ZodRawShape>(
  { model, signal }: TaskSetting,
  { name, entry, knownBy, count, tokensEach, prompt, brief, asSolver }: ListRequest<Shape>,
): Promise<TaskResult<object>> {
  const { $schema, ...schema } = z.toJSONSchema(z.object({ [name]: z.array(entry).length(count) }));
  const read = ({ text, ...rest }: Completion) => ({
    ...rest,
    entries: findObjects(text, knownBy),
  });
  try {
    const reply = await model.complete({
      messages: [
        { role: 'system', content: prompt },
        { role: 'user', content: JSON.stringify(brief) },
      ],
      maxTokens: count * tokensEach + SPARE_TOKENS,
      format: { name, schema },
      asSolver,
      signal,
    });
    const result = read(reply);
    if (result.entries.length > 0 || EMPTY_LIST.test(reply.text)) return result;
    throw new ModelFailure('unreadable', `The reply holds no ${name}.`, reply);
  } catch (error) {
    const partial = error instanceof ModelFailure && error.kind === 'cut_off' && error.partial;
    const saved = partial && read(partial);
    if (saved && saved.entries.length > 0) return saved;
    throw error;
  }
}

/**
 * Lines up entries with the questions, numbered from 1, that they answer. A reply with one entry
 * for each and no usable numbers is taken in order.
 */
export function inAskedOrder(entries: object[], count: number): (object | undefined)[] {
  const numbers = entries.map((entry) => ('number' in entry ? Number(entry.number) : NaN));
  const isNumbered =
    new Set(numbers).size === numbers.length && numbers.every((number) => number >= 1);
  const byNumber = Array.from({ length: count }, (_, at) =>
    isNumbered ? entries[numbers.indexOf(at + 1)] : undefined,
  );
  return entries.length === count && byNumber.includes(undefined) ? entries : byNumber;
}

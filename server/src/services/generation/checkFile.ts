import { screenBank, tidyItem, type BankScreening, type Item } from '@certspar/core';
import { z } from 'zod';
import { parseJson } from '../../common/parseJson';

const idSchema = z.object({ id: z.union([z.string(), z.number()]) });

const lineSchema = z.object({
  stem: z.string(),
  choices: z.array(z.string()),
  correctIndex: z.number().catch(NaN),
  explanation: z.string().catch(''),
});

function readLine(line: string, number: number): { id: string | number; item?: Item } {
  const value = parseJson(line);
  const { data } = lineSchema.safeParse(value);
  return {
    id: idSchema.safeParse(value).data?.id ?? `line ${number}`,
    item: data && tidyItem({ ...data, whyWrong: [] }),
  };
}

const UNREADABLE: BankScreening = { verdict: 'discard', reason: 'malformed' };

/** Screens JSON Lines of `{ id, stem, choices, correctIndex, explanation? }` as one bank. */
export function checkQuestionFile(text: string) {
  const lines = text.split('\n').flatMap((line, at) => (line.trim() ? readLine(line, at + 1) : []));
  const results = screenBank(lines.flatMap(({ item }) => item ?? []));
  return lines.map(({ id, item }) => ({ id, ...((item && results.get(item)) ?? UNREADABLE) }));
}

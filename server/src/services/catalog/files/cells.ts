// How values are spelled in a spreadsheet's cells. A reader hands back text that it cannot make
// sense of, so that the catalog's schema refuses it with its usual message.

const FORMULA = /^'*[=+\-@＝＋－＠]/;
const VALUE = /^'*([\d.][\d\s.,:/%e+-]*|true|false)$/i;
const WORDED_DATE =
  /^'*(\d+[ -])?(jan|feb|ma[ry]|apr|ju[nl]|aug|sep|oct|nov|dec)[a-z]*[ -][\d, ]+$/i;

/** True for text that a spreadsheet would run, or would rewrite as it does `4.0` and `2026-03`. */
const needsGuard = (text: string) => [FORMULA, VALUE, WORDED_DATE].some((form) => form.test(text));

/** An apostrophe in front keeps a cell as text. */
export const guardText = (text: string) => (needsGuard(text) ? `'${text}` : text);

export const unguardText = (cell: string) =>
  cell.startsWith("'") && needsGuard(cell) ? cell.slice(1) : cell;

const LINE_BREAK = /[\r\n]/;
const INLINE_SEPARATOR = /[;|]/;

/** A list has an item on each line. A cell of one line may part them with `;` or `|` instead. */
export function readList(cell: string): string[] {
  const items = cell.split(LINE_BREAK.test(cell) ? LINE_BREAK : INLINE_SEPARATOR);
  return items.map((item) => item.trim()).filter(Boolean);
}

export function writeList(items: string[]): string {
  const cell = items.join('\n');
  return items.length === 1 && INLINE_SEPARATOR.test(cell) ? `${cell}\n` : cell;
}

/** Reads `24`, `24%` and `12,5`. A range such as `20–25%` counts as its midpoint. */
export function readWeight(cell: string): number | string | null {
  const text = cell.normalize('NFKC').trim();
  if (/^([-–—]|n\/a)?$/i.test(text)) return null;
  const ends = text
    .split(/(?<!e)[-–~〜]/i)
    .map((end) => /^((?:\d*[.,])?\d+(?:e[+-]?\d+)?)\s*%?$/i.exec(end.trim())?.[1]);
  const [low = NaN, high = low] = ends.map((end) => Number(end?.replace(',', '.')));
  return ends.length <= 2 && low <= high ? (low + high) / 2 : cell;
}

export function readFlag(cell: string): boolean | string {
  if (/^(true|yes|y|1)$/i.test(cell.trim())) return true;
  return /^(false|no|n|0)$/i.test(cell.trim()) ? false : cell;
}

/** The one form in which typed text is counted and stored. */
export function cleanText(text: string): string {
  return text.normalize('NFC').replace(/\r\n?/g, '\n').trim();
}

export const asOneLine = (text: string) => cleanText(text).replace(/\s+/g, ' ');

/** Counts code points, so that an emoji costs the same on the phone and on the server. */
export function countCharacters(text: string): number {
  return [...cleanText(text)].length;
}

/** False for a NUL or half a surrogate pair, neither of which PostgreSQL can store. */
export function isStorableText(text: string): boolean {
  return !/[\0\ud800-\udfff]/u.test(text);
}

const KATAKANA_TO_HIRAGANA = 0x60;

/** Drops the differences that a search ignores: case, accents, width, hyphens, spaces and kana. */
export function foldForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .replace(/[\s\u2010-\u2015\u2212-]/g, '')
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA));
}

/** The folded words of a query. An entry matches when it holds every one. */
export function searchWords(query: string): string[] {
  return query.split(/\s+/).map(foldForSearch).filter(Boolean);
}

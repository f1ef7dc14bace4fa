import { describe, expect, it } from 'vitest';
import { profileChangeSchema } from '../account/schemas';
import { boundedText } from './schemas';
import { foldForSearch, searchWords } from './text';

describe('text limits', () => {
  const post = boundedText(1, 500);

  it.each([
    ['emoji', '😀'.repeat(500)],
    ['kanji', '資'.repeat(500)],
    ['joined emoji', '👨‍👩‍👧'.repeat(100)],
    ['line breaks', 'a'.repeat(480) + '\na'.repeat(10)],
  ])('accepts 500 code points of %s whole, and refuses one more', (_, text) => {
    expect(post.parse(text)).toBe(text);
    expect(post.safeParse(`${text}x`).success).toBe(false);
  });

  it('counts after composing, trimming and unifying line ends', () => {
    expect(boundedText(1, 3).parse('  e\u0301\r\nx ')).toBe('é\nx');
  });

  it.each(['a\0b', 'a\ud83db', '   '])('refuses %j', (text) => {
    expect(post.safeParse(text).success).toBe(false);
  });

  it.each([
    [1, false],
    [2, true],
    [20, true],
    [21, false],
  ])('a name of %i astral characters is accepted: %s', (length, accepted) => {
    const displayName = '𠮷'.repeat(length);
    expect(profileChangeSchema.safeParse({ displayName }).success).toBe(accepted);
  });
});

describe('search folding', () => {
  it.each([
    ['ＡＷＳ', 'aws'],
    ['ＡＺ－９００', 'az 900'],
    ['ﾊﾟｽﾜｰﾄﾞ', 'ぱすわーど'],
    ['パスワード', 'ぱすわーど'],
    ['Sécurité', 'securite'],
  ])('%s matches %s', (one, other) => {
    expect(foldForSearch(one)).toBe(foldForSearch(other));
  });

  it('keeps voiced kana and symbols apart', () => {
    expect(foldForSearch('バス')).not.toBe(foldForSearch('パス'));
    expect(foldForSearch('Security+')).toBe('security+');
  });

  it('splits a query into words', () => {
    expect(searchWords(' AWS　Architect - ')).toEqual(['aws', 'architect']);
  });
});

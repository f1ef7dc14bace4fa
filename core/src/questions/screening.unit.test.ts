import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { seededRandom } from '../common/random';
import { DuplicateIndex } from './duplicates';
import { findTermFlaw } from './glossary';
import { createChoiceShuffler, keyOf, tidyItem } from './item';
import { findDisagreement, findFlaw, isExplained } from './itemRules';
import { admitWithinQuota, EMPTY_BANK, guessPointsOf } from './quota';
import { screenBank } from './screening';

const item = (fields = {}) =>
  tidyItem({
    stem: 'Which protocol resends the segments that a network loses?',
    choices: ['TCP', 'UDP', 'ICMP', 'IP'],
    correctIndex: 0,
    explanation: 'It acknowledges what arrives.',
    whyWrong: [null, 'Not UDP.', 'Not ICMP.', 'Not IP.'],
    ...fields,
  });
const withChoice = (choice) => item({ choices: ['TCP', 'UDP', 'IP', choice] });

describe('item rules', () => {
  it.each([
    ['choice_count', { choices: ['TCP', 'UDP', 'IP'] }],
    ['no_key', { correctIndex: 4 }],
    ['no_key', { correctIndex: 0.5 }],
    ['empty_text', { stem: ' \n' }],
    ['malformed', { explanation: 'a\0b' }],
    ['too_long', { stem: 'Why? '.repeat(1_001) }],
    ['equal_choices', { choices: ['TCP', ' TCP ', 'UDP', 'IP'] }],
    ['equal_choices', { choices: ['caf\u00e9', 'cafe\u0301', 'UDP', 'IP'] }],
    ['refers_to_position', { choices: ['A) TCP', 'B) UDP', 'C) IP', 'D) ARP'] }],
    ['refers_to_position', { explanation: 'Option B has no retries.' }],
    ['refers_to_position', { explanation: 'The correct answer is A.' }],
    ['refers_to_position', { whyWrong: [null, 'See the first option.', 'No.', 'No.'] }],
    ['refers_to_position', { explanation: '選択肢イは誤りである。' }],
    ['needs_figure', { stem: 'What is component 3 in figure T-2?' }],
    ['needs_figure', { stem: '次の図に示す回路の名称はどれか。' }],
    ['long_key', { choices: ['The one that acknowledges segments', 'UDP', 'IP', 'ARP'] }],
    [undefined, { choices: ['-8dB', '+8dB', '-r', '-R'] }],
    [undefined, { stem: 'What is the noise figure of a receiver?' }],
    [undefined, { stem: '次の表現のうち適切なものはどれか。' }],
    [undefined, { explanation: '正解はアクセス制御である。' }],
  ])('finds %s in %j', (flaw, fields) => {
    expect(findFlaw(item(fields))).toBe(flaw);
  });

  it.each([
    ['None of the above', 'all_or_none'],
    ['All these choices are correct', 'all_or_none'],
    ['All of the options', 'all_or_none'],
    ['上記のすべて', 'all_or_none'],
    ['いずれでもない', 'all_or_none'],
    ['Todas las anteriores', 'all_or_none'],
    ['Both A and C', 'refers_to_position'],
    ['アとイの両方', 'refers_to_position'],
    ['All hosts, always', undefined],
    ['すべての従業員', undefined],
    ['C. difficile', undefined],
  ])('judges the choice "%s" as %s', (choice, flaw) => {
    expect(findFlaw(withChoice(choice))).toBe(flaw);
  });

  it('wants a reason for the key and for each wrong choice', () => {
    const unexplained = [item({ explanation: ' ' }), item({ whyWrong: [null, 'No.', ' ', 'No.'] })];
    expect([item(), ...unexplained].map(isExplained)).toEqual([true, false, false]);
  });

  it.each([
    [[true, false, false, false], undefined],
    [[true, false, true, false], 'several_correct'],
    [[false, true, false, false], 'key_disputed'],
    [[false, false, false, false], 'key_disputed'],
  ])('reads the verdicts %j as %s', (verdicts, reason) => {
    expect(findDisagreement(item(), verdicts)).toBe(reason);
  });

  it.each([
    ['VLAN', 'A broadcast domain set up in software.', undefined],
    [' - ', 'A dash.', 'empty_text'],
    ['VLAN', 'a\0b', 'malformed'],
    ['x'.repeat(101), 'Long.', 'too_long'],
    ['VLAN', 'x'.repeat(501), 'too_long'],
    ['VLAN', 'vlan', 'unexplained'],
  ])('checks glossary entry %#', (term, definition, flaw) => {
    expect(findTermFlaw({ term, definition })).toBe(flaw);
  });
});

describe('duplicates', () => {
  it.each([
    [false, {}],
    [false, { stem: item().stem.toUpperCase(), choices: ['tcp', 'udp', 'icmp', 'ip'] }],
    [false, { choices: ['IP', 'ICMP', 'TCP', 'UDP'], correctIndex: 2 }],
    [false, { stem: 'What protocol resends segments that the network loses?' }],
    [true, { stem: 'Which protocol ignores the segments that a network loses?', correctIndex: 1 }],
    [true, { stem: 'What does a three-way handshake open?' }],
  ])('admits: %s, for %j', (isNew, fields) => {
    expect(new DuplicateIndex([item()]).admit(item(fields))).toBe(isNew);
  });

  it('keeps siblings whose keys differ only in case, in any script', () => {
    const choices = ['-r', '-R', '-a', '-l'];
    const index = new DuplicateIndex([
      item({ stem: 'ls で逆順に表示するオプションは？', choices }),
    ]);
    const sibling = item({ stem: 'ls で再帰に表示するオプションは？', choices, correctIndex: 1 });
    expect(index.admit(sibling)).toBe(true);
    expect(index.admit(item({ stem: 'ls で逆順に表示するオプションはどれか', choices }))).toBe(
      false,
    );
  });
});

describe('shuffling', () => {
  it('spreads 2,000 keys evenly, in every order, and keeps each reason with its choice', () => {
    const items = Array.from({ length: 2_000 }, () => item()).map(
      createChoiceShuffler(seededRandom(1)),
    );
    const keysAt = (place) => items.filter(({ correctIndex }) => correctIndex === place).length;
    expect([0, 1, 2, 3].map(keysAt)).toEqual([500, 500, 500, 500]);
    expect(new Set(items.map(({ choices }) => choices.join())).size).toBe(24);
    for (const one of items.slice(0, 100)) {
      expect(keyOf(one)).toBe('TCP');
      expect(one.whyWrong).toEqual(
        one.choices.map((text) => (text === 'TCP' ? null : `Not ${text}.`)),
      );
    }
  });
});

describe('length quota', () => {
  const sized = (lengths) => ({
    item: { choices: lengths.map((length, at) => 'abcd'[at].repeat(length)), correctIndex: 0 },
  });
  const [longest, middling] = [() => sized([4, 3, 2, 1]), () => sized([2, 3, 4, 1])];

  function guesserScore(candidates, pick) {
    const hits = candidates.map(({ item: { choices } }) => {
      const wanted = pick(...choices.map(({ length }) => length));
      const tied = choices.filter(({ length }) => length === wanted);
      return tied.includes(choices[0]) ? 1 / tied.length : 0;
    });
    return hits.reduce((a, b) => a + b, 0) / Math.max(candidates.length, 10);
  }

  it('never lets length find more than 30% of the keys, at any size', () => {
    const lengths = fc.array(fc.integer({ min: 1, max: 3 }), { minLength: 4, maxLength: 4 });
    const property = fc.property(fc.array(lengths, { maxLength: 60, size: 'max' }), (bank) => {
      const admitted = admitWithinQuota(EMPTY_BANK, bank.map(sized));
      const scores = admitted.flatMap((_, at) =>
        [Math.max, Math.min].map((pick) => guesserScore(admitted.slice(0, at + 1), pick)),
      );
      expect(Math.max(0, ...scores)).toBeLessThan(0.3001);
    });
    fc.assert(property, { seed: 1 });
  });

  it('admits a held item once later ones make room', () => {
    const candidates = [
      ...Array.from({ length: 8 }, longest),
      ...Array.from({ length: 14 }, middling),
    ];
    expect(admitWithinQuota(EMPTY_BANK, candidates)).toHaveLength(6 + 14);
  });

  it('takes only what helps a bank that removals left over its quota', () => {
    const longestPoints = 10 * guessPointsOf(longest().item).longestPoints;
    const helpful = [middling(), sized([2, 2, 2, 2])];
    const bank = { ...EMPTY_BANK, activeCount: 20, longestPoints };
    expect(admitWithinQuota(bank, [longest(), ...helpful])).toEqual(helpful);
  });
});

it('gives each item of a bank one verdict', () => {
  const longKeys = ['SCTP', 'QUIC', 'DCCP', 'RUDP'].map((key) =>
    item({ choices: [key, 'UDP', 'IP', 'ARP'] }),
  );
  const lopsided = item({ choices: ['The one that acknowledges segments', 'UDP', 'IP', 'ARP'] });
  const results = screenBank([item(), item(), withChoice('Both'), lopsided, ...longKeys]);
  expect([...results.values()].map(({ verdict }) => verdict).join(' ')).toBe(
    'keep duplicate discard rewrite keep keep keep hold',
  );
});

import fc from 'fast-check';
import { expect, it } from 'vitest';
import { matchSections } from './sectionMatching';

const known = [
  { id: 'old', name: 'Security', topics: [], active: false },
  { id: 'net', name: 'Networks', topics: ['IP', 'DNS', 'TCP'], active: true },
  { id: 'sec', name: 'Security', topics: ['TLS', 'MFA'], active: true },
  { id: 'law', name: 'Law', topics: ['GDPR'], active: false },
];

it.each([
  ['name, however it is spaced', [{ name: 'NET WORKS' }], ['net']],
  ['the current section before a dropped namesake', [{ name: 'Security' }], ['sec']],
  ['a dropped section that comes back', [{ name: 'Law' }], ['law']],
  ['most of the same topics', [{ name: 'Nets', topics: ['ip', 'DNS', 'BGP'] }], ['net']],
  ['nothing on half of the topics', [{ name: 'Identity', topics: ['MFA'] }], [undefined]],
  ['nothing on two empty topic lists', [{ name: 'New', topics: [] }], [undefined]],
  [
    'two sections that swap names',
    [
      { name: 'Networks', formerName: 'Security' },
      { name: 'Security', formerName: 'Networks' },
    ],
    ['sec', 'net'],
  ],
  [
    'a name before topics',
    [{ name: 'Protocols', topics: ['IP', 'DNS', 'TCP'] }, { name: 'Networks' }],
    [undefined, 'net'],
  ],
])('matches %s', (_, syllabus, ids) => {
  expect(matchSections(syllabus, known).map((section) => section?.id)).toEqual(ids);
});

it('never gives one section two successors', () => {
  const name = fc.constantFrom('Networks', 'Security', 'Law', 'New');
  const topics = fc.subarray(['IP', 'DNS', 'TCP', 'TLS', 'MFA']);
  const section = fc.record({ name, formerName: fc.option(name), topics });
  fc.assert(
    fc.property(fc.array(section), (syllabus) => {
      const matched = matchSections(syllabus, known).filter(Boolean);
      expect(new Set(matched).size).toBe(matched.length);
    }),
    { seed: 1 },
  );
});

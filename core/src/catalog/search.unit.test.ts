import { expect, it } from 'vitest';
import { rankMatches, searchTextOf } from './search';

const entries = [
  'Plus for Net Admins',
  'Intranet Plus',
  'Net Plus Advanced',
  'Net-Plus',
  'Other',
].map((name) => ({
  name,
  searchText: searchTextOf({ id: 'x', name, code: null, aliases: [], issuer: 'Acme' }),
}));

it('ranks a whole name, then a beginning, then the phrase, then scattered words', () => {
  expect(rankMatches(entries, 'NET plus').map(({ name }) => name)).toEqual([
    'Net-Plus',
    'Net Plus Advanced',
    'Intranet Plus',
    'Plus for Net Admins',
  ]);
});

it('keeps every entry in order for an empty query', () => {
  expect(rankMatches(entries, ' ')).toEqual(entries);
});

it('does not match a word across two names', () => {
  expect(rankMatches(entries, 'xacme')).toEqual([]);
});

import fc from 'fast-check';
import { expect, it } from 'vitest';
import { isVotedOut } from './removal';

it.each([
  [12, 3, true],
  [10, 0, true],
  [9, 0, false],
  [12, 8, true],
  [10, 7, false],
  [0, 0, false],
])('judges %i Bad and %i Good as removed: %s', (badVotes, goodVotes, removed) => {
  expect(isVotedOut({ goodVotes, badVotes })).toBe(removed);
});

it('never saves a question by a Bad vote, nor removes one by a Good vote', () => {
  fc.assert(
    fc.property(fc.nat(30), fc.nat(30), (goodVotes, badVotes) => {
      const wasOut = isVotedOut({ goodVotes, badVotes });
      const next = wasOut
        ? { goodVotes, badVotes: badVotes + 1 }
        : { goodVotes: goodVotes + 1, badVotes };
      expect(isVotedOut(next)).toBe(wasOut);
    }),
    { seed: 1, numRuns: 500 },
  );
});

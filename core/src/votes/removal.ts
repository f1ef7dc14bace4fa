import type { Tally } from './schemas';

export const REMOVAL_BAD_VOTES = 10;
const REMOVAL_BAD_PERCENT = 60;

/** Whether the weekly job removes a question with these votes. */
export function isVotedOut({ goodVotes, badVotes }: Tally): boolean {
  return (
    badVotes >= REMOVAL_BAD_VOTES && badVotes * 100 >= REMOVAL_BAD_PERCENT * (goodVotes + badVotes)
  );
}

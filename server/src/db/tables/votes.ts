import type { RemovalCause, VoteReason, VoteValue } from '@certspar/core';
import type { Generated } from 'kysely';

export interface VoteTables {
  votes: {
    userId: string;
    questionId: string;
    value: VoteValue;
    reason: VoteReason | null;
    overruled: Generated<boolean>;
  };
  removals: { questionId: string; certId: string; cause: RemovalCause; removedAt: Date };
  /** A view. */
  firstAnswers: { questionId: string; choiceIndex: number; correct: boolean; learners: number };
}

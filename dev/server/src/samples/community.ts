import type { Context } from '@certspar/server/context';
import type { Learner } from '@certspar/server/db/tables/accounts';

export const seedCommunity: (
  context: Context,
  learners: Learner[],
) => Promise<void> = async () => {};

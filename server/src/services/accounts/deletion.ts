import type { Context } from '../../context';
import { deleteJobsOf } from '../../db/queries/operations/jobs';
import { inTurn } from '../../db/queries/locks';
import { deleteUser, lockUser } from '../../db/queries/accounts/users';
import { forfeitLiveBattle } from '../battles/forfeit';
import { eraseCommunityData } from '../community/erasure';
import { askStore } from '../plans/askStore';
import { withdrawFromSeasons } from '../seasons/ratings';
import { forgetSignInCodes } from './emailSignIn';
import { SESSIONS_ENDED } from './sessions';

export async function deleteAccount(context: Context, userId: string): Promise<void> {
  // Billing stops first, so that nobody goes on paying for an account that is gone.
  if (context.billingVerifier) await askStore(context, (store) => store.cancel(userId));

  await forfeitLiveBattle(context, userId);
  // Two people who leave together would each hold rows that the other's cascades need.
  await inTurn(context.db, 'account deletion', async (transaction) => {
    // The lock keeps new rows from naming the account while it is being erased.
    const learner = await lockUser(transaction, userId);
    if (!learner) return;
    if (learner.email) await forgetSignInCodes(context, transaction, learner.email);
    await eraseCommunityData(transaction, userId);
    await withdrawFromSeasons(transaction, userId, context.clock.now());
    await deleteJobsOf(transaction, userId);
    // Foreign keys take the rest with it, tokens included.
    await deleteUser(transaction, userId);
  });
  await context.bus.publish(SESSIONS_ENDED, { userId });
}

import type { Db } from '../../db/connection';
import {
  blankMessagesOf,
  deleteDesertedDms,
  lockPostsTouchedBy,
} from '../../db/queries/community/erasure';
import { takeTurn } from '../../db/queries/locks';

/** Does what cascades cannot. Call it with the user's row locked, just before deleting that row. */
export async function eraseCommunityData(transaction: Db, userId: string): Promise<void> {
  // Two people who leave together would each hold rows that the other's cascades need.
  await takeTurn(transaction, 'community erasure');
  await lockPostsTouchedBy(transaction, userId);
  await deleteDesertedDms(transaction, userId);
  await blankMessagesOf(transaction, userId);
}

import type { Db } from '../../db/connection';
import {
  blankMessagesOf,
  deleteDesertedDms,
  lockDmsOf,
  lockPostsTouchedBy,
} from '../../db/queries/community/erasure';

/** Does what cascades cannot. Call it with the user's row locked, just before deleting that row. */
export async function eraseCommunityData(transaction: Db, userId: string): Promise<void> {
  // Other writers lock a post or a conversation before its rows, and cascades go the other way.
  await lockPostsTouchedBy(transaction, userId);
  await lockDmsOf(transaction, userId);
  await deleteDesertedDms(transaction, userId);
  await blankMessagesOf(transaction, userId);
}

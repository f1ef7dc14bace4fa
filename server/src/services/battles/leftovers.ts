import type { DataContext } from '../../context';
import { deleteExpiredChallenges } from '../../db/queries/battles/challenges';
import { deleteSilentInstances } from '../../db/queries/battles/instances';

const FORGET_INSTANCE_AFTER_MS = 3_600_000;

export async function pruneBattleLeftovers({ db }: DataContext): Promise<void> {
  await deleteExpiredChallenges(db);
  await deleteSilentInstances(db, FORGET_INSTANCE_AFTER_MS);
}

import type { Db } from '../../db/connection';
import { holdAccount } from '../../db/queries/community/people';
import { unauthorized } from '../../errors';

/** A transaction that falls wholly before the deletion of the writer's account, or is refused. */
export function writeAs<Result>(
  db: Db,
  userId: string,
  write: (transaction: Db) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    if (!(await holdAccount(transaction, userId))) throw unauthorized();
    return write(transaction);
  });
}

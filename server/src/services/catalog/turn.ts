import type { Db } from '../../db/connection';
import { takeTurn } from '../../db/queries/locks';

/**
 * A transaction in which no other changes the catalog, or removes or restores a question. That
 * keeps every active question inside a current section.
 */
export function inCatalogTurn<Result>(db: Db, work: (transaction: Db) => Promise<Result>) {
  return db.transaction().execute(async (transaction) => {
    await takeTurn(transaction, 'catalog');
    return work(transaction);
  });
}

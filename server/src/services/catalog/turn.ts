import type { Db } from '../../db/connection';
import { inTurn } from '../../db/queries/locks';

/**
 * A transaction in which no other changes the catalog, or removes or restores a question. That
 * keeps every active question inside a current section.
 */
export function inCatalogTurn<Result>(db: Db, work: (transaction: Db) => Promise<Result>) {
  return inTurn(db, 'catalog', work);
}

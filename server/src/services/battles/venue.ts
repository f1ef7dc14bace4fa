import type { Context } from '../../context';
import type { Heartbeat } from './heartbeat';
import type { Hints } from './hints';
import type { Ledger } from './ledger';
import type { QuestionShelf } from './questionShelf';
import type { Receipts } from './receipts';

/** What the battles on one instance share. */
export interface Venue extends Context {
  heartbeat: Heartbeat;
  hints: Hints;
  ledger: Ledger;
  receipts: Receipts;
  shelf: QuestionShelf;
}

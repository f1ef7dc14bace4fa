import type { LimitFunction } from 'p-limit';
import type { Context } from '../../context';
import type { Heartbeat } from './heartbeat';
import type { Hints } from './hints';
import type { QuestionShelf } from './questionShelf';
import type { Receipts } from './receipts';

/** What the battles on one instance share. */
export interface Venue extends Context {
  heartbeat: Heartbeat;
  hints: Hints;
  receipts: Receipts;
  shelf: QuestionShelf;
  /** Holds settlements to half the pool, so that a wave of them leaves connections for answers. */
  limitSettlements: LimitFunction;
}

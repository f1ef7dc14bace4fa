import { utcDateOf } from '@certspar/core';
import type { GenerationSettings } from '../../ai/settings';
import type { Db } from '../../db/connection';
import { findModelLoad, type ModelLoad } from '../../db/queries/generation/modelCalls';

/** Growth that nobody waits for may use this much of the concurrency and of the day's budget. */
const BACKGROUND_SHARE = 0.75;
const GUEST_SHARE = 0.2;

/** Money is spent in real time, whatever the calendar clock says. */
export const budgetDay = () => utcDateOf(Date.now());

/** `urgent` means that someone is waiting for the call. */
interface Purpose {
  urgent: boolean;
  forGuest: boolean;
}

/** How many more model calls may start now. */
export class Capacity {
  private constructor(
    readonly day: string,
    private readonly load: ModelLoad,
    private readonly settings: GenerationSettings,
  ) {}

  static async read(db: Db, settings: GenerationSettings): Promise<Capacity> {
    const day = budgetDay();
    return new Capacity(day, await findModelLoad(db, day), settings);
  }

  get seats(): number {
    return this.settings.AI_CONCURRENCY;
  }

  hasSeat(urgent: boolean): boolean {
    const { underWay, inBackground } = this.load;
    return underWay < this.seats && (urgent || inBackground < this.seats * BACKGROUND_SHARE);
  }

  canAfford({ urgent, forGuest }: Purpose): boolean {
    const budget = this.settings.AI_DAILY_CALLS;
    const { spent, spentOnGuests } = this.load;
    if (forGuest && spentOnGuests >= budget * GUEST_SHARE) return false;
    return spent < (urgent ? budget : budget * BACKGROUND_SHARE);
  }

  /** Counts one more call and returns true, if there is a seat and money for it. */
  take(purpose: Purpose): boolean {
    if (!this.hasSeat(purpose.urgent) || !this.canAfford(purpose)) return false;
    this.load.underWay++;
    this.load.spent++;
    if (!purpose.urgent) this.load.inBackground++;
    if (purpose.forGuest) this.load.spentOnGuests++;
    return true;
  }
}

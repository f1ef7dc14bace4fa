/**
 * Runs work one piece at a time, in the order given. Every socket and battle has one, so it is kept
 * far smaller than a limiter from p-limit.
 */
export class Turns {
  private last: Promise<unknown> = Promise.resolve();
  private pending = 0;
  private readonly countDown = () => void this.pending--;

  get isIdle(): boolean {
    return this.pending === 0;
  }

  take<Result>(work: () => Promise<Result>): Promise<Result> {
    this.pending++;
    const result = this.last.then(work);
    this.last = result.then(this.countDown, this.countDown);
    return result;
  }
}

import { ModelFailure } from '../model';
import { toModelFailure } from './failures';

/** A signal that aborts when time runs out, or when the caller's own signal does. */
export class Deadline {
  private readonly controller = new AbortController();
  private readonly timer: NodeJS.Timeout;
  private readonly follow = () => this.controller.abort(this.outer?.reason);
  readonly signal = this.controller.signal;

  constructor(
    seconds: number,
    private readonly outer?: AbortSignal,
  ) {
    this.timer = setTimeout(() => {
      this.controller.abort(new ModelFailure('timed_out', `The model took over ${seconds} s.`));
    }, seconds * 1_000);
    if (outer?.aborted) this.follow();
    outer?.addEventListener('abort', this.follow);
  }

  restart(): void {
    this.timer.refresh();
  }

  /** What to throw for an error. The package hides why a call was aborted, or even that it was. */
  explain(error: unknown): unknown {
    return this.signal.aborted ? this.signal.reason : toModelFailure(error);
  }

  clear(): void {
    clearTimeout(this.timer);
    this.outer?.removeEventListener('abort', this.follow);
  }
}

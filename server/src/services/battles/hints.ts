import type { Bus, Channel } from '../../db/bus';

const GATHER_MS = 40;
// A hint holds under 8,000 bytes.
const MOST_IDS = 150;

const channelOf = (host: string): Channel<string[]> => `battles_${host}`;

/** Tells other instances which of their battles have changed, after the commit and in batches. */
export class Hints {
  private readonly unsent = new Map<string, Set<string>>();

  constructor(
    private readonly bus: Bus,
    private readonly ownHost: string,
  ) {}

  listen(listener: (battleIds: string[]) => Promise<void>): Promise<void> {
    return this.bus.subscribe(channelOf(this.ownHost), listener);
  }

  tell(seats: { host: string }[], battleId: string): void {
    for (const { host } of seats) {
      if (host === this.ownHost) continue;
      if (this.unsent.size === 0) setTimeout(() => this.flush(), GATHER_MS);
      const ids = this.unsent.get(host) ?? new Set();
      this.unsent.set(host, ids.add(battleId));
      if (ids.size === MOST_IDS) this.flush();
    }
  }

  private flush(): void {
    for (const [host, ids] of this.unsent) void this.bus.publish(channelOf(host), [...ids]);
    this.unsent.clear();
  }
}

import type { Player, PlayerEvents } from '../services/battles/player';
import { Turns } from '../services/battles/turns';
import type { LearnerSocket } from './hub';

/**
 * A socket as battles see it. Its lag, its silence and what has reached it are all read from
 * Engine.IO's own pings, so they need no help from the client and take none of its claims.
 */
export class SocketPlayer implements Player {
  /** Keeps its events in the order sent, and behind its claim on a seat. */
  readonly turns = new Turns();
  private lastTripMs: number;
  private earlierTripMs = Infinity;
  private pingedAt?: number;
  private heardAt = performance.now();
  private goneAt?: number;
  private delivery?: { sentAt: number; listener(): void };

  constructor(private readonly socket: LearnerSocket) {
    this.lastTripMs = socket.data.handshakeMs;
    socket.conn.on('packetCreate', ({ type }: { type: string }) => {
      if (type === 'ping') this.pingedAt = performance.now();
    });
    socket.conn.on('packet', ({ type }: { type: string }) => {
      this.heardAt = performance.now();
      if (type === 'pong') this.notePong();
    });
  }

  get userId(): string {
    return this.socket.data.userId;
  }

  get address(): string {
    return this.socket.handshake.address;
  }

  /** The lesser of two, so that one hiccup earns no credit. */
  get roundTripMs(): number {
    return Math.min(this.lastTripMs, this.earlierTripMs);
  }

  get goneForMs(): number | null {
    return this.goneAt === undefined ? null : Math.round(performance.now() - this.goneAt);
  }

  send<Event extends keyof PlayerEvents>(event: Event, payload: PlayerEvents[Event]): void {
    this.socket.emit<string>(event, payload);
  }

  onceDelivered(listener: () => void): void {
    this.delivery = { sentAt: performance.now(), listener };
  }

  noteClosed(reason: string | undefined): void {
    // A silent connection is closed only seconds later, so its absence counts from the lost ping.
    const { pingedAt = performance.now(), heardAt } = this;
    this.goneAt = Math.max(pingedAt, heardAt);
    if (reason === 'client namespace disconnect') this.confirmUpTo(heardAt - this.roundTripMs);
  }

  private notePong(): void {
    if (this.pingedAt === undefined) return;
    this.earlierTripMs = this.lastTripMs;
    this.lastTripMs = this.heardAt - this.pingedAt;
    this.confirmUpTo(this.pingedAt);
    this.pingedAt = undefined;
  }

  /** Packets arrive in order, so a reply to one vouches for all that were sent before it. */
  private confirmUpTo(moment: number): void {
    if (!this.delivery || this.delivery.sentAt > moment) return;
    this.delivery.listener();
    this.delivery = undefined;
  }
}

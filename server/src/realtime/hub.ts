import type { Server as HttpServer } from 'node:http';
import type { EventReply } from '@certspar/core';
import { Server, type DefaultEventsMap, type Socket } from 'socket.io';
import type { z } from 'zod';
import type { Context } from '../context';
import { batched } from '../db/batched';
import { notFound, rateLimited, unauthorized } from '../errors';
import { toRefusal } from '../refusals';
import { bearerToken, identifyAll } from '../services/accounts/sessions';

interface SocketData {
  userId: string;
  sessionId: string;
  /** The round trip from the server's greeting to the client's first word. */
  handshakeMs: number;
}

type Events = DefaultEventsMap;
export type LearnerSocket = Socket<Events, Events, Events, SocketData>;

interface EventRule<Payload = unknown> {
  schema: z.ZodType<Payload>;
  /** How often one account may send it. */
  perMinute: number;
  /** What it returns goes into the acknowledgement. */
  handle(socket: LearnerSocket, payload: Payload): Promise<object | undefined> | Promise<void>;
}

type SocketListener = (socket: LearnerSocket, reason?: string) => Promise<void> | void;

/** Frequent enough to notice a silent player well inside a battle's forfeit time. */
export const HEARTBEAT = { pingInterval: 2_000, pingTimeout: 3_000 } as const;
const EVENT_LIMIT_BYTES = 32 * 1024;
const HANDSHAKES = { gatherMs: 50 };

/** This instance's sockets. Only signed-in learners connect, and every event is checked here. */
export class SocketHub {
  private readonly io: Server<Events, Events, Events, SocketData>;
  private readonly rules = new Map<string, EventRule>();
  private readonly socketsByUser = new Map<string, LearnerSocket[]>();
  private readonly connectListeners: SocketListener[] = [];
  private readonly disconnectListeners: SocketListener[] = [];
  private readonly sentThisMinute = new Map<string, number>();
  private readonly minuteTimer = setInterval(() => this.sentThisMinute.clear(), 60_000).unref();
  // When another instance goes, all its learners arrive here at once.
  private readonly identify = batched(
    (tokens: string[]) => identifyAll(this.context, tokens),
    HANDSHAKES,
  );

  constructor(
    httpServer: HttpServer,
    private readonly context: Context,
  ) {
    this.io = new Server(httpServer, {
      ...HEARTBEAT,
      serveClient: false,
      maxHttpBufferSize: EVENT_LIMIT_BYTES,
      cors: { origin: context.settings.CORS_ORIGINS },
    });

    const greetedAt = new WeakMap<object, number>();
    this.io.engine.on('connection', (line: object) => greetedAt.set(line, performance.now()));
    this.io.use((socket, next) => {
      const handshakeMs = performance.now() - (greetedAt.get(socket.conn) ?? 0);
      this.admit(socket, handshakeMs).then(
        () => next(),
        (error: unknown) => {
          const { code, message } = toRefusal(error, context.log);
          next(Object.assign(new Error(message), { data: { code } }));
        },
      );
    });
    this.io.on('connection', (socket) => this.welcome(socket));
  }

  get eventNames(): string[] {
    return [...this.rules.keys()];
  }

  schemaOf(event: string): z.ZodType | undefined {
    return this.rules.get(event)?.schema;
  }

  on<Payload>(event: string, rule: EventRule<Payload>): void {
    this.rules.set(event, rule);
  }

  onConnect(listener: SocketListener): void {
    this.connectListeners.push(listener);
  }

  onDisconnect(listener: SocketListener): void {
    this.disconnectListeners.push(listener);
  }

  socketsOf(userId: string): readonly LearnerSocket[] {
    return this.socketsByUser.get(userId) ?? [];
  }

  connectedUserIds(): string[] {
    return [...this.socketsByUser.keys()];
  }

  /** Cuts the transports, which tells clients to reconnect to whichever instance is up. */
  close(): void {
    clearInterval(this.minuteTimer);
    this.disconnectListeners.length = 0;
    this.io.engine.close();
  }

  private async admit(socket: LearnerSocket, handshakeMs: number): Promise<void> {
    const { headers, auth } = socket.handshake;
    const token: unknown = auth.token ?? bearerToken(headers.authorization);
    const session = typeof token === 'string' && (await this.identify(token));
    if (!session) throw unauthorized();
    socket.data = { handshakeMs, ...session };
  }

  private welcome(socket: LearnerSocket): void {
    const { userId } = socket.data;
    this.socketsByUser.set(userId, [...this.socketsOf(userId), socket]);
    socket.onAny((event: string, ...args: unknown[]) => void this.dispatch(socket, event, args));
    socket.on('disconnect', (reason) => {
      const others = this.socketsOf(userId).filter((other) => other !== socket);
      if (others.length > 0) this.socketsByUser.set(userId, others);
      else this.socketsByUser.delete(userId);
      for (const listener of this.disconnectListeners) void this.tell(listener, socket, reason);
    });
    for (const listener of this.connectListeners) void this.tell(listener, socket);
  }

  private async tell(listener: SocketListener, socket: LearnerSocket, reason?: string) {
    try {
      await listener(socket, reason);
    } catch (error) {
      this.context.log.error({ err: error }, 'socket listener failed');
    }
  }

  private async dispatch(socket: LearnerSocket, event: string, args: unknown[]): Promise<void> {
    const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : undefined;
    const reply = await this.answer(socket, event, args[0]);
    if (typeof acknowledge === 'function') acknowledge(reply);
    else if (!reply.ok) socket.emit('event:refused', { event, error: reply.error });
  }

  private async answer(socket: LearnerSocket, event: string, sent: unknown): Promise<EventReply> {
    try {
      const rule = this.rules.get(event);
      if (!rule) throw notFound('event');
      const key = `${event} ${socket.data.userId}`;
      const count = (this.sentThisMinute.get(key) ?? 0) + 1;
      if (count > rule.perMinute * this.context.settings.RATE_LIMIT_FACTOR) throw rateLimited();
      this.sentThisMinute.set(key, count);
      const fields = await rule.handle(socket, rule.schema.parse(sent ?? {}));
      return { ok: true, ...fields };
    } catch (error) {
      const { code, message } = toRefusal(error, this.context.log);
      return { ok: false, error: { code, message } };
    }
  }
}

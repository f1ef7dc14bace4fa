import type { EventReply } from '@certspar/core';
import { io, type Socket } from 'socket.io-client';
import { appParts } from '../config/parts';
import { errorFromReply, unreachable } from './http';
import { bearerHeader, currentSession, renewSession } from './session';

const REPLY_LIMIT_MS = 8_000;
// Short, because a battle is lost after 20 seconds away.
const RETRY_MS = 2_000;

let shared: Socket | undefined;
let isWanted = false;
let retryTimer: ReturnType<typeof setTimeout> | undefined;

function presentCurrentToken(): void {
  theSocket().io.opts.extraHeaders = bearerHeader(currentSession());
}

function connect(): void {
  if (!isWanted || !currentSession()) return;
  presentCurrentToken();
  theSocket().connect();
}

function connectAfter(delayMs: number): void {
  clearTimeout(retryTimer);
  retryTimer = setTimeout(connect, delayMs);
}

function createSocket(): Socket {
  let presented = currentSession();
  const socket = io(appParts().apiUrl, {
    autoConnect: false,
    transports: ['websocket'],
    timeout: 4_000,
    reconnectionDelay: 300,
    reconnectionDelayMax: RETRY_MS,
    // A browser cannot put a header on a WebSocket, so the token also travels here.
    auth: (send) => {
      presented = currentSession();
      send({ token: presented?.accessToken });
    },
  });
  socket.io.on('reconnect_attempt', presentCurrentToken);
  // Socket.IO gives up on a hanging attempt without closing it, and a browser holds every later
  // attempt back behind that one.
  const closeAttempt = () => socket.io.engine?.transport.close();
  socket.io.on('error', closeAttempt).on('close', closeAttempt);

  // Socket.IO retries a lost connection by itself, but not one that the server refused or ended.
  socket.on('connect_error', async (error: Error & { data?: { code?: string } }) => {
    if (socket.active) return;
    const stale = error.data?.code === 'unauthorized' && presented;
    const renewed = stale && (await renewSession(stale).catch(() => null));
    connectAfter(renewed ? 0 : RETRY_MS);
  });
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') connectAfter(0);
  });
  return socket;
}

function theSocket(): Socket {
  return (shared ??= createSocket());
}

/** Connects now, without waiting out a retry delay, and stays connected until `closeSocket`. */
export function openSocket(): void {
  isWanted = true;
  if (theSocket().connected) return;
  theSocket().disconnect();
  connect();
}

export function closeSocket(): void {
  isWanted = false;
  clearTimeout(retryTimer);
  shared?.disconnect();
}

export function isSocketConnected(): boolean {
  return theSocket().connected;
}

/** Listens across reconnections, to `connect` and `disconnect` too. Returns the way to stop. */
export function onSocketEvent<Payload>(event: string, listener: (payload: Payload) => void) {
  theSocket().on(event, listener);
  return () => void theSocket().off(event, listener);
}

/** Sends now or fails. Nothing waits in a buffer to arrive after its moment has passed. */
export async function sendEvent<Fields = object>(event: string, payload = {}): Promise<Fields> {
  const socket = theSocket();
  if (!socket.connected) throw unreachable();
  const reply: EventReply<Fields> = await socket
    .timeout(REPLY_LIMIT_MS)
    .emitWithAck(event, payload)
    .catch(() => Promise.reject(unreachable()));
  if (!reply.ok) throw errorFromReply(0, reply);
  return reply;
}

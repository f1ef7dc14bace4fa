import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

const GRACE_MS = 5_000;

/** Keeps any one connection from holding up a shutdown. Calls in hand get a few seconds to finish. */
export function drainOnClosing(api: FastifyInstance, closing: AbortSignal): void {
  const connections = new Set<Socket>();
  api.server.on('connection', (socket) => {
    connections.add(socket);
    socket.once('close', () => connections.delete(socket));
  });

  api.addHook('onResponse', (request, _, done) => {
    if (closing.aborted) request.socket.end();
    done();
  });

  // Node closes only idle connections: not one opened in advance and never used, nor a WebSocket.
  api.addHook('preClose', (done) => {
    setTimeout(() => connections.forEach((socket) => socket.destroy()), GRACE_MS).unref();
    done();
  });
}

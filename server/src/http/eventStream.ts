import { PassThrough } from 'node:stream';
import type { FastifyReply } from 'fastify';

/** Answers with server-sent events for as long as `write` runs. */
export async function sendEvents(
  reply: FastifyReply,
  closing: AbortSignal,
  write: (listener: { send(event: object): void; gone: AbortSignal }) => Promise<void>,
): Promise<FastifyReply> {
  const connection = new AbortController();
  const hangUp = () => connection.abort();
  if (reply.raw.destroyed || closing.aborted) hangUp();
  reply.raw.once('close', hangUp);
  closing.addEventListener('abort', hangUp);

  const events = new PassThrough();
  // The last two keep proxies from holding the words back.
  reply.headers({
    'content-type': 'text/event-stream; charset=utf-8',
    'cache-control': 'no-store, no-transform',
    'x-accel-buffering': 'no',
  });
  reply.send(events);
  try {
    const send = (event: object) => events.write(`data: ${JSON.stringify(event)}\n\n`);
    await write({ send, gone: connection.signal });
  } finally {
    closing.removeEventListener('abort', hangUp);
    events.end();
  }
  return reply;
}

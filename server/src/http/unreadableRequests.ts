import { STATUS_CODES } from 'node:http';
import type { Duplex } from 'node:stream';
import type { ErrorReply } from '@certspar/core';
import { invalidInput, Refusal } from '../errors';

const REFUSALS: Record<string, Refusal> = {
  HPE_HEADER_OVERFLOW: new Refusal(431, 'too_large', 'That address or its headers are too long.'),
  ERR_HTTP_REQUEST_TIMEOUT: new Refusal(408, 'too_slow', 'That took too long to send. Try again.'),
};

/** Gives the usual error shape to a request that Node turns down before any route sees it. */
export function refuseUnreadableRequest(error: { code: string }, socket: Duplex): void {
  const { status, code, message } = REFUSALS[error.code] ?? invalidInput('That is not valid HTTP.');
  const body = JSON.stringify({ error: { code, message } } satisfies ErrorReply);
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'connection: close',
    'content-type: application/json',
    `content-length: ${body.length}`,
  ];
  if (socket.writable) socket.write([...head, '', body].join('\r\n'));
  socket.destroy();
}

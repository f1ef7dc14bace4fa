import { sumOf } from '@certspar/core';
import type { onRequestAsyncHookHandler } from 'fastify';
import { rateLimited } from '../errors';
import { learnerOf } from './access';

// In uploads of the largest size. The app shrinks its own to far less.
const ACCOUNT_SHARE = 2;
const INSTANCE_SHARE = 16;

/** Uploads wait in memory, so one is refused unread when too many bytes are already on their way. */
export function uploadBudget(largestBytes: number): onRequestAsyncHookHandler {
  const underWay = new Set<{ userId: string; bytes: number }>();
  const share = (uploads: { bytes: number }[]) =>
    sumOf(uploads, ({ bytes }) => bytes) / largestBytes;

  return async (request, reply) => {
    if (reply.raw.closed) return;
    const declared = Number(request.headers['content-length'] ?? largestBytes);
    const upload = { userId: learnerOf(request).id, bytes: Math.min(declared, largestBytes) };
    const all = [...underWay, upload];
    const own = all.filter(({ userId }) => userId === upload.userId);
    if (share(own) > ACCOUNT_SHARE || share(all) > INSTANCE_SHARE) {
      throw rateLimited('Too many photos are being sent at once. Try again in a moment.');
    }
    underWay.add(upload);
    reply.raw.once('close', () => underWay.delete(upload));
  };
}

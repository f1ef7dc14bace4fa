import { createHmac } from 'node:crypto';
import type { Context } from '../context';

/** For what is too easily guessed to hide behind a plain hash, such as a code or an address. */
export function keyedHash({ settings }: Context, text: string): Buffer {
  return createHmac('sha256', settings.AUTH_SECRET).update(text).digest();
}

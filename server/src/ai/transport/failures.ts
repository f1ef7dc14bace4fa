import type { APIError } from 'openai';
import { ModelFailure } from '../model';

const DENIED = [401, 402, 403, 404];
const PASSING = [408, 409, 429];

/** The status and headers of the reply that an error of the package stands for, if any. */
export const replyBehind = (error: unknown): Partial<APIError> =>
  error instanceof Error ? error : {};

export function toModelFailure(error: unknown): ModelFailure {
  if (error instanceof ModelFailure) return error;
  const message = error instanceof Error ? error.message : String(error);
  const { status } = replyBehind(error);
  if (status === undefined || status >= 500 || PASSING.includes(status)) {
    return new ModelFailure('unreachable', message);
  }
  // A server's words about a wrong key may quote the key.
  return DENIED.includes(status)
    ? new ModelFailure('denied', `${status}: check AI_BASE_URL, AI_MODEL and AI_API_KEY.`)
    : new ModelFailure('refused', message);
}

import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import type { BaseLogger } from 'pino';
import { ZodError } from 'zod';
import { namesDeletedUser } from './db/deletedUser';
import { isDatabaseOutage } from './db/outage';
import { invalidInput, notFound, Refusal } from './errors';

const HTTP_ERROR_CODES: Record<number, string> = { 413: 'too_large', 415: 'unsupported_type' };

function invalidField(path: string | undefined, message = 'This is not valid.'): Refusal {
  return invalidInput(path ? `${path}: ${message}` : message);
}

/** What a caller is told about any error, over HTTP or a socket. Unexpected ones are logged. */
export function toRefusal(error: unknown, log: Pick<BaseLogger, 'error'>): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof ZodError) {
    const [issue] = error.issues;
    return invalidField(issue?.path.join('.'), issue?.message);
  }
  if (hasZodFastifySchemaValidationErrors(error)) {
    const [issue] = error.validation;
    return invalidField(issue?.instancePath.slice(1).replaceAll('/', '.'), issue?.message);
  }
  if (error instanceof Error && 'statusCode' in error && Number(error.statusCode) < 500) {
    const status = Number(error.statusCode);
    return new Refusal(status, HTTP_ERROR_CODES[status] ?? 'invalid_input', error.message);
  }
  if (namesDeletedUser(error)) return notFound('account');
  log.error({ err: error }, 'call failed');
  return isDatabaseOutage(error)
    ? new Refusal(503, 'unavailable', 'Certspar is briefly unavailable. Try again in a moment.')
    : new Refusal(500, 'internal', 'Something went wrong on our side. Try again.');
}

import { pino, type DestinationStream, type Logger } from 'pino';

/**
 * JSON logs that list their fields instead of dumping objects: a request's headers and query, and a
 * database error's row values, can hold secrets and personal data.
 */
export function createLog(level: string, destination?: DestinationStream): Logger {
  const serializers = {
    req: (request: { method: string; routeOptions: { url?: string } }) => ({
      method: request.method,
      route: request.routeOptions.url,
    }),
    err: (error: Error & { code?: string }) => ({
      type: error.name,
      code: error.code,
      message: error.message,
      stack: error.stack,
    }),
  };
  return pino({ level, serializers }, destination);
}

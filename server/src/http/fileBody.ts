import { z } from 'zod';

/** The part of a route's schema that takes a file's bytes as the whole body. */
export const fileBody = (mediaTypes: string[]) => ({
  consumes: mediaTypes,
  body: z
    .custom<Buffer>(Buffer.isBuffer, 'Send the file as the body of the request.')
    .meta({ type: 'string', format: 'binary' }),
});

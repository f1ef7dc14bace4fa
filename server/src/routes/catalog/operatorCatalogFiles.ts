import { catalogFormatSchema, catalogReportSchema, certIdSchema } from '@certspar/core';
import { z } from 'zod';
import type { Routes } from '../../http/createApi';
import { fileBody } from '../../http/fileBody';
import { exportCatalog, importCatalog } from '../../services/catalog/transfer';

const MEDIA_TYPES = { csv: 'text/csv', jsonl: 'application/x-ndjson' };
const FILE_LIMIT_BYTES = 8 * 1024 * 1024;

export const operatorCatalogFileRoutes: Routes = (api, context) => {
  const config = { access: 'operator' } as const;
  const mediaTypes = Object.values(MEDIA_TYPES);

  api.removeAllContentTypeParsers();
  api.addContentTypeParser(mediaTypes, { parseAs: 'buffer' }, (_, body, done) => done(null, body));

  api.post(
    '/v1/operator/catalog',
    {
      config,
      bodyLimit: FILE_LIMIT_BYTES,
      schema: {
        summary: `Import the body, all or nothing. Send it as ${mediaTypes.join(' or ')}`,
        ...fileBody(mediaTypes),
        // Strict, since a misspelt dry run would be a real one.
        querystring: z.strictObject({ dryRun: z.stringbool().default(false) }),
        response: { 200: catalogReportSchema },
      },
    },
    ({ body, mediaType, query }) => {
      const format = mediaType === MEDIA_TYPES.csv ? 'csv' : 'jsonl';
      return importCatalog(context, body, { format, ...query });
    },
  );

  api.get(
    '/v1/operator/catalog',
    {
      config,
      schema: {
        summary: 'Export the catalog, or one certification',
        querystring: z.object({
          format: catalogFormatSchema.default('jsonl'),
          certId: certIdSchema.optional(),
        }),
      },
    },
    async ({ query }, reply) => {
      const file = await exportCatalog(context, query);
      return reply
        .type(`${MEDIA_TYPES[query.format]}; charset=utf-8`)
        .header('content-disposition', `attachment; filename="catalog.${query.format}"`)
        .send(file);
    },
  );
};

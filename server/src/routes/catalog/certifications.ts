import {
  certificationPageSchema,
  certificationQuerySchema,
  certParamsSchema,
  syllabusSchema,
} from '@certspar/core';
import type { Routes } from '../../http/createApi';
import { requireSyllabus } from '../../services/catalog/lookup';
import { createCatalogSearch } from '../../services/catalog/search';

export const certificationRoutes: Routes = (api, context) => {
  const search = createCatalogSearch(context);
  const config = { access: 'guest' } as const;

  api.get(
    '/v1/certifications',
    {
      config,
      schema: {
        summary: 'Search by name, code or alias; with no query, the fullest banks come first',
        querystring: certificationQuerySchema,
        response: { 200: certificationPageSchema },
      },
    },
    ({ query }) => search(query),
  );

  api.get(
    '/v1/certifications/:id',
    {
      config,
      schema: {
        summary: 'A certification with its syllabus',
        params: certParamsSchema,
        response: { 200: syllabusSchema },
      },
    },
    ({ params }) => requireSyllabus(context.db, params.id),
  );
};

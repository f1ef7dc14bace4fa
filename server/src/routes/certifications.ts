import {
  certificationPageSchema,
  certificationQuerySchema,
  certParamsSchema,
  syllabusSchema,
} from '@certspar/core';
import type { Routes } from '../http/createApi';
import { requireSyllabus, searchCatalog } from '../services/catalog/lookup';

export const certificationRoutes: Routes = (api, { db }) => {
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
    ({ query }) => searchCatalog(db, query),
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
    ({ params }) => requireSyllabus(db, params.id),
  );
};

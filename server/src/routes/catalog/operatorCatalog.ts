import {
  catalogChangeSchema,
  catalogEntrySchema,
  catalogListQuerySchema,
  catalogListSchema,
  catalogReportSchema,
  certParamsSchema,
} from '@certspar/core';
import type { Routes } from '../../http/createApi';
import { addCertification, editCertification, requireEntry } from '../../services/catalog/editing';
import { listCatalog } from '../../services/catalog/search';

export const operatorCatalogRoutes: Routes = (api, context) => {
  const config = { access: 'operator' } as const;

  api.get(
    '/v1/operator/certifications',
    {
      config,
      schema: {
        summary: 'Every certification that matches, inactive ones too',
        querystring: catalogListQuerySchema,
        response: { 200: catalogListSchema },
      },
    },
    ({ query }) => listCatalog(context, query.q),
  );

  api.post(
    '/v1/operator/certifications',
    {
      config,
      schema: {
        summary: 'Add a certification, which needs a name, an issuer and sections',
        body: catalogChangeSchema,
        response: { 201: catalogReportSchema },
      },
    },
    async ({ body }, reply) => reply.status(201).send(await addCertification(context, body)),
  );

  api.get(
    '/v1/operator/certifications/:id',
    {
      config,
      schema: {
        summary: 'All that the catalog holds on a certification',
        params: certParamsSchema,
        response: { 200: catalogEntrySchema },
      },
    },
    ({ params }) => requireEntry(context, params.id),
  );

  api.patch(
    '/v1/operator/certifications/:id',
    {
      config,
      schema: {
        summary: 'Edit, deactivate or reactivate a certification, or replace its syllabus',
        params: certParamsSchema,
        body: catalogChangeSchema.omit({ id: true }),
        response: { 200: catalogReportSchema },
      },
    },
    ({ params, body }) => editCertification(context, { ...body, id: params.id }),
  );
};

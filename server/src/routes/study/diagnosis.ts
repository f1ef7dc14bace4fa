import { certParamsSchema, diagnosisReplySchema } from '@certspar/core';
import { learnerOf } from '../../http/access';
import type { Routes } from '../../http/createApi';
import { readDiagnosis } from '../../services/study/diagnosis';

export const diagnosisRoutes: Routes = (api, { db }) => {
  api.get(
    '/v1/certifications/:id/diagnosis',
    {
      config: { access: 'learner' },
      schema: {
        summary: "The diagnosis after the learner's latest finished set, or null before the first",
        params: certParamsSchema,
        response: { 200: diagnosisReplySchema },
      },
    },
    (request) => readDiagnosis(db, { userId: learnerOf(request).id, certId: request.params.id }),
  );
};

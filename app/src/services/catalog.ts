import type { CertificationPage } from '@certspar/core';
import { callApi } from './api';

export const fetchCertifications = (q: string, cursor: string | undefined) =>
  callApi<CertificationPage>({ url: '/v1/certifications', params: { q, cursor } });

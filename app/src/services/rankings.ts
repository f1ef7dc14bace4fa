import type { Rankings, SeasonChoice } from '@certspar/core';
import { callApi } from './api';

export const fetchRankings = (certId: string, season: SeasonChoice) =>
  callApi<Rankings>({
    url: `/v1/certifications/${encodeURIComponent(certId)}/rankings`,
    params: { season },
  });

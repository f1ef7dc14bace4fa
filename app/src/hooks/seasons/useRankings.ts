import type { Rankings, SeasonChoice } from '@certspar/core';
import { fetchRankings } from '../../services/rankings';
import { useLearner } from '../useLearner';
import { useServerData, type Loadable } from '../useServerData';

// Other people's battles move the table, and the week can turn while it is open.
const REFRESH_MS = 60_000;

export function useRankings(certId: string, season: SeasonChoice): Loadable<Rankings> {
  const { targetCertId } = useLearner();
  return useServerData(['rankings', certId, season], () => fetchRankings(certId, season), {
    keepOffline: certId === targetCertId,
    pollMs: REFRESH_MS,
  });
}

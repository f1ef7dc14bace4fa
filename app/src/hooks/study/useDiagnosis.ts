import { currentSuggestions } from '@certspar/core';
import { fetchDiagnosis } from '../../services/study';
import { useStudyProgress } from '../practice/useStudyProgress';
import { useLearner } from '../useLearner';
import { useServerData } from '../useServerData';

/** The model may still be writing when the screen opens. */
const POLL_MS = 10_000;

/** The figures that Home shows, which hold offline, and the model's words once there are any. */
export function useDiagnosis() {
  const certId = useLearner().targetCertId;
  const progress = useStudyProgress();
  const stored = useServerData(['diagnosis', certId], () => fetchDiagnosis(certId), {
    keepOffline: true,
    pollMs: POLL_MS,
  });
  const data = progress.data && {
    sections: progress.data.sections,
    suggestions: currentSuggestions(progress.data, stored.data?.diagnosis),
  };
  return { ...progress, data };
}

import { useEffect } from 'react';
import { onComeback } from '../../services/connectivity';
import { keepSending } from '../../store/practice/outbox';
import { carryOverTrial } from '../../store/practice/useTrialStore';
import { useLearner } from '../useLearner';
import { useOfflinePack } from './useOfflinePack';

/** Keeps the outbox going out and the offline pack coming in, whichever screen is showing. */
export function useStudySync(): void {
  const { id, targetCertId } = useLearner();
  useOfflinePack();

  useEffect(() => {
    void carryOverTrial(id);
    const sender = keepSending({ id, targetCertId });
    const stopListening = onComeback(sender.sendNow);
    return () => {
      stopListening();
      sender.stop();
    };
  }, [id, targetCertId]);
}

import { randomUUID } from 'expo-crypto';
import { openTrial, useTrialStore } from '../../store/practice/useTrialStore';
import { useDraw } from './useDraw';

/** Opens the device's trial for this certification. */
export function useTrial(certId: string) {
  const start = useDraw(() => openTrial(certId, randomUUID()));
  const trial = useTrialStore((state) => state.trial);
  return { start, trial: start.data && trial };
}

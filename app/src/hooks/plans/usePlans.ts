import type { PlanPrice } from '@certspar/core';
import { useMutation } from '@tanstack/react-query';
import { appParts } from '../../config/parts';
import { cancelRenewal, type Standing } from '../../services/membership';
import { queryClient } from '../../services/queryClient';
import { useLearner } from '../useLearner';
import { useServerData, type Loadable } from '../useServerData';
import { PLANS_KEY, syncPlan } from './usePlanSync';

export interface Plans extends Standing {
  /** Empty when nothing can be bought. */
  prices: PlanPrice[];
}

export const reloadPlans = () => queryClient.invalidateQueries({ queryKey: [PLANS_KEY, 'prices'] });

export function usePlans(): Loadable<Plans> {
  const { id } = useLearner();
  async function load() {
    const [standing, prices = []] = await Promise.all([
      syncPlan(id),
      appParts().billing?.getPlans(),
    ]);
    return { ...standing, prices };
  }
  return useServerData([PLANS_KEY, 'prices'], load, { keepOffline: true });
}

export function useCancelRenewal() {
  return useMutation({ mutationFn: cancelRenewal, onSuccess: reloadPlans });
}

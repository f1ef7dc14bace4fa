import { useQuery } from '@tanstack/react-query';
import { appParts } from '../../config/parts';
import { fetchStanding, type Standing } from '../../services/membership';
import { queryClient } from '../../services/queryClient';
import { useAccountStore } from '../../store/useAccountStore';
import { useLearner } from '../useLearner';

export const PLANS_KEY = 'plans';

/** A change of plan moves every limit, so all that was fetched under the old one is read anew. */
export async function syncPlan(userId: string): Promise<Standing> {
  const standing = await fetchStanding(userId);
  const { plan, planInterval, trialEndsAt } = standing.membership;
  const { user, receiveUser } = useAccountStore.getState();
  if (user?.id === userId && (user.plan !== plan || user.planInterval !== planInterval)) {
    receiveUser({ ...user, plan, planInterval, trialEndsAt });
    void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== PLANS_KEY });
  }
  return standing;
}

/** Brings the server up to date with the store whenever the app starts or comes back. */
export function usePlanSync(): void {
  const { id } = useLearner();
  useQuery({
    queryKey: [PLANS_KEY, 'standing'],
    queryFn: () => syncPlan(id),
    enabled: appParts().billing !== undefined,
  });
}

import { fetchBattleResult, fetchBattles } from '../../services/battles';
import { usePagedData, useServerData } from '../useServerData';

export const battleResultKey = (battleId: string) => ['battle', battleId];

export const useBattleResult = (battleId: string) =>
  useServerData(battleResultKey(battleId), () => fetchBattleResult(battleId));

export const useRecentBattles = () => usePagedData(['battles'], fetchBattles);

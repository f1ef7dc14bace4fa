export function useBattleWatch(): void {}

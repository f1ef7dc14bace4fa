export type BattleTables = Record<never, never>;

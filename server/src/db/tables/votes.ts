export type VoteTables = Record<never, never>;

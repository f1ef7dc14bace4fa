export type SeasonTables = Record<never, never>;

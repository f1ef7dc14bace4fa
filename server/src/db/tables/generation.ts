export type GenerationTables = Record<never, never>;

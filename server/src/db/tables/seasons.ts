import type { Generated, GeneratedAlways } from 'kysely';

/** What names a season in every table. */
export interface SeasonKey {
  certId: string;
  isoWeek: string;
}

export interface SeasonTables {
  rankEntries: SeasonKey & {
    id: GeneratedAlways<number>;
    userId: string | null;
    rating: number;
    wins: Generated<number>;
    losses: Generated<number>;
    draws: Generated<number>;
  };
  ratingChanges: SeasonKey & {
    battleId: string;
    userId: string;
    position: GeneratedAlways<number>;
    startedAt: Date;
    before: number;
    after: number;
  };
  /** Written only by the trigger on `rankEntries`. */
  ratingCounts: SeasonKey & { rating: number; slot: GeneratedAlways<number>; players: number };
}

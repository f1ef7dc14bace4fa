import type { Diagnosis, LocalDate, ReviewStep, Suggestion } from '@certspar/core';
import type { Generated, JSONColumnType } from 'kysely';

export interface StudyTables {
  aiExchanges: {
    id: Generated<string>;
    userId: string;
    questionId: string;
    clientId: string | null;
    state: Generated<'writing' | 'answered' | 'interrupted'>;
    text: string | null;
    answer: string | null;
    askedAt: Date;
    askedOn: LocalDate;
    renewedAt: Generated<Date>;
  };
  diagnoses: {
    userId: string;
    certId: string;
    sectionAccuracy: JSONColumnType<Diagnosis['sectionAccuracy']>;
    weakestSectionId: string | null;
    suggestions: JSONColumnType<Suggestion[]>;
    computedAt: Date;
    computedOn: LocalDate;
    runs: Generated<number>;
  };
  cardStates: {
    userId: string;
    termId: string;
    known: boolean;
    markedAt: Date;
    step: ReviewStep | null;
  };
}

import type { BankTally, Question } from '@certspar/core';
import type { Generated } from 'kysely';

export interface QuestionTables {
  questions: {
    id: Generated<string>;
    certId: string;
    sectionId: string;
    topic: string;
    stem: string;
    choices: string[];
    correctIndex: number;
    explanation: string;
    whyWrong: (string | null)[];
    short: boolean;
    battleOnly: Generated<boolean>;
    status: Generated<Question['status']>;
    goodVotes: Generated<number>;
    badVotes: Generated<number>;
    keyGroup: Generated<string>;
    longestPoints: Generated<number>;
    shortestPoints: Generated<number>;
    model: string;
    promptVersion: string;
    syllabusVersion: string | null;
    createdAt: Generated<Date>;
  };
  /** Written only by the triggers on questions. A bank with no questions yet has no row. */
  banks: BankTally & { certId: string; version: number; practiceCount: number; peakCount: number };
  glossaryTerms: {
    id: Generated<string>;
    certId: string;
    term: string;
    definition: string;
    foldedTerm: string;
    foldedDefinition: Generated<string>;
  };
}

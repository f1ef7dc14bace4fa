import type { BankTally, Question, Slot } from '@certspar/core';
import type { Generated } from 'kysely';

export interface QuestionTables {
  questions: {
    id: Generated<string>;
    certId: string;
    slot: Generated<number>;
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
  /** These two are written only by the triggers on questions. An empty bank has no rows. */
  banks: BankTally & { certId: string; version: number; practiceCount: number; peakCount: number };
  bankTopics: BankTally & Slot & { certId: string; published: number; practiceCount: number };
  glossaryTerms: {
    id: Generated<string>;
    certId: string;
    term: string;
    definition: string;
    foldedTerm: string;
    foldedDefinition: Generated<string>;
  };
}

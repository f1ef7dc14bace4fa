import type { AttemptMode, LocalDate } from '@certspar/core';
import type { Generated } from 'kysely';

export interface PracticeTables {
  practiceSessions: {
    userId: string;
    id: string;
    certId: string;
    sectionId: string | null;
    questionIds: string[];
    drawnOffline: boolean;
    startedAt: Date;
    startedOn: LocalDate;
    finishedAt: Date | null;
    turn: number | null;
  };
  attempts: {
    userId: string;
    id: string;
    questionId: string;
    certId: string;
    sectionId: string;
    sessionId: string | null;
    guestId: string | null;
    claimedMode: AttemptMode;
    mode: AttemptMode;
    choiceIndex: number | null;
    correct: boolean;
    ms: number;
    answeredAt: Date;
    answeredOn: LocalDate;
  };
  reviewItems: {
    userId: string;
    questionId: string;
    certId: string;
    stage: number;
    dueAt: Date;
    dueOn: LocalDate;
  };
  dailyQuestions: {
    questionId: string;
    date: LocalDate;
    certId: string;
    replaced: Generated<boolean>;
  };
  /** This and the next two are written only by the triggers on attempts. */
  seenQuestions: { userId: string; certId: string; block: number; bits: string };
  studyDays: { userId: string; date: LocalDate; practiceQuestions: number };
  attemptTotals: { userId: string; mode: AttemptMode; answered: number; correct: number };
}

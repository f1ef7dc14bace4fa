import type { Syllabus } from '@certspar/core';

// The facts that go with each prompt. They are sent as JSON, so that text from a syllabus or from
// an earlier reply stays apart from the instructions.

export function describeExam({ id, name, issuer, syllabusVersion, language }: Syllabus) {
  return { id, name, issuer, syllabusVersion, language };
}

interface Brief {
  certification: ReturnType<typeof describeExam>;
}

export interface WriteBrief extends Brief {
  assignments: { section: string; topic: string; style: 'recall' | 'scenario'; angle: string }[];
  /** The beginnings of stems that the bank already has. */
  existingStems: string[];
}

export interface RewriteBrief extends Brief {
  questions: {
    number: number;
    stem: string;
    answer: string;
    answerLength: number;
    tooShort: string[];
  }[];
}

export interface SolveBrief extends Brief {
  questions: { number: number; stem: string; choices: string[] }[];
}

export interface DefineBrief extends Brief {
  sections: { name: string; topics: string[] }[];
  existingTerms: string[];
}

import {
  diagnosisReplySchema,
  flashcardListSchema,
  glossarySchema,
  type CardMark,
} from '@certspar/core';
import { callChecked } from './api';

export const fetchGlossary = (certId: string) =>
  callChecked(glossarySchema, { url: `/v1/certifications/${certId}/glossary` });

export const fetchDiagnosis = (certId: string) =>
  callChecked(diagnosisReplySchema, { url: `/v1/certifications/${certId}/diagnosis` });

export const fetchFlashcards = (onlyAs: string, certId: string) =>
  callChecked(flashcardListSchema, { url: `/v1/certifications/${certId}/flashcards`, onlyAs });

export const postCardMarks = (onlyAs: string, marks: CardMark[]) =>
  callChecked(flashcardListSchema, {
    method: 'POST',
    url: '/v1/flashcard-marks',
    data: { marks },
    onlyAs,
  });

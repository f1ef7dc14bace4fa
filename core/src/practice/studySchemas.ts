import { z } from 'zod';
import { userSchema } from '../account/schemas';
import { certIdSchema, sectionSchema } from '../catalog/schemas';
import { pageOf, placeAndIdCursor } from '../common/paging';
import { idSchema, instantSchema, localDateSchema } from '../common/schemas';
import { bankStatusSchema, choiceIndexSchema, questionSchema } from '../questions/schemas';
import { voteValueSchema } from '../votes/schemas';

/** What a device holds for use offline: questions to draw from, and days ahead of today. */
export const OFFLINE_PACK = { questions: 50, daysAhead: 3, mostHeldIds: 200 } as const;

/** Due items are counted, listed and cached this many at a time. */
export const REVIEW_PAGE_SIZE = 100;

const weeklyUsageSchema = z.object({
  isoWeek: z.string(),
  practiceQuestions: z.int(),
  sectionPracticeUsed: z.int(),
});
export type WeeklyUsage = z.infer<typeof weeklyUsageSchema>;

/** Null means no limit. */
const allowanceSchema = z.object({
  questionsLeft: z.int().nullable(),
  sectionPracticesLeft: z.int().nullable(),
  resetsOn: z.iso.date(),
});
export type Allowance = z.infer<typeof allowanceSchema>;

export const usageReplySchema = weeklyUsageSchema.extend({
  userId: idSchema,
  ...allowanceSchema.shape,
});
export type UsageReply = z.infer<typeof usageReplySchema>;

const weightedSectionSchema = sectionSchema.pick({ id: true, name: true, weight: true });

const sectionScoreSchema = weightedSectionSchema.extend({ answered: z.int(), correct: z.int() });
export type SectionScore = z.infer<typeof sectionScoreSchema>;

export const certScopeSchema = z.object({ certId: certIdSchema.optional() });

export const studyOverviewSchema = userSchema
  .pick({ streak: true, lastStudyDate: true, freezeUsedWeek: true })
  .extend({
    certId: certIdSchema,
    now: instantSchema,
    today: localDateSchema,
    /** This week's. */
    studyDates: z.array(localDateSchema),
    usage: weeklyUsageSchema,
    /** The section of an unfinished Section Practice. */
    openSectionId: idSchema.nullable(),
    /** The unfinished sets, which tell a device whether one that it holds has gone on elsewhere. */
    openSets: z.array(z.object({ id: idSchema, answered: z.int() })),
    /** Counted no further than one page. */
    reviewsDue: z.int(),
    /** The syllabus in order, with the learner's latest attempts in each section. */
    sections: z.array(sectionScoreSchema),
    /** Today's answer to the Daily Question. */
    dailyAnswer: z
      .object({ questionId: idSchema, choiceIndex: choiceIndexSchema, correct: z.boolean() })
      .nullable(),
    /** These two tell a device whether its offline pack still holds. */
    bankVersion: z.int(),
    attemptCount: z.int(),
  });
export type StudyOverview = z.infer<typeof studyOverviewSchema>;

const reviewQuestionSchema = questionSchema.extend({
  /** Missed in a battle and kept for battles, so no device may store it. */
  battleOnly: z.boolean().optional(),
});
export type ReviewQuestion = z.infer<typeof reviewQuestionSchema>;

const reviewItemSchema = z.object({
  userId: idSchema,
  questionId: idSchema,
  stage: z.int(),
  dueAt: z.iso.datetime(),
  dueOn: z.iso.date(),
  question: reviewQuestionSchema,
});
export type ReviewItem = z.infer<typeof reviewItemSchema>;

export const reviewQuerySchema = certScopeSchema.extend({
  cursor: placeAndIdCursor(localDateSchema),
});
export type ReviewQuery = z.infer<typeof reviewQuerySchema>;
export const reviewPageSchema = pageOf(reviewItemSchema);

export const packRequestSchema = z.object({
  certId: certIdSchema,
  /** The questions of the sets that the device holds. */
  heldIds: z.array(idSchema).max(OFFLINE_PACK.mostHeldIds).default([]),
  /** The learner is waiting, so an empty bank should be written now. */
  fillsEmptyBank: z.boolean().optional(),
});
export type PackRequest = z.infer<typeof packRequestSchema>;

export const offlinePackSchema = studyOverviewSchema
  .pick({ certId: true, today: true, bankVersion: true, attemptCount: true })
  .extend({
    /** With the size of each in the whole bank, and how much of that the learner has seen. */
    sections: z.array(weightedSectionSchema.extend({ size: z.int(), seen: z.int() })),
    questions: z.array(questionSchema),
    /** Those of `questions` that the learner has met. */
    seenIds: z.array(idSchema),
    /** Due now or in the days ahead. */
    reviews: z.array(reviewItemSchema),
    dailies: z.array(z.object({ date: z.iso.date(), question: questionSchema })),
    /** Those of `heldIds` that have been removed. */
    removedIds: z.array(idSchema),
    /** How that writing is going, if `fillsEmptyBank` asked for it. */
    bank: bankStatusSchema.optional(),
  });
export type OfflinePack = z.infer<typeof offlinePackSchema>;

export const answeredQuestionSchema = questionSchema.extend({ vote: voteValueSchema.nullable() });
export type AnsweredQuestion = z.infer<typeof answeredQuestionSchema>;

import { z } from 'zod';
import { personSchema } from '../account/schemas';
import { certIdSchema } from '../catalog/schemas';
import { pageOf } from '../common/paging';
import { idSchema, instantSchema } from '../common/schemas';
import { choiceIndexSchema, questionSchema } from '../questions/schemas';

/** The first player's value, then the second's. */
const pairOf = <Item extends z.ZodType>(item: Item) => z.tuple([item, item]);
const sideSchema = z.literal([0, 1]);

/** A friendly battle is a challenge or a rematch. Only a ranked one is rated. */
const battleKindSchema = z.enum(['quick', 'ranked', 'friendly']);
export type BattleKind = z.infer<typeof battleKindSchema>;

export const battleRefSchema = z.object({ battleId: idSchema });
export type BattleRef = z.infer<typeof battleRefSchema>;

export const battleStartSchema = battleRefSchema.extend({
  certId: certIdSchema,
  certName: z.string(),
  kind: battleKindSchema,
  /** Null for a deleted account. */
  playerIds: pairOf(idSchema.nullable()),
  players: pairOf(personSchema.omit({ id: true })),
  /** The reader's own place in every pair. */
  side: sideSchema,
});
export type BattleStart = z.infer<typeof battleStartSchema>;

export const battleQuestionSchema = battleRefSchema.extend({
  questionIndex: z.int(),
  question: questionSchema.pick({ id: true, stem: true, choices: true }),
  remainingMs: z.int(),
});
export type BattleQuestion = z.infer<typeof battleQuestionSchema>;

export const battleAnswerSchema = battleRefSchema.extend({
  questionId: idSchema,
  choiceIndex: choiceIndexSchema,
});
export type BattleAnswer = z.infer<typeof battleAnswerSchema>;

/** The answer that stands. It does not say whether that is right. */
export const answerReceiptSchema = battleAnswerSchema.extend({ ms: z.int() });
export type AnswerReceipt = z.infer<typeof answerReceiptSchema>;

const scoredAnswerSchema = z.object({
  choiceIndex: choiceIndexSchema,
  ms: z.int(),
  correct: z.boolean(),
  points: z.int(),
});
export type ScoredAnswer = z.infer<typeof scoredAnswerSchema>;

const revealSchema = z.object({
  correctIndex: choiceIndexSchema,
  answers: pairOf(scoredAnswerSchema.nullable()),
});
export type Reveal = z.infer<typeof revealSchema>;

export const battleProgressSchema = battleRefSchema.extend({
  version: z.int(),
  phase: z.enum(['countdown', 'question', 'reveal']),
  questionIndex: z.int(),
  /** Until this phase ends. */
  remainingMs: z.int(),
  scores: pairOf(z.int()),
  answered: pairOf(z.boolean()),
  ownChoice: choiceIndexSchema.nullable(),
  /** Set for a player who is away. */
  forfeitInMs: pairOf(z.int().nullable()),
  reveal: revealSchema.nullable(),
});
export type BattleProgress = z.infer<typeof battleProgressSchema>;

const endReasonSchema = z.enum([
  // Played out: the higher score, the two tie-breaks, or level on all three.
  ...(['score', 'correct', 'time', 'draw'] as const),
  // Forfeited: on purpose, or by staying away.
  ...(['left', 'away'] as const),
  // Abandoned: by both players, or because a server was down.
  ...(['deserted', 'outage'] as const),
]);
export type EndReason = z.infer<typeof endReasonSchema>;

const battleSummarySchema = battleStartSchema.extend({
  state: z.enum(['finished', 'abandoned']),
  scores: pairOf(z.int()),
  winner: sideSchema.nullable(),
  winnerId: idSchema.nullable(),
  reason: endReasonSchema,
  ratings: pairOf(z.object({ before: z.int(), after: z.int() })).nullable(),
  /** An outage cost a player a question, which leaves a ranked battle unrated. */
  disrupted: z.boolean(),
  startedAt: instantSchema,
});
export type BattleSummary = z.infer<typeof battleSummarySchema>;

export const battleResultSchema = battleSummarySchema.extend({
  /** The questions that were shown. */
  rounds: z.array(revealSchema.extend({ questionId: idSchema, sectionName: z.string() })),
});
export type BattleResult = z.infer<typeof battleResultSchema>;

export const battlePageSchema = pageOf(battleSummarySchema);

import type { Attempt, MarkedAttempt, Question, ReviewQuestion } from '@certspar/core';
import { stampNow } from './studyClock';
import { noteAnswerInPack } from './usePackStore';
import { changeRecord, recordOf, type CastVote } from './useStudyStore';

const VOTES_REMEMBERED = 300;

/** A tap on a choice. */
export type Choice = Pick<Attempt, 'id' | 'choiceIndex' | 'ms'>;

export function markChoice(
  question: Question,
  claim: Choice & Pick<Attempt, 'mode' | 'sessionId' | 'guestId'>,
): MarkedAttempt {
  const { at, on, utcOffsetMinutes } = stampNow();
  return {
    ...claim,
    questionId: question.id,
    certId: question.certId,
    sectionId: question.sectionId,
    correct: claim.choiceIndex === question.correctIndex,
    answeredAt: at,
    answeredOn: on,
    utcOffsetMinutes,
  };
}

function queueAnswer(
  userId: string,
  question: ReviewQuestion,
  attempt: MarkedAttempt,
  sets = recordOf(userId).sets,
): Promise<boolean> {
  const { outbox } = recordOf(userId);
  const attempts = [...outbox.attempts, attempt];
  const stored = changeRecord(userId, { sets, outbox: { ...outbox, attempts } });
  noteAnswerInPack(userId, question, attempt);
  return stored;
}

/** Answers the question if it is the set's next. Resolves once stored, to whether it could be. */
export async function answerInSet(
  userId: string,
  { setId, questionId }: { setId: string; questionId: string },
  choice: Choice,
): Promise<boolean> {
  const { sets } = recordOf(userId);
  const set = sets.find(({ id }) => id === setId);
  const question = set?.questions[set.answers.length];
  if (!set || question?.id !== questionId) return true;
  const answers = [...set.answers, { questionId, choiceIndex: choice.choiceIndex, ms: choice.ms }];
  return queueAnswer(
    userId,
    question,
    markChoice(question, { ...choice, mode: set.mode, sessionId: set.sessionId }),
    sets.map((other) => (other === set ? { ...set, answers } : other)),
  );
}

export function answerDaily(userId: string, question: Question, choice: Choice): Promise<boolean> {
  return queueAnswer(userId, question, markChoice(question, { ...choice, mode: 'daily' }));
}

/** Only the latest vote on a question is kept and sent. */
export function castVote(userId: string, vote: CastVote): void {
  const { outbox, votes } = recordOf(userId);
  const isOnOther = ({ questionId }: CastVote) => questionId !== vote.questionId;
  void changeRecord(userId, {
    votes: [vote, ...votes.filter(isOnOther)].slice(0, VOTES_REMEMBERED),
    outbox: { ...outbox, votes: [...outbox.votes.filter(isOnOther), vote] },
  });
}

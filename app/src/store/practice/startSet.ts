import {
  allowanceOf,
  decideSetStart,
  isoWeekOf,
  projectOverview,
  SET_SIZE,
  type BankStatus,
  type Plan,
  type PracticeLimit,
  type PracticeSession,
  type ReviewQuestion,
} from '@certspar/core';
import { onlineManager } from '@tanstack/react-query';
import { hasErrorCode, isPassingFault, unreachable } from '../../services/http';
import { requestSet } from '../../services/practice';
import {
  holdSet,
  isUnfinished,
  leftBeforeResults,
  missedQuestions,
  resumableSets,
} from './heldSets';
import { hasUnsentStudy, sendOutbox } from './outbox';
import { studyToday } from './studyClock';
import { drawFromPack } from './usePackStore';
import { recordOf, type HeldSet, type Student } from './useStudyStore';

/** How long the server may take before the device draws from its cache instead. */
const PATIENCE_MS = 3_000;
const LIMITS: PracticeLimit[] = ['practice_limit', 'section_limit'];

export type SetStart = { setId: string; limit?: never } | { limit: PracticeLimit; setId?: never };

function decideOnDevice(student: Student & { plan: Plan }, sectionId: string | null) {
  const { overview, outbox, sets } = recordOf(student.id);
  const today = studyToday();
  const usage = overview
    ? projectOverview(overview, outbox, today).usage
    : { isoWeek: isoWeekOf(today), practiceQuestions: 0, sectionPracticeUsed: 0 };
  const unfinished = resumableSets(sets, student.targetCertId);
  return decideSetStart(sectionId, unfinished, allowanceOf(student.plan, usage, today));
}

function fromServer({ startedAt, ...session }: PracticeSession): HeldSet {
  const answers = session.answers.filter(({ questionId }) =>
    session.questions.some(({ id }) => id === questionId),
  );
  return { ...session, sessionId: session.id, answers, position: answers.length };
}

function withPatience<Reply>(call: Promise<Reply>): Promise<Reply> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(unreachable()), PATIENCE_MS);
    call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Resumes Practice or Section Practice, or starts it under `id`: on the server, or else offline. */
export async function startPractice(
  student: Student & { plan: Plan },
  { id, sectionId }: { id: string; sectionId: string | null },
): Promise<SetStart | BankStatus> {
  const { overview, sets } = recordOf(student.id);
  const left = leftBeforeResults(sets, student.targetCertId).find(
    (set) => set.sectionId === sectionId,
  );
  if (left) return { setId: left.id };

  const decision = decideOnDevice(student, sectionId);
  const mayBeOpenElsewhere = decision.limit === 'section_limit' && overview?.openSectionId;
  if (decision.limit && !(mayBeOpenElsewhere && onlineManager.isOnline())) return decision;

  if (!decision.limit && decision.resume) {
    const { resume, size } = decision;
    const questions = resume.questions.slice(0, resume.answers.length + size);
    if (questions.length < resume.questions.length) {
      holdSet(student.id, { ...resume, questions }, 'shortened');
    }
    return { setId: resume.id };
  }

  const mode = sectionId ? 'section' : 'practice';
  const request = { id, certId: student.targetCertId, mode, sectionId } as const;
  const cached = decision.limit ? [] : drawFromPack(student, sectionId, decision.size);
  const hold = (set: HeldSet, news?: 'new') => {
    const { length } = set.questions;
    const endsAllowance = !decision.limit && decision.size === length && length < SET_SIZE;
    holdSet(student.id, { ...set, endsAllowance }, news);
    return { setId: set.id };
  };
  let hasGivenUp = false;

  async function askServer() {
    if (!onlineManager.isOnline()) throw unreachable();
    // Otherwise the server would resume a set that is finished, or count too few answers.
    if (hasUnsentStudy(student.id)) await sendOutbox(student);
    if (hasGivenUp) throw unreachable();
    return requestSet(student.id, request);
  }

  try {
    const reply = await (cached.length > 0 ? withPatience(askServer()) : askServer());
    if ('state' in reply) return reply;
    const spendsSection = sectionId !== null && reply.id === id;
    return hold(fromServer(reply), spendsSection ? 'new' : undefined);
  } catch (error) {
    hasGivenUp = true;
    const limit = LIMITS.find((code) => hasErrorCode(error, code));
    if (limit) return { limit };
    if (!isPassingFault(error) || cached.length === 0) throw error;
    return hold({ ...request, sessionId: id, questions: cached, answers: [], position: 0 }, 'new');
  }
}

/** Retries and reviews are free and made of questions that the device has, so they ask nobody. */
function startFreeSet(
  student: Student,
  set: Pick<HeldSet, 'id' | 'sessionId' | 'mode' | 'questions'>,
) {
  const certId = student.targetCertId;
  holdSet(student.id, { ...set, certId, sectionId: null, answers: [], position: 0 });
  return { setId: set.id };
}

export function startRetry(student: Student, { id, of }: { id: string; of: string }): SetStart {
  const { sets } = recordOf(student.id);
  const original = sets.find((set) => set.id === of);
  const sessionId = original?.sessionId ?? of;
  const begun = sets.find(
    (set) => set.mode === 'retry' && set.sessionId === sessionId && isUnfinished(set),
  );
  if (begun) return { setId: begun.id };
  const questions = original ? missedQuestions(original) : [];
  return startFreeSet(student, { id, sessionId, mode: 'retry', questions });
}

export function startReview(student: Student, id: string, questions: ReviewQuestion[]) {
  return startFreeSet(student, { id, sessionId: id, mode: 'review', questions });
}

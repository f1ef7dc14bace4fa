import type {
  AttemptMode,
  CardMark,
  Flashcard,
  MarkedAttempt,
  ReviewQuestion,
  SetAnswer,
  StudyOverview,
  UnsentSet,
  Vote,
} from '@certspar/core';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { onDevice } from '../../services/deviceStorage';
import { isStored } from './isStored';

/** Whose studying, and of what. */
export interface Student {
  id: string;
  targetCertId: string;
}

/** A set that is being answered, or whose results can still be opened. */
export interface HeldSet {
  id: string;
  /** The set that its answers name: itself, or for a retry the one where they were missed. */
  sessionId: string;
  certId: string;
  mode: Extract<AttemptMode, 'practice' | 'section' | 'retry' | 'review'>;
  sectionId: string | null;
  questions: ReviewQuestion[];
  /** In the order of the questions. */
  answers: SetAnswer[];
  /** The question on the screen. */
  position: number;
  /** It is short because the week had no more to give. */
  endsAllowance?: boolean;
  /** Another device has gone on with it, so only the server knows where it stands. */
  isOvertaken?: boolean;
}

export interface CastVote extends Vote {
  questionId: string;
}

export interface StudyRecord {
  /** What the server has yet to acknowledge, oldest first. */
  outbox: {
    attempts: MarkedAttempt[];
    sessions: UnsentSet[];
    votes: CastVote[];
    marks: CardMark[];
  };
  /** These two are newest first. */
  sets: HeldSet[];
  votes: CastVote[];
  /** Every marked flashcard, with the outbox's marks counted. */
  cards: Flashcard[];
  /** The server's last word. It counts nothing that is still in the outbox. */
  overview: StudyOverview | null;
}

interface StudyState {
  /** By user id. A record outlives a sign-out, and waits for its own account to come back. */
  records: Record<string, StudyRecord>;
  /** How far the server's calendar is ahead of this device's clock. */
  clockOffsetMs: number;
}

const NO_RECORD: StudyRecord = {
  outbox: { attempts: [], sessions: [], votes: [], marks: [] },
  sets: [],
  votes: [],
  cards: [],
  overview: null,
};

function withoutBattleQuestions({ records, clockOffsetMs }: StudyState): StudyState {
  const mayBeStored = ({ questions }: HeldSet) => !questions.some(({ battleOnly }) => battleOnly);
  const stored = Object.entries(records).map(([userId, record]) => [
    userId,
    { ...record, sets: record.sets.filter(mayBeStored) },
  ]);
  return { records: Object.fromEntries(stored), clockOffsetMs };
}

/** One stored value, so that an answer, its place in its set and its receipt are each one write. */
export const useStudyStore = create<StudyState>()(
  persist((): StudyState => ({ records: {}, clockOffsetMs: 0 }), {
    ...onDevice<StudyState>('study', 1),
    partialize: withoutBattleQuestions,
  }),
);

export function recordOf(userId: string, state = useStudyStore.getState()): StudyRecord {
  return state.records[userId] ?? NO_RECORD;
}

export function isOutboxEmpty({ outbox }: StudyRecord): boolean {
  return Object.values(outbox).every(({ length }) => length === 0);
}

/** Of the other accounts that have used this device, only those with something to upload are kept. */
export function dropSettledRecords(signedInId: string): Promise<boolean> {
  const kept = Object.entries(useStudyStore.getState().records).filter(
    ([userId, record]) => userId === signedInId || !isOutboxEmpty(record),
  );
  return isStored(() => useStudyStore.setState({ records: Object.fromEntries(kept) }));
}

// A reply that was on its way must not bring a deleted account back.
const erasedIds = new Set<string>();

export const isErased = (userId: string) => erasedIds.has(userId);

export function eraseRecord(userId: string): Promise<boolean> {
  erasedIds.add(userId);
  const { [userId]: erased, ...records } = useStudyStore.getState().records;
  return isStored(() => useStudyStore.setState({ records }));
}

export async function changeRecord(userId: string, change: Partial<StudyRecord>): Promise<boolean> {
  if (isErased(userId)) return false;
  const record = { ...recordOf(userId), ...change };
  return isStored(() =>
    useStudyStore.setState(({ records }) => ({ records: { ...records, [userId]: record } })),
  );
}

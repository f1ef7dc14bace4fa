import {
  otherSide,
  type BattleProgress,
  type BattleQuestion,
  type BattleRef,
  type BattleStart,
} from '@certspar/core';
import { create } from 'zustand';
import { sendAnswer, sendResume } from '../../services/battles';
import { isPassingFault } from '../../services/http';

const RESEND_MS = 400;

/** The server's word on a battle. It sends spans of time, which become `performance.now()` times. */
export interface Bout extends Omit<BattleProgress, 'version' | 'remainingMs' | 'forfeitInMs'> {
  phaseEndsAt: number;
  /** Set while the opponent is away. */
  opponentForfeitsAt: number | null;
}

interface BattleState {
  start: BattleStart | null;
  bout: Bout | null;
  /** The last question that this device was sent. */
  asked: BattleQuestion | null;
  /** The tap on that question, whether or not the server has it yet. */
  tapped: number | null;
  /** Another of the learner's devices has taken the seat. */
  isElsewhere: boolean;
  /** The battle whose result should be shown. */
  endedId: string | null;
  receiveStart(start: BattleStart): void;
  receiveQuestion(asked: BattleQuestion): void;
  receiveProgress(progress: BattleProgress): void;
  receiveReplaced(): void;
  receiveEnd(ended: BattleRef): void;
  answer(choiceIndex: number): void;
  /** Takes the seat for this device, and says whether the account has one. */
  claimSeat(): Promise<boolean>;
}

export const useBattleStore = create<BattleState>((set, get) => {
  /** Keeps trying for as long as the question is on screen, and never beyond. */
  async function deliver({ battleId, question }: BattleQuestion, choiceIndex: number) {
    const isStillOpen = () => {
      const { asked, bout, endedId } = get();
      const isShown = asked?.battleId === battleId && asked.question.id === question.id;
      return (
        isShown && !endedId && bout?.phase === 'question' && performance.now() < bout.phaseEndsAt
      );
    };
    do {
      try {
        return await sendAnswer({ battleId, questionId: question.id, choiceIndex });
      } catch (error) {
        if (!isPassingFault(error)) return;
        await new Promise((resolve) => setTimeout(resolve, RESEND_MS));
      }
    } while (isStillOpen());
  }

  return {
    start: null,
    bout: null,
    asked: null,
    tapped: null,
    isElsewhere: false,
    endedId: null,

    receiveStart(start) {
      if (start.battleId !== get().start?.battleId) set({ bout: null, asked: null, tapped: null });
      set({ start, isElsewhere: false, endedId: null });
    },

    receiveQuestion(asked) {
      const { bout, asked: earlier } = get();
      if (asked.question.id === earlier?.question.id) return;
      const opened: Partial<Bout> = {
        phase: 'question',
        questionIndex: asked.questionIndex,
        phaseEndsAt: performance.now() + asked.remainingMs,
        answered: [false, false],
        ownChoice: null,
        reveal: null,
      };
      set({ asked, tapped: null, bout: bout && { ...bout, ...opened } });
    },

    receiveProgress({ remainingMs, forfeitInMs, ...progress }) {
      const { start } = get();
      if (start?.battleId !== progress.battleId) return;
      const [now, graceMs] = [performance.now(), forfeitInMs[otherSide(start.side)]];
      const opponentForfeitsAt = graceMs === null ? null : now + graceMs;
      set({ bout: { ...progress, phaseEndsAt: now + remainingMs, opponentForfeitsAt } });
    },

    receiveReplaced: () => set({ isElsewhere: true }),

    receiveEnd: ({ battleId }) => set({ endedId: battleId }),

    answer(choiceIndex) {
      const { asked, tapped } = get();
      if (!asked || tapped !== null) return;
      set({ tapped: choiceIndex });
      void deliver(asked, choiceIndex);
    },

    async claimSeat() {
      const { start } = get();
      const { battleId } = await sendResume();
      // With no seat left, the battle has ended and another device has had the result.
      if (!battleId && start && start === get().start) get().receiveEnd(start);
      return Boolean(battleId);
    },
  };
});

export const liveBattleId = ({ start, endedId }: BattleState) =>
  endedId ? undefined : start?.battleId;

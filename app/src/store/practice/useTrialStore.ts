import { TRIAL_SIZE, type BankStatus, type MarkedAttempt, type TrialSet } from '@certspar/core';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { onDevice } from '../../services/deviceStorage';
import { isPassingFault } from '../../services/http';
import { requestTrial } from '../../services/practice';
import { markChoice, type Choice } from './answers';
import { isStored } from './isStored';
import { changeRecord, recordOf } from './useStudyStore';

interface HeldTrial extends TrialSet {
  guestId: string;
  /** In the order of the questions. */
  answers: MarkedAttempt[];
  position: number;
}

interface TrialState {
  trial: HeldTrial | null;
}

export const useTrialStore = create<TrialState>()(
  persist((): TrialState => ({ trial: null }), onDevice<TrialState>('trial', 1)),
);

const heldTrial = () => useTrialStore.getState().trial;
const keepTrial = (trial: HeldTrial | null) => isStored(() => useTrialStore.setState({ trial }));

/** A device has one trial. Choosing another exam changes only the questions not yet answered. */
export async function openTrial(certId: string, guestId: string): Promise<HeldTrial | BankStatus> {
  const held = heldTrial();
  if (held && (held.certId === certId || held.answers.length >= TRIAL_SIZE)) return held;
  try {
    const reply = await requestTrial(certId);
    if ('state' in reply) return reply;
    const answers = held?.answers ?? [];
    const answered = held?.questions.slice(0, answers.length) ?? [];
    const fresh = reply.questions.filter(({ id }) => !answered.some((one) => one.id === id));
    const questions = [...answered, ...fresh].slice(0, TRIAL_SIZE);
    const trial = { guestId, ...held, ...reply, questions, answers, position: answers.length };
    await keepTrial(trial);
    return trial;
  } catch (error) {
    if (held && isPassingFault(error)) return held;
    throw error;
  }
}

export async function answerInTrial(questionId: string, choice: Choice): Promise<boolean> {
  const trial = heldTrial();
  const question = trial?.questions[trial.answers.length];
  if (!trial || question?.id !== questionId) return true;
  const attempt = markChoice(question, { ...choice, mode: 'trial', guestId: trial.guestId });
  return keepTrial({ ...trial, answers: [...trial.answers, attempt] });
}

export function moveOnInTrial(): void {
  const trial = heldTrial();
  if (trial) void keepTrial({ ...trial, position: trial.answers.length });
}

/** Hands a guest's answers to the account that has signed in. They go only once it has them stored. */
export async function carryOverTrial(userId: string): Promise<void> {
  const trial = heldTrial();
  if (!trial) return;
  const { outbox } = recordOf(userId);
  const others = outbox.attempts.filter(({ guestId }) => guestId !== trial.guestId);
  const attempts = [...others, ...trial.answers];
  if (await changeRecord(userId, { outbox: { ...outbox, attempts } })) await keepTrial(null);
}

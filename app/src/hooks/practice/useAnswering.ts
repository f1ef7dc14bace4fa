import type { Question } from '@certspar/core';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import type { Choice } from '../../store/practice/answers';
import { signalVerdict } from '../../utils/feedback';
import { toast } from '../../utils/toast';

/** A phone left in a pocket should not read as thinking time. */
const LONGEST_THOUGHT_MS = 600_000;

function deliverVerdict({ correctIndex, choices }: Question, choiceIndex: number): void {
  const isRight = choiceIndex === correctIndex;
  signalVerdict(
    isRight,
    isRight ? 'Correct.' : `Not quite. The answer is ${choices[correctIndex]}.`,
  );
}

/** Times one question and takes one tap on it. The verdict waits only until `save` has stored it. */
export function useAnswering(question: Question, save: (choice: Choice) => Promise<boolean>) {
  const [shownAt] = useState(() => performance.now());
  const [isSaving, setSaving] = useState(false);
  const isTaken = useRef(false);

  async function pick(choiceIndex: number) {
    if (isTaken.current) return;
    isTaken.current = true;
    setSaving(true);
    const ms = Math.min(Math.round(performance.now() - shownAt), LONGEST_THOUGHT_MS);
    const isStored = await save({ id: randomUUID(), choiceIndex, ms });
    setSaving(false);
    deliverVerdict(question, choiceIndex);
    if (!isStored)
      toast('error', 'This device is full. Keep the app open until your answers sync.');
  }

  return { isSaving, pick: (choiceIndex: number) => void pick(choiceIndex) };
}

import type { LocalDate, Question } from '@certspar/core';
import { useState } from 'react';
import { answerDaily, type Choice } from '../../store/practice/answers';
import { studyToday } from '../../store/practice/studyClock';
import { useLearner } from '../useLearner';
import { usePackedProgress } from './usePackedProgress';

interface Daily {
  date: LocalDate;
  /** Missing while the certification has none, or when the answered one has since been replaced. */
  question: Question | undefined;
  choiceIndex: number | null;
}

/** Always the question of the day on which it is shown, whenever the reminder came. */
export function useDailyQuestion() {
  const { id } = useLearner();
  // An answer stays on the screen to be read, even as midnight passes.
  const [answered, setAnswered] = useState<Daily>();
  const source = usePackedProgress(({ today, dailyAnswer }, pack): Daily | undefined => {
    const question = pack.dailies.find(({ date }) => date === today)?.question;
    if (!question && pack.today < today) return undefined;
    const isReplaced = dailyAnswer !== null && dailyAnswer.questionId !== question?.id;
    const choiceIndex = dailyAnswer?.choiceIndex ?? null;
    return { date: today, question: isReplaced ? undefined : question, choiceIndex };
  });

  async function answer(choice: Choice): Promise<boolean> {
    const daily = source.data;
    if (!daily?.question || daily.date !== studyToday()) return true;
    setAnswered({ ...daily, choiceIndex: choice.choiceIndex });
    return answerDaily(id, daily.question, choice);
  }

  return { source: { ...source, data: answered ?? source.data }, answer };
}

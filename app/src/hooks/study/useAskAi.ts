import type { AiThread } from '@certspar/core';
import { useEffect, useRef, useState } from 'react';
import type { RootRoutes } from '../../navigation/types';
import { fetchThread, streamAnswer } from '../../services/askAi';
import { queryClient } from '../../services/queryClient';
import { sendOutbox } from '../../store/practice/outbox';
import { recordOf } from '../../store/practice/useStudyStore';
import type { Draft } from '../../store/useDraftStore';
import { useDraft } from '../useDraft';
import { useToday } from '../practice/useToday';
import { useLearner } from '../useLearner';
import { useServerData } from '../useServerData';

/** A question that a broken answer was holding comes back a little later. */
const RECOUNT_MS = 30_000;

export function useAskAi({ questionId, choiceIndex }: RootRoutes['AskAi']) {
  const learner = useLearner();
  const queryKey = ['ai-thread', questionId];
  const [writing, setWriting] = useState<{ text: string; answer: string }>();
  const latestCall = useRef<AbortController>(null);
  useEffect(() => () => latestCall.current?.abort(), []);

  async function loadThread() {
    // The server opens a thread only once it has heard of the learner's answer.
    const { attempts } = recordOf(learner.id).outbox;
    if (attempts.some((attempt) => attempt.questionId === questionId)) await sendOutbox(learner);
    return fetchThread(questionId);
  }
  const thread = useServerData([...queryKey, useToday()], loadThread, {
    keepPrevious: true,
    pollMs: RECOUNT_MS,
  });

  async function ask({ text, clientId }: Draft) {
    const call = new AbortController();
    latestCall.current = call;
    setWriting({ text, answer: '' });
    const onWords = (words: string) =>
      setWriting((soFar) => soFar && { text, answer: soFar.answer + words });
    try {
      const request = { text, clientId, choiceIndex };
      const { exchange, questionsLeft } = await streamAnswer(questionId, request, {
        call,
        onWords,
      });
      queryClient.setQueriesData<AiThread>({ queryKey }, (shown) => {
        const earlier = shown?.items.filter(({ id }) => id !== exchange.id) ?? [];
        return shown && { ...shown, items: [...earlier, exchange], questionsLeft };
      });
    } catch (error) {
      void queryClient.invalidateQueries({ queryKey });
      throw error;
    } finally {
      setWriting(undefined);
    }
  }

  // What was sent stays in the draft, out of sight, until its answer is whole.
  const draft = useDraft(`ask ${questionId}`, ask);
  const sent = writing?.text ?? '';
  return {
    thread,
    writing,
    draft: {
      ...draft,
      text: draft.text.slice(sent.length),
      setText: (typed: string) => draft.setText(sent + typed),
    },
  };
}

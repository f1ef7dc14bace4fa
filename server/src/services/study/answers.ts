import { ASK_AI, type AnswerEvent } from '@certspar/core';
import { answerLearner } from '../../ai/tasks/answerLearner';
import type { Context } from '../../context';
import { deleteExchange, updateExchange } from '../../db/queries/study/aiExchanges';
import type { Admission } from './threads';

interface Listener {
  send(event: AnswerEvent): void;
  /** Aborts when their connection closes. */
  gone: AbortSignal;
}

/** Streams the answer to an admitted question, and settles what it costs. It never throws. */
export async function deliverAnswer(
  { db, log, model, closing }: Context,
  { exchange, questionsLeft, inquiry }: Admission,
  { send, gone }: Listener,
): Promise<void> {
  if (!inquiry) return send({ type: 'done', exchange, questionsLeft });

  const { id, text } = exchange;
  const note = (error: unknown) => log.warn({ reason: String(error) }, 'an AI answer met a fault');
  const heartbeat = setInterval(() => {
    send({ type: 'waiting' });
    updateExchange(db, id).catch(note);
  }, ASK_AI.heartbeatMs);

  let answer = '';
  try {
    for await (const words of answerLearner(model, inquiry, gone)) {
      answer += words;
      send({ type: 'words', text: words });
    }
    await updateExchange(db, id, { state: 'answered', text, answer });
    send({ type: 'done', exchange: { ...exchange, answer }, questionsLeft });
  } catch (error) {
    if (!gone.aborted) note(error);
    const wasInterrupted = gone.aborted && !closing.aborted && answer !== '';
    const settled = wasInterrupted
      ? updateExchange(db, id, { state: 'interrupted' })
      : deleteExchange(db, id);
    await settled.catch(note);
    send({ type: 'failed' });
  } finally {
    clearInterval(heartbeat);
  }
}

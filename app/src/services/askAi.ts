import { answerEventSchema, ASK_AI, type AiThread, type AskRequest } from '@certspar/core';
import { createParser } from 'eventsource-parser';
import { fetch } from 'expo/fetch';
import { serverUrl } from '../utils/serverUrl';
import { callApi, withSession } from './api';
import { ApiError, errorFromReply } from './http';

const LONGEST_SILENCE_MS = 3 * ASK_AI.heartbeatMs;

const threadPath = (questionId: string) => `/v1/questions/${encodeURIComponent(questionId)}/thread`;
const unanswered = () => new ApiError(0, 'unanswered', "Couldn't answer, try again.");

export const fetchThread = (questionId: string) =>
  callApi<AiThread>({ url: threadPath(questionId) });

// Unlike axios, this fetch hands over each piece of a reply as it comes.
function openAnswer(questionId: string, request: AskRequest, signal: AbortSignal) {
  return withSession(async (headers) => {
    const reply = await fetch(serverUrl(threadPath(questionId)), {
      method: 'POST',
      headers: { ...headers, 'Content-Type': 'application/json' },
      body: JSON.stringify(request),
      signal,
    });
    if (!reply.ok || !reply.body) throw errorFromReply(reply.status, await reply.json());
    return reply.body.getReader();
  });
}

/** Resolves once the answer is whole. Aborting `call` hangs up, which stops the model. */
export async function streamAnswer(
  questionId: string,
  request: AskRequest,
  { call, onWords }: { call: AbortController; onWords(words: string): void },
) {
  const hangUpLater = () => setTimeout(() => call.abort(), LONGEST_SILENCE_MS);
  let silence = hangUpLater();
  const arrived: string[] = [];
  const parser = createParser({ onEvent: ({ data }) => arrived.push(data) });
  const decoder = new TextDecoder();
  try {
    const reader = await openAnswer(questionId, request, call.signal);
    for (let piece = await reader.read(); !piece.done; piece = await reader.read()) {
      clearTimeout(silence);
      silence = hangUpLater();
      parser.feed(decoder.decode(piece.value, { stream: true }));
      for (const data of arrived.splice(0)) {
        const event = answerEventSchema.parse(JSON.parse(data));
        if (event.type === 'words') onWords(event.text);
        if (event.type === 'done') return event;
      }
    }
    throw unanswered();
  } catch (error) {
    call.abort();
    // The server's own refusals, such as the day's cap, say more.
    throw error instanceof ApiError && error.status < 500 ? error : unanswered();
  } finally {
    clearTimeout(silence);
  }
}

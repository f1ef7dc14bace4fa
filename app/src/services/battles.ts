import type {
  AnswerReceipt,
  BattleAnswer,
  BattleRef,
  BattleResult,
  BattleSummary,
  Challenge,
  ChallengeRef,
  InvitationRef,
  Page,
  QueueJoin,
  QueueStatus,
} from '@certspar/core';
import { callApi } from './api';
import { sendEvent } from './socket';

/** The ways to ask for an opponent. */
export type SearchRequest =
  | { event: 'queue:join'; payload: QueueJoin }
  | { event: 'challenge:join'; payload: ChallengeRef }
  | { event: 'battle:rematch'; payload: BattleRef }
  | { event: 'invitation:accept'; payload: InvitationRef };

export const sendSearch = ({ event, payload }: SearchRequest) =>
  sendEvent<QueueStatus>(event, payload);

export const sendCancel = () => sendEvent('queue:cancel');

export const sendDecline = (fromId: string) => sendEvent('invitation:decline', { fromId });

export const sendAnswer = (answer: BattleAnswer) =>
  sendEvent<AnswerReceipt>('battle:answer', answer);

export const sendLeave = (battleId: string) => sendEvent('battle:leave', { battleId });

export const sendResume = () => sendEvent<{ battleId: string | null }>('battle:resume');

export const fetchBattleResult = (battleId: string) =>
  callApi<BattleResult>({ url: `/v1/battles/${encodeURIComponent(battleId)}` });

export const fetchBattles = (cursor: string | undefined) =>
  callApi<Page<BattleSummary>>({ url: '/v1/battles', params: { cursor } });

export const postChallenge = (certId: string) =>
  callApi<Challenge>({ method: 'POST', url: '/v1/challenges', data: { certId } });

export const fetchChallenge = (code: string) =>
  callApi<Challenge>({ url: `/v1/challenges/${encodeURIComponent(code)}` });

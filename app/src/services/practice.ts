import {
  attemptReceiptSchema,
  bankStatusSchema,
  offlinePackSchema,
  practiceSessionSchema,
  studyOverviewSchema,
  trialSetSchema,
  voteReplySchema,
  type AnsweredQuestion,
  type Attempt,
  type AttemptMode,
  type BankStatus,
  type DeviceSet,
  type ModeTotal,
  type PackRequest,
  type Page,
  type PastAttempt,
  type ReviewItem,
  type SetRequest,
  type Vote,
} from '@certspar/core';
import { callApi, callChecked } from './api';
import { hasErrorCode } from './http';

/** A draw that an empty bank refuses is shown as a wait that ended with no questions is. */
const asBankStatus =
  (certId: string) =>
  (error: Error): BankStatus => {
    if (!hasErrorCode(error, 'bank_unavailable')) throw error;
    return { certId, state: 'unavailable', published: 0, needed: 0, message: error.message };
  };

export const requestSet = (onlyAs: string, data: SetRequest) =>
  callChecked(practiceSessionSchema.or(bankStatusSchema), {
    method: 'POST',
    url: '/v1/practice-sessions',
    data,
    onlyAs,
  }).catch(asBankStatus(data.certId));

export const requestTrial = (certId: string) =>
  callChecked(trialSetSchema.or(bankStatusSchema), {
    method: 'POST',
    url: '/v1/trials',
    data: { certId },
  }).catch(asBankStatus(certId));

export const requestPack = (onlyAs: string, data: PackRequest) =>
  callChecked(offlinePackSchema, { method: 'POST', url: '/v1/offline-packs', data, onlyAs });

export const fetchBankStatus = ({ certId, needed }: BankStatus, sectionId?: string) =>
  callApi<BankStatus>({ url: `/v1/certifications/${certId}/bank`, params: { needed, sectionId } });

export const postAttempts = (
  onlyAs: string,
  data: { certId: string; attempts: Attempt[]; sessions: DeviceSet[] },
) => callChecked(attemptReceiptSchema, { method: 'POST', url: '/v1/attempts', data, onlyAs });

export const putVote = (onlyAs: string, questionId: string, data: Vote) =>
  callChecked(voteReplySchema, {
    method: 'PUT',
    url: `/v1/questions/${questionId}/vote`,
    data,
    onlyAs,
  });

export const fetchOverview = (onlyAs: string, certId: string) =>
  callChecked(studyOverviewSchema, { url: '/v1/home', params: { certId }, onlyAs });

export const fetchDueReviews = (certId: string) =>
  callApi<Page<ReviewItem>>({ url: '/v1/review', params: { certId } });

export const fetchHistory = (mode: AttemptMode | undefined, cursor: string | undefined) =>
  callApi<Page<PastAttempt>>({ url: '/v1/attempts', params: { mode, cursor } });

export const fetchModeTotals = async () =>
  (await callApi<{ items: ModeTotal[] }>({ url: '/v1/attempts/totals' })).items;

export const fetchAnsweredQuestion = (questionId: string) =>
  callApi<AnsweredQuestion>({ url: `/v1/questions/${encodeURIComponent(questionId)}` });

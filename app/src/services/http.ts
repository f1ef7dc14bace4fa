import { errorReplySchema } from '@certspar/core';
import axios, { isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import { appParts } from '../config/parts';

/** A failed call. Its message is fit to show. */
export class ApiError extends Error {
  constructor(
    /** The HTTP status, or 0 where there is none. */
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export const unreachable = () =>
  new ApiError(0, 'unreachable', "Can't reach Certspar. Check your connection and try again.");

export function errorFromReply(status: number, body: unknown): ApiError {
  const { code = 'unexpected', message = 'Something went wrong on our side. Try again.' } =
    errorReplySchema.safeParse(body).data?.error ?? {};
  return new ApiError(status, code, message);
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/** True when the very same call may work later. */
export function isPassingFault(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  return error.status >= 500 || ['unreachable', 'unavailable', 'rate_limited'].includes(error.code);
}

export const httpClient = axios.create({ timeout: 12_000 });

/** One call to our server, with no session. Most callers want `callApi`. */
export async function sendRequest<Reply>(config: AxiosRequestConfig): Promise<Reply> {
  try {
    return (await httpClient.request<Reply>({ baseURL: appParts().apiUrl, ...config })).data;
  } catch (error) {
    const response = isAxiosError(error) ? error.response : undefined;
    if (response) throw errorFromReply(response.status, response.data);
    throw isCancel(error) ? error : unreachable();
  }
}

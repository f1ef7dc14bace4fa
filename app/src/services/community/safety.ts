import type { NewReport, Page, Person, ReportTarget } from '@certspar/core';
import { callApi } from '../api';
import { hasErrorCode } from '../http';

export async function deleteItem({ targetType, targetId }: ReportTarget): Promise<void> {
  try {
    await callApi({ method: 'DELETE', url: `/v1/${targetType}s/${targetId}` });
  } catch (error) {
    // It is already gone, as after a first try whose reply was lost.
    if (!hasErrorCode(error, 'not_found')) throw error;
  }
}

export const reportItem = (data: NewReport) =>
  callApi({ method: 'POST', url: '/v1/reports', data });

export const fetchBlocked = (cursor?: string) =>
  callApi<Page<Person>>({ url: '/v1/blocks', params: { cursor } });

export const setBlocked = (userId: string, blocked: boolean) =>
  callApi({ method: blocked ? 'PUT' : 'DELETE', url: `/v1/blocks/${userId}` });

import type { BankStatus } from '@certspar/core';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { fetchBankStatus } from '../../services/practice';
import { useOnline } from '../useOnline';
import type { Loadable } from '../useServerData';

const POLL_MS = { usual: 700, afterFault: 5_000 };

export interface Draw<Drawn> extends Loadable<Drawn> {
  /** Set while the questions are being written, or when they could not be. */
  bank: BankStatus | undefined;
}

const isBankStatus = (reply: object): reply is BankStatus => 'state' in reply;

/** Draws once when a screen opens, and again when its bank is ready or its connection is back. */
export function useDraw<Drawn extends object>(
  draw: () => Promise<Drawn | BankStatus>,
  sectionId?: string,
): Draw<Drawn> {
  const { mutate, data: reply, error, isPending, submittedAt } = useMutation({ mutationFn: draw });
  const awaited = reply && isBankStatus(reply) ? reply : undefined;
  const polled = useQuery({
    queryKey: ['bank', submittedAt],
    queryFn: awaited?.state === 'filling' ? () => fetchBankStatus(awaited, sectionId) : skipToken,
    refetchInterval: ({ state }) =>
      state.data?.state !== 'unavailable' && POLL_MS[state.error ? 'afterFault' : 'usual'],
  });
  const isOnline = useOnline();
  const isReady = polled.data?.state === 'ready';
  const retryAfterFault = useEffectEvent(() => error && mutate());

  useEffect(() => mutate(), [mutate]);
  useEffect(() => {
    if (isReady) mutate();
  }, [isReady, mutate]);
  useEffect(() => {
    if (isOnline) retryAfterFault();
  }, [isOnline]);

  return {
    data: reply && !isBankStatus(reply) ? reply : undefined,
    bank: isOnline && !polled.error ? awaited && (polled.data ?? awaited) : undefined,
    isLoading: isPending,
    error: error ?? polled.error,
    reload: async () => mutate(),
  };
}

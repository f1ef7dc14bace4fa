import { SIGN_IN_CODE, type CodeSignIn, type IdentityProvider } from '@certspar/core';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { fetchProviders, redeemCode, requestCode } from '../../services/account';
import { hasErrorCode } from '../../services/http';
import { signInThrough } from '../../services/socialSignIn';
import { useAccountStore } from '../../store/useAccountStore';
import { useServerData } from '../useServerData';

export function useCodeRequest() {
  return useMutation({
    mutationFn: (email: string) =>
      requestCode(email).catch((error: unknown) => {
        // Someone who stepped back and asked again can still use the code that is on its way.
        if (!hasErrorCode(error, 'code_just_sent')) throw error;
      }),
  });
}

export function useCodeResend(email: string) {
  const [secondsLeft, setSecondsLeft] = useState<number>(SIGN_IN_CODE.resendSeconds);
  const { mutate, isPending, error } = useCodeRequest();

  useEffect(() => {
    if (secondsLeft === 0) return;
    const timer = setTimeout(() => setSecondsLeft(secondsLeft - 1), 1_000);
    return () => clearTimeout(timer);
  }, [secondsLeft]);

  const send = () => mutate(email, { onSuccess: () => setSecondsLeft(SIGN_IN_CODE.resendSeconds) });
  return { secondsLeft, send, isPending, error };
}

export function useCodeSignIn() {
  const signIn = useAccountStore((account) => account.signIn);
  return useMutation({ mutationFn: async (sent: CodeSignIn) => signIn(await redeemCode(sent)) });
}

export function useSocialSignIn() {
  const signIn = useAccountStore((account) => account.signIn);
  const providers = useServerData(['providers'], fetchProviders, { isPublic: true });
  const attempt = useMutation({
    async mutationFn(provider: IdentityProvider) {
      const signedIn = await signInThrough(provider);
      if (signedIn) await signIn(signedIn);
    },
  });
  return { providers: providers.data?.items ?? [], attempt };
}

import { SIGN_IN_CODE, type CodeSignIn, type IdentityProvider } from '@certspar/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { fetchProviders, redeemCode, requestCode } from '../../services/account';
import { hasErrorCode } from '../../services/http';
import { signInThrough } from '../../services/socialSignIn';
import { useAccountStore } from '../../store/useAccountStore';
import { useServerData } from '../useServerData';
import { useMsUntil } from '../useTicker';

const RESEND_MS = SIGN_IN_CODE.resendSeconds * 1_000;

export function useCodeRequest() {
  return useMutation({
    // A screen makes room only for a keyboard that opens after it does, and the code's is next.
    onMutate: () => Keyboard.dismiss(),
    mutationFn: (email: string) =>
      requestCode(email).catch((error: unknown) => {
        // Someone who stepped back and asked again can still use the code that is on its way.
        if (!hasErrorCode(error, 'code_just_sent')) throw error;
      }),
  });
}

export function useCodeResend(email: string) {
  const [sentAt, setSentAt] = useState(() => performance.now());
  const { mutate, isPending, error } = useCodeRequest();
  const secondsLeft = Math.ceil(useMsUntil(sentAt + RESEND_MS, RESEND_MS, 500) / 1_000);
  const send = () => mutate(email, { onSuccess: () => setSentAt(performance.now()) });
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

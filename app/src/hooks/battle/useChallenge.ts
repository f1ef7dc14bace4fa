import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { createURL } from 'expo-linking';
import { useCallback } from 'react';
import { Share } from 'react-native';
import type { Challenge } from '@certspar/core';
import { fetchChallenge, postChallenge } from '../../services/battles';
import { useSearchStore } from '../../store/battle/useSearchStore';
import { toast } from '../../utils/toast';
import { useLearner } from '../useLearner';
import { useServerData } from '../useServerData';

/** The challenge with that code, or without one the learner's own. */
export function useChallenge(code: string | undefined) {
  const { id, targetCertId } = useLearner();
  const source = useServerData(['challenge', code, targetCertId], () =>
    code ? fetchChallenge(code) : postChallenge(targetCertId),
  );
  const ownCode = source.data?.from.id === id ? source.data.code : undefined;

  // Either side waits only while this screen is open, and its creator from the moment it opens.
  useFocusEffect(
    useCallback(() => {
      const { start, cancel } = useSearchStore.getState();
      if (ownCode) start({ event: 'challenge:join', payload: { code: ownCode } });
      else cancel();
      return cancel;
    }, [ownCode]),
  );
  return { source, isOwn: ownCode !== undefined };
}

export const useChallengeLookup = () => useMutation({ mutationFn: fetchChallenge });

export function useChallengeSharing({ code, certName }: Challenge) {
  const link = createURL(`challenge/${code}`);
  const message = `Battle me on ${certName} in Certspar. Open ${link} or enter the code ${code}.`;

  async function copy() {
    if (await setStringAsync(message)) toast('success', 'Invitation copied.');
    else toast('error', "Couldn't copy that. Tell your friend the code instead.");
  }
  return { copy, share: () => Share.share({ message }).catch(copy) };
}

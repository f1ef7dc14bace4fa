import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { watchDevice } from '../services/connectivity';
import { keepRepliesOnDevice } from '../services/queryClient';
import { restoreStudyStores } from '../store/restoreStudyStores';
import { useAccountStore } from '../store/useAccountStore';

/** True once what the device holds has been read. Nothing here waits for the network. */
export function useStartUp(): boolean {
  const [isReady, setReady] = useState(false);

  useEffect(() => watchDevice(), []);

  useEffect(() => {
    const replies = keepRepliesOnDevice();
    const account = replies.restored.catch(() => {}).then(useAccountStore.getState().restore);
    void Promise.allSettled([account, restoreStudyStores(), loadAsync(Ionicons.font)]).then(() => {
      setReady(true);
      return hideAsync();
    });
    return replies.stop;
  }, []);

  return isReady;
}

import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { onComeback, watchDevice } from '../services/connectivity';
import { keepRepliesOnDevice } from '../services/queryClient';
import { sendSignOuts } from '../services/signOuts';
import { restoreDevice } from '../store/restoreDevice';
import { useAccountStore } from '../store/useAccountStore';

type Stage = 'reading' | 'unreadable' | 'ready';

async function startWithWhatWasRead(): Promise<Stage> {
  await useAccountStore.getState().matchSession();
  return 'ready';
}

async function start(): Promise<Stage> {
  return (await restoreDevice()) ? startWithWhatWasRead() : 'unreadable';
}

/**
 * Reads what the device holds, without waiting for the network. What cannot be read is left
 * untouched until the learner chooses to do without it.
 */
export function useStartUp() {
  const [stage, setStage] = useState<Stage>('reading');

  useEffect(() => watchDevice(), []);

  useEffect(() => {
    void sendSignOuts();
    return onComeback(() => void sendSignOuts());
  }, []);

  useEffect(() => {
    const replies = keepRepliesOnDevice();
    void Promise.allSettled([replies.restored, loadAsync(Ionicons.font)])
      .then(start)
      .then(setStage)
      .then(hideAsync);
    return replies.stop;
  }, []);

  return {
    stage,
    retry: () => void start().then(setStage),
    skip: () => void startWithWhatWasRead().then(setStage),
  };
}

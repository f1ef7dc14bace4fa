import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { communityKeys, refresh } from '../../services/community/cache';
import { markRead } from '../../services/community/conversations';
import { useSocketConnected } from '../useSocket';

const onAppFocusChange = (listener: () => void) => focusManager.subscribe(listener);

/** Tells the server the newest message that has been in front of the learner. */
export function useReadMark(conversationId: string, newestPosition: number | undefined): void {
  const isShowing = useIsFocused();
  const isAppInFront = useSyncExternalStore(onAppFocusChange, () => focusManager.isFocused());
  const isConnected = useSocketConnected();
  const seen = isShowing && isAppInFront && isConnected ? newestPosition : undefined;

  useEffect(() => {
    if (seen === undefined) return;
    markRead(conversationId, seen).then(
      () => refresh(communityKeys.inbox),
      // The next message, visit or reconnection marks it again.
      () => {},
    );
  }, [conversationId, seen]);
}

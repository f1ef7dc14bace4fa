import type { Message } from '@certspar/core';
import { useEffect } from 'react';
import {
  communityKeys,
  dropPost,
  receiveMessage,
  refresh,
  refreshAndForget,
} from '../../services/community/cache';
import { onSocketEvent } from '../../services/socket';

/** However busy a group is, the inbox is fetched at most this often. */
const INBOX_DELAY_MS = 1_000;

/** Applies what the socket hears, and after each reconnection fetches what it missed. */
export function useLiveMessages(): void {
  useEffect(() => {
    let inboxTimer: ReturnType<typeof setTimeout> | undefined;
    function refreshInboxSoon() {
      inboxTimer ??= setTimeout(() => {
        inboxTimer = undefined;
        void refresh(communityKeys.inbox);
      }, INBOX_DELAY_MS);
    }

    const stops = [
      onSocketEvent('connect', () => void refresh(communityKeys.chat)),
      onSocketEvent('message:new', (message: Message) => {
        void receiveMessage(message);
        refreshInboxSoon();
      }),
      onSocketEvent('message:deleted', ({ conversationId }: Message) => {
        void refreshAndForget(communityKeys.conversation(conversationId));
        refreshInboxSoon();
      }),
      onSocketEvent('post:gone', dropPost),
    ];
    return () => {
      stops.forEach((stop) => stop());
      clearTimeout(inboxTimer);
    };
  }, []);
}

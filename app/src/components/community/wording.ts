import { DELETED_USER_NAME, UNREAD_WINDOW, type Message } from '@certspar/core';

export const unreadLabel = (count: number) =>
  count < UNREAD_WINDOW ? String(count) : `${UNREAD_WINDOW - 1}+`;

export const senderName = ({ sender }: Message) => sender?.displayName ?? DELETED_USER_NAME;

export const shownText = ({ deleted, text }: Message) => (deleted ? 'Message deleted' : text);

import type { Conversation, Message, NewMessage, Page, UnreadTotal } from '@certspar/core';
import { callApi } from '../api';
import { sendEvent } from '../socket';

const pathOf = (id: string) => `/v1/conversations/${encodeURIComponent(id)}`;

export const fetchConversations = (cursor?: string) =>
  callApi<Page<Conversation>>({ url: '/v1/conversations', params: { cursor } });

export const fetchUnreadTotal = () => callApi<UnreadTotal>({ url: '/v1/conversations/unread' });

export const openDm = (userId: string) =>
  callApi<Conversation>({ method: 'POST', url: '/v1/conversations', data: { userId } });

export const fetchConversation = (id: string) => callApi<Conversation>({ url: pathOf(id) });

export const fetchMessages = (id: string, cursor?: string) =>
  callApi<Page<Message>>({ url: `${pathOf(id)}/messages`, params: { cursor } });

export const markRead = (id: string, position: number) =>
  callApi({ method: 'PUT', url: `${pathOf(id)}/read`, data: { position } });

export const sendMessage = (message: NewMessage) =>
  sendEvent<{ message: Message }>('message:send', message);

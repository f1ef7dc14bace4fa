import { communityKeys, receiveMessage } from '../../services/community/cache';
import {
  fetchConversation,
  fetchMessages,
  sendMessage,
} from '../../services/community/conversations';
import { usePagedData, useServerData } from '../useServerData';
import { useDraft } from '../useDraft';
import { useReadMark } from './useReadMark';

export function useConversation(conversationId: string) {
  const conversation = useServerData(communityKeys.conversation(conversationId), () =>
    fetchConversation(conversationId),
  );
  const messages = usePagedData(communityKeys.messages(conversationId), (cursor) =>
    fetchMessages(conversationId, cursor),
  );
  useReadMark(conversationId, messages.data?.[0]?.position);

  const draft = useDraft(`message ${conversationId}`, async (typed) => {
    const { message } = await sendMessage({ ...typed, conversationId });
    void receiveMessage(message);
  });
  return { conversation, messages, draft };
}

import { communityKeys } from '../../services/community/cache';
import { fetchConversations } from '../../services/community/conversations';
import { usePagedData } from '../useServerData';

export function useInbox() {
  return usePagedData(communityKeys.inbox, fetchConversations);
}

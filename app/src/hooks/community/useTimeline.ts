import { communityKeys } from '../../services/community/cache';
import { fetchPosts } from '../../services/community/posts';
import { usePagedData } from '../useServerData';

export function useTimeline() {
  return usePagedData(communityKeys.timeline, fetchPosts);
}

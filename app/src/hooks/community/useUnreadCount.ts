import { useQuery } from '@tanstack/react-query';
import { communityKeys } from '../../services/community/cache';
import { fetchUnreadTotal } from '../../services/community/conversations';

export function useUnreadCount(): number {
  const { data } = useQuery({ queryKey: communityKeys.unread, queryFn: fetchUnreadTotal });
  return data?.unread ?? 0;
}

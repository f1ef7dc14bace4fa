import type { Person } from '@certspar/core';
import { useMutation } from '@tanstack/react-query';
import { communityKeys, refresh } from '../../services/community/cache';
import { fetchBlocked, setBlocked } from '../../services/community/safety';
import { usePagedData } from '../useServerData';

export function useBlockedUsers() {
  const people = usePagedData(communityKeys.blocked, fetchBlocked);
  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: (person: Person) => setBlocked(person.id, false),
    onSuccess: () => refresh(communityKeys.all),
  });
  return { people, unblock: mutate, unblockingId: isPending ? variables.id : null, error };
}

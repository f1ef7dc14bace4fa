import type { ReportTarget } from '@certspar/core';
import { useMutation } from '@tanstack/react-query';
import { communityKeys, dropPost, refresh } from '../../services/community/cache';
import { deleteItem } from '../../services/community/safety';

export function useDeleteItem(target: ReportTarget, onDeleted: () => void) {
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => deleteItem(target),
    onSuccess() {
      onDeleted();
      if (target.targetType === 'post') dropPost({ id: target.targetId });
      else void refresh(target.targetType === 'comment' ? communityKeys.posts : communityKeys.chat);
    },
  });
  return { remove: () => mutate(), isDeleting: isPending, error };
}

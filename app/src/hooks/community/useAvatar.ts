import { useMutation } from '@tanstack/react-query';
import { deleteAvatar, pickPhoto, putAvatar } from '../../services/community/photos';
import { queryClient } from '../../services/queryClient';
import { useAccountStore } from '../../store/useAccountStore';

async function chooseAvatar() {
  const photo = await pickPhoto();
  return photo && putAvatar(photo);
}

export function useAvatar() {
  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: (action: 'choose' | 'remove') =>
      action === 'choose' ? chooseAvatar() : deleteAvatar(),
    onSuccess(user) {
      if (!user) return;
      useAccountStore.getState().receiveUser(user);
      void queryClient.invalidateQueries();
    },
  });
  return { change: mutate, underWay: isPending ? variables : null, error };
}

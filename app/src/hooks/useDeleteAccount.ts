import { useMutation } from '@tanstack/react-query';
import { deleteMe } from '../services/account';
import { useAccountStore } from '../store/useAccountStore';
import { toast } from '../utils/toast';

/** Erases the account on the server, then what this device holds of it. */
export function useDeleteAccount() {
  return useMutation({
    async mutationFn() {
      await deleteMe();
      await useAccountStore.getState().signOut();
      toast('success', 'Your account was deleted.');
    },
  });
}

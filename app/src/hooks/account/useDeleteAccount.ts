import { useMutation } from '@tanstack/react-query';
import { deleteMe } from '../../services/account';
import { forgetStudyData } from '../../store/practice/forgetStudyData';
import { useAccountStore } from '../../store/useAccountStore';
import { toast } from '../../utils/toast';
import { useLearner } from '../useLearner';

/** Erases the account on the server, then what this device holds of it. */
export function useDeleteAccount() {
  const { id } = useLearner();
  return useMutation({
    async mutationFn() {
      await deleteMe();
      await useAccountStore.getState().signOut();
      await forgetStudyData(id);
      toast('success', 'Your account was deleted.');
    },
  });
}

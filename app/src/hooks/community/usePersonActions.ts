import type { NewReport, Person } from '@certspar/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { communityKeys, refreshAndForget } from '../../services/community/cache';
import { openDm } from '../../services/community/conversations';
import { reportItem, setBlocked } from '../../services/community/safety';
import { toast } from '../../utils/toast';

/** What a learner can do about someone else, one thing at a time. */
export function usePersonActions(person: Person, onDone: () => void) {
  const navigation = useNavigation();
  const { mutate, isPending, error } = useMutation({
    mutationFn: (action: () => Promise<void>) => action(),
    onSuccess: () => onDone(),
  });

  async function message() {
    const { id } = await openDm(person.id);
    // Pushed, so that a DM opened from the group chat leads back to it.
    navigation.dispatch(StackActions.push('Conversation', { conversationId: id }));
  }

  async function block() {
    await setBlocked(person.id, true);
    toast('success', `${person.displayName} is blocked.`);
    void refreshAndForget(communityKeys.all);
  }

  async function report(newReport: NewReport) {
    await reportItem(newReport);
    toast('success', 'Reported. Thank you for telling us.');
  }

  return {
    message: () => mutate(message),
    block: () => mutate(block),
    report: (newReport: NewReport) => mutate(() => report(newReport)),
    isBusy: isPending,
    error,
  };
}

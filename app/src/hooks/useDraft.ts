import { useMutation } from '@tanstack/react-query';
import { useDraftStore, type Draft } from '../store/useDraftStore';

/** Text that stays on the device until `deliver` has succeeded with it. */
export function useDraft(place: string, deliver: (draft: Draft) => Promise<unknown>) {
  const draft = useDraftStore(({ drafts }) => drafts[place]);
  const write = useDraftStore((store) => store.write);
  const settle = useDraftStore((store) => store.settle);
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: deliver,
    onSuccess: (_, sent) => settle(place, sent),
  });

  return {
    text: draft?.text ?? '',
    setText(text: string) {
      write(place, text);
      if (error) reset();
    },
    send(onSent?: () => void) {
      if (draft) mutate(draft, { onSuccess: onSent });
    },
    isSending: isPending,
    error,
  };
}

export type DraftControl = ReturnType<typeof useDraft>;

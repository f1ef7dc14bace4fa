import { useState } from 'react';
import { useDeleteAccount } from '../../hooks/account/useDeleteAccount';
import ConfirmSheet from '../ConfirmSheet';
import ListRow from '../ListRow';

export default function DeleteAccountRow() {
  const [isAsking, setAsking] = useState(false);
  const { mutate, reset, isPending, error } = useDeleteAccount();

  function close() {
    // A deletion that is under way cannot be called back, so its outcome stays in view.
    if (isPending) return;
    setAsking(false);
    reset();
  }

  return (
    <>
      <ListRow icon="trash" hue="wrong" title="Delete account" onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          title="Delete your account?"
          detail="Your profile, progress, posts and messages are erased, and any subscription is cancelled. This cannot be undone."
          confirmLabel="Delete for good"
          cancelLabel="Keep my account"
          busy={isPending}
          error={error}
          onConfirm={mutate}
          onCancel={close}
        />
      )}
    </>
  );
}

import { useState } from 'react';
import { useWaitingAnswers } from '../../hooks/practice/useWaitingAnswers';
import { useAccountStore } from '../../store/useAccountStore';
import { counted } from '../../utils/wording';
import ConfirmSheet from '../ConfirmSheet';
import ListRow from '../ListRow';

export default function SignOutRow() {
  const [isAsking, setAsking] = useState(false);
  const signOut = useAccountStore((account) => account.signOut);
  const waiting = useWaitingAnswers();
  // The upload may finish while the question is open.
  const detail =
    waiting > 0
      ? `This device still has ${counted(waiting, 'answer')} to upload. The upload will wait until you sign in here again.`
      : 'All your answers are uploaded now.';

  return (
    <>
      <ListRow
        icon="log-out"
        title="Sign out"
        trailing={false}
        onPress={waiting > 0 ? () => setAsking(true) : signOut}
      />
      {isAsking && (
        <ConfirmSheet
          title="Sign out?"
          detail={detail}
          confirmLabel="Sign out now"
          cancelLabel="Stay signed in"
          onConfirm={signOut}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}

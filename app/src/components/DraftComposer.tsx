import type { DraftControl } from '../hooks/useDraft';
import { useOnline } from '../hooks/useOnline';
import Composer from './Composer';
import ErrorNotice from './ErrorNotice';

interface Props {
  draft: DraftControl;
  label: string;
  limit: number;
  onSent?(): void;
}

export default function DraftComposer({ draft, label, limit, onSent }: Props) {
  const isOnline = useOnline();
  return (
    <>
      <ErrorNotice error={draft.error} />
      <Composer
        label={label}
        limit={limit}
        text={draft.text}
        onChangeText={draft.setText}
        onSend={() => draft.send(onSent)}
        disabled={!isOnline || draft.isSending}
      />
    </>
  );
}

import AppText from './AppText';
import Button from './Button';
import ErrorNotice from './ErrorNotice';
import Sheet from './Sheet';

interface Props {
  title: string;
  /** What will be lost. */
  detail: string;
  confirmLabel: string;
  cancelLabel?: string;
  busy?: boolean;
  error?: Error | null;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before something that cannot be undone. */
export default function ConfirmSheet(props: Props) {
  const { title, detail, confirmLabel, cancelLabel = 'Cancel', busy, error = null } = props;
  return (
    <Sheet title={title} onClose={props.onCancel}>
      <AppText tone="soft">{detail}</AppText>
      <ErrorNotice error={error} />
      <Button label={confirmLabel} kind="danger" busy={busy} onPress={props.onConfirm} />
      <Button label={cancelLabel} kind="secondary" onPress={props.onCancel} />
    </Sheet>
  );
}

import type { ReportTarget } from '@certspar/core';
import { useDeleteItem } from '../../hooks/community/useDeleteItem';
import ConfirmSheet from '../ConfirmSheet';

interface Props {
  item: ReportTarget;
  onClose(): void;
  onDeleted?(): void;
}

const CONSEQUENCES = {
  post: 'It disappears for everyone, along with its likes and comments.',
  comment: 'It disappears for everyone.',
  message: 'Everyone will see "Message deleted" in its place.',
};

export default function DeleteSheet({ item, onClose, onDeleted }: Props) {
  const { remove, isDeleting, error } = useDeleteItem(item, () => {
    onClose();
    onDeleted?.();
  });
  return (
    <ConfirmSheet
      title={`Delete this ${item.targetType}?`}
      detail={CONSEQUENCES[item.targetType]}
      confirmLabel="Delete"
      busy={isDeleting}
      error={error}
      onConfirm={remove}
      onCancel={onClose}
    />
  );
}

import { newReportSchema, type Person, type ReportReason, type ReportTarget } from '@certspar/core';
import { useState } from 'react';
import { usePersonActions } from '../../hooks/community/usePersonActions';
import ErrorNotice from '../ErrorNotice';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';
import Sheet from '../Sheet';
import Spinner from '../Spinner';

interface Props {
  person: Person;
  /** Something of theirs, which can then be reported. */
  item?: ReportTarget;
  /** Leaves out the way to the DM that is already open. */
  isInDm?: boolean;
  onClose(): void;
}

const REASONS: Record<ReportReason, string> = {
  spam: 'Spam or a scam',
  abuse: 'Abuse or harassment',
  exam_leak: 'Leaked exam content',
  other: 'Something else',
};

export default function PersonSheet({ person, item, isInDm, onClose }: Props) {
  const [reported, setReported] = useState<ReportTarget>();
  const { message, block, report, isBusy, error } = usePersonActions(person, onClose);

  const choices = reported ? (
    <RowGroup>
      {newReportSchema.shape.reason.options.map((reason) => (
        <ListRow
          key={reason}
          title={REASONS[reason]}
          onPress={() => report({ ...reported, reason })}
        />
      ))}
    </RowGroup>
  ) : (
    <RowGroup>
      {!isInDm && <ListRow icon="chatbubble" title="Send a message" onPress={message} />}
      {item && (
        <ListRow
          icon="flag"
          hue="caution"
          title={`Report ${item.targetType}`}
          onPress={() => setReported(item)}
        />
      )}
      <ListRow
        icon="ban"
        hue="wrong"
        title="Block"
        detail="Hides their posts and messages. You can undo it in Profile."
        trailing={false}
        onPress={block}
      />
    </RowGroup>
  );

  return (
    <Sheet title={reported ? 'Why are you reporting it?' : person.displayName} onClose={onClose}>
      <ErrorNotice error={error} />
      {isBusy ? <Spinner /> : choices}
    </Sheet>
  );
}

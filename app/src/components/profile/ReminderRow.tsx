import { useReminders } from '../../hooks/study/useReminders';
import { useLearner } from '../../hooks/useLearner';
import ListRow from '../ListRow';

interface Props {
  onPress(): void;
}

export default function ReminderRow({ onPress }: Props) {
  const { reminderTime } = useLearner();
  const detail = {
    on: reminderTime,
    off: `${reminderTime}, but notifications are off`,
    unavailable: 'Reminders are unavailable in this version',
  }[useReminders().state];
  return <ListRow icon="notifications" title="Reminder time" detail={detail} onPress={onPress} />;
}

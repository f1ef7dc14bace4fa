import { useReminders } from '../../hooks/study/useReminders';
import { useLearner } from '../../hooks/useLearner';
import RowCard from '../RowCard';

export default function ReminderNudge() {
  const { reminderTime } = useLearner();
  const reminders = useReminders();
  if (reminders.state !== 'off') return null;
  return (
    <RowCard
      icon="notifications"
      title="Turn on reminders"
      detail={`Get each day's question at ${reminderTime}`}
      onPress={reminders.turnOn}
    />
  );
}

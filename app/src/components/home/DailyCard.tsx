import { extendStreak, type StudyOverview } from '@certspar/core';
import { useNavigation } from '@react-navigation/native';
import { useRoom } from '../../hooks/useRoom';
import Button from '../Button';
import RowCard from '../RowCard';

interface Props {
  overview: StudyOverview;
}

function describe(overview: StudyOverview): string {
  const { dailyAnswer, today, studyDates } = overview;
  if (dailyAnswer) return `${dailyAnswer.correct ? 'Right' : 'Missed'} today. More tomorrow`;
  if (studyDates.includes(today)) return 'Free, and new every day';
  const { streak } = extendStreak(overview, [today]);
  return streak > 1 ? `Take your streak to ${streak} days` : 'Start your streak today';
}

export default function DailyCard({ overview }: Props) {
  const navigation = useNavigation();
  const { isNarrow } = useRoom();
  return (
    <RowCard
      icon={isNarrow ? undefined : 'sunny'}
      hue="caution"
      title="Daily Question"
      detail={describe(overview)}
      trailing={
        <Button
          label={overview.dailyAnswer ? 'View' : 'Answer'}
          kind="tinted"
          compact
          onPress={() => navigation.navigate('DailyQuestion')}
        />
      }
    />
  );
}

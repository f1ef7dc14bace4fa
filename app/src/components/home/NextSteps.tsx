import { accuracyOf, daysBetween, type StudyOverview } from '@certspar/core';
import { useNavigation } from '@react-navigation/native';
import { useLearner } from '../../hooks/useLearner';
import { sectionToWorkOn } from '../../utils/sectionToWorkOn';
import { dueCount, percentOf } from '../../utils/studyWording';
import GroupLabel from '../GroupLabel';
import Row from '../Row';
import Stack from '../Stack';
import NextStepCard from './NextStepCard';

interface Props {
  overview: StudyOverview;
}

function countdown(days: number) {
  if (days < 0) return { value: '—', caption: 'Set a new exam date' };
  if (days === 0) return { value: 'Today', caption: 'Your exam. Good luck!' };
  return { value: String(days), caption: `${days === 1 ? 'Day' : 'Days'} to your exam` };
}

export default function NextSteps({ overview }: Props) {
  const navigation = useNavigation();
  const { examDate } = useLearner();
  const weakest = sectionToWorkOn(overview.sections);
  const daysLeft = examDate === null ? null : daysBetween(overview.today, examDate);

  return (
    <Stack gap="sm">
      <GroupLabel>What to do next</GroupLabel>
      <Row gap="md" align="stretch" wrap>
        <NextStepCard
          icon="refresh"
          tone="accent"
          value={dueCount(overview.reviewsDue)}
          caption="Due for review"
          onPress={() => navigation.navigate('Review')}
        />
        <NextStepCard
          icon="trending-down"
          tone="caution"
          value={weakest ? String(percentOf(accuracyOf(weakest))) : '—'}
          unit={weakest ? '%' : ''}
          caption={weakest ? `Weakest: ${weakest.name}` : 'No weakest section yet'}
          onPress={() =>
            navigation.navigate('SectionPicker', weakest ? { sectionId: weakest.id } : {})
          }
        />
        {daysLeft !== null && (
          <NextStepCard
            icon="calendar-clear-outline"
            tone="soft"
            {...countdown(daysLeft)}
            onPress={daysLeft < 0 ? () => navigation.navigate('EditProfile') : undefined}
          />
        )}
      </Row>
    </Stack>
  );
}

import { nextSetSize, PLAN_ALLOWANCES, SET_SIZE } from '@certspar/core';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import type { StudyProgress } from '../../hooks/practice/useStudyProgress';
import { useLearner } from '../../hooks/useLearner';
import { useRoom } from '../../hooks/useRoom';
import { dayName } from '../../utils/dateWording';
import { counted, grouped } from '../../utils/wording';
import AppText from '../AppText';
import Button from '../Button';
import Figure from '../Figure';
import Meter from '../Meter';
import Row from '../Row';
import Stack from '../Stack';
import PracticeButton from './PracticeButton';

interface Props {
  progress: StudyProgress;
}

function describeNextSet({ allowance, openSet }: StudyProgress): string {
  const size = nextSetSize(allowance);
  if (size === 0) return 'Resets Monday';
  if (openSet) return `Resume at ${openSet.position + 1}`;
  return size < SET_SIZE ? `Last ${counted(size, 'question')}` : counted(size, 'question');
}

/** The round button, with the week's allowance and the way to Battle beside it. */
export default function PracticeLauncher({ progress }: Props) {
  const navigation = useNavigation();
  const { isCrowded } = useRoom();
  const limit = PLAN_ALLOWANCES[useLearner().plan].practiceQuestionsAWeek;
  const { questionsLeft: left, resetsOn } = progress.allowance;
  const isLimited = limit !== null && left !== null;
  const resetDay = left === 0 ? dayName(resetsOn) : 'Monday';

  return (
    <Row gap="lg" wrap justify="center" style={styles.area}>
      <PracticeButton
        detail={describeNextSet(progress)}
        isLocked={left === 0}
        onPress={() => navigation.navigate('Practice')}
      />
      <Stack gap="sm" style={isCrowded ? styles.below : styles.beside}>
        <Figure
          label="Weekly practice"
          value={grouped(left ?? progress.usage.practiceQuestions)}
          unit={isLimited ? `of ${limit} left` : 'answered'}
        />
        {isLimited && <Meter share={left / limit} label="Questions left this week" />}
        <AppText variant="small" tone="faint" style={styles.reset}>
          {isLimited ? `Resets ${resetDay}` : 'No weekly limit'}
        </AppText>
        {left === 0 && <Button label="See Plans" onPress={() => navigation.navigate('Plans')} />}
        <Button
          label="Battle"
          kind="secondary"
          icon="flash"
          onPress={() => navigation.navigate('Tabs', { screen: 'BattleTab' })}
        />
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  area: { paddingTop: theme.space.lg, paddingBottom: theme.space.sm },
  beside: { flex: 1 },
  below: { width: '100%' },
  reset: { marginBottom: theme.space.xs },
});

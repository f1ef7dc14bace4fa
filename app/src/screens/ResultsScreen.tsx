import { liveStreak, scoreSet } from '@certspar/core';
import Button from '../components/Button';
import IconButton from '../components/IconButton';
import AdSlot from '../components/plans/AdSlot';
import AnswerRow from '../components/question/AnswerRow';
import ResultActions from '../components/results/ResultActions';
import ScoreCard from '../components/results/ScoreCard';
import RowCard from '../components/RowCard';
import RowGroup from '../components/RowGroup';
import Screen from '../components/Screen';
import SectionBars from '../components/SectionBars';
import StateMessage from '../components/StateMessage';
import SyncNotice from '../components/SyncNotice';
import TopBar from '../components/TopBar';
import { useStudyProgress } from '../hooks/practice/useStudyProgress';
import { useStudyRecord } from '../hooks/practice/useStudyRecord';
import { useLeave } from '../hooks/useLeave';
import type { ScreenProps } from '../navigation/types';
import { missedQuestions } from '../store/practice/heldSets';
import { sectionToWorkOn } from '../utils/sectionToWorkOn';
import { MODE_NAMES } from '../utils/studyWording';

export default function ResultsScreen({ navigation, route }: ScreenProps<'Results'>) {
  const set = useStudyRecord(({ sets }) => sets.find(({ id }) => id === route.params.sessionId));
  const progress = useStudyProgress().data;
  const leave = useLeave();
  const goHome = () => navigation.popTo('Tabs', { screen: 'Home' });
  const header = (
    <TopBar
      eyebrow={set && `${MODE_NAMES[set.mode]} complete`}
      title="Results"
      trailing={<IconButton icon="close" label="Close" onPress={leave} />}
    />
  );

  if (!set?.answers.length) {
    return (
      <Screen header={header} footer={<Button label="Back to Home" onPress={goHome} />}>
        <StateMessage
          icon="albums"
          title="This set is no longer on this device"
          detail="Every answer that you gave is in the history on your profile."
        />
      </Screen>
    );
  }

  const score = scoreSet(set);
  const missedCount = missedQuestions(set).length;
  const weakest = progress && sectionToWorkOn(progress.sections);
  const retry = () => navigation.replace('Practice', { retryOf: set.id });

  return (
    <Screen
      header={header}
      footer={<ResultActions missedCount={missedCount} onRetry={retry} onHome={goHome} />}
    >
      <ScoreCard score={score} streak={progress && liveStreak(progress, progress.today)} />
      <SyncNotice />
      <SectionBars sections={score.sections} />
      {weakest && (
        <RowCard
          icon="sparkles"
          title={`Work on ${weakest.name} next`}
          detail="Your weakest section so far"
          onPress={() => navigation.navigate('SectionPicker', { sectionId: weakest.id })}
        />
      )}
      <AdSlot />
      <RowGroup label="Your answers">
        {score.answers.map(({ question, ...answer }) => (
          <AnswerRow
            key={question.id}
            {...answer}
            stem={question.stem}
            detail={question.sectionName}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}

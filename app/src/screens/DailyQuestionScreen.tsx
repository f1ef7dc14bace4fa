import Button from '../components/Button';
import DataView from '../components/DataView';
import QuestionPage from '../components/question/QuestionPage';
import Screen from '../components/Screen';
import StateMessage from '../components/StateMessage';
import TopBar from '../components/TopBar';
import { useDailyQuestion } from '../hooks/practice/useDailyQuestion';
import { useLeave } from '../hooks/useLeave';
import type { ScreenProps } from '../navigation/types';
import { dayName } from '../utils/studyWording';

export default function DailyQuestionScreen({ navigation }: ScreenProps<'DailyQuestion'>) {
  const leave = useLeave();
  const { source, answer } = useDailyQuestion();
  const daily = source.data;
  const header = (
    <TopBar leave="close" compact eyebrow={daily && dayName(daily.date)} title="Daily Question" />
  );

  if (daily?.question) {
    return (
      <QuestionPage
        key={`${daily.date} ${daily.question.id}`}
        header={header}
        question={daily.question}
        choiceIndex={daily.choiceIndex}
        onAnswer={answer}
        nextLabel="Done"
        onNext={leave}
      />
    );
  }
  return (
    <Screen header={header}>
      <DataView source={source}>
        {({ choiceIndex }) => (
          <StateMessage
            icon="sunny"
            hue="caution"
            title={choiceIndex !== null ? 'Done for today' : 'No Daily Question yet'}
            detail={
              choiceIndex !== null
                ? 'A new one arrives tomorrow.'
                : 'It arrives once this exam has questions. Your first set gets them written.'
            }
          >
            <Button label="Start practice" onPress={() => navigation.replace('Practice')} />
          </StateMessage>
        )}
      </DataView>
    </Screen>
  );
}

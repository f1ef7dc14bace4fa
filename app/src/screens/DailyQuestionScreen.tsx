import DataView from '../components/DataView';
import DailyWait from '../components/question/DailyWait';
import QuestionPage from '../components/question/QuestionPage';
import Screen from '../components/Screen';
import StateMessage from '../components/StateMessage';
import TopBar from '../components/TopBar';
import { useDailyQuestion } from '../hooks/practice/useDailyQuestion';
import { useLeave } from '../hooks/useLeave';
import { dayName } from '../utils/dateWording';

export default function DailyQuestionScreen() {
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
        {({ choiceIndex }) =>
          choiceIndex === null ? (
            <DailyWait />
          ) : (
            <StateMessage
              icon="sunny"
              hue="caution"
              title="Done for today"
              detail="A new one arrives tomorrow."
            />
          )
        }
      </DataView>
    </Screen>
  );
}

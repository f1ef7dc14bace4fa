import { useEffect } from 'react';
import LastQuestionsNotice from '../components/practice/LastQuestionsNotice';
import LimitNotice from '../components/practice/LimitNotice';
import DrawWait from '../components/question/DrawWait';
import QuestionPage from '../components/question/QuestionPage';
import SetProgress from '../components/question/SetProgress';
import Screen from '../components/Screen';
import TopBar from '../components/TopBar';
import { usePracticeSet } from '../hooks/practice/usePracticeSet';
import type { ScreenProps } from '../navigation/types';
import { MODE_NAMES } from '../utils/studyWording';

export default function PracticeScreen({ navigation, route }: ScreenProps<'Practice'>) {
  const { start, set, answer, next } = usePracticeSet(route.params);
  const question = set?.questions[set.position];
  const finishedId = question ? undefined : start.data?.setId;

  useEffect(() => {
    if (finishedId) navigation.replace('Results', { sessionId: finishedId });
  }, [finishedId, navigation]);

  if (!set || !question) {
    const title = MODE_NAMES[route.params?.sectionId ? 'section' : 'practice'];
    return (
      <Screen header={!finishedId && <TopBar leave="close" title={title} />}>
        {start.data?.limit ? <LimitNotice limit={start.data.limit} /> : <DrawWait draw={start} />}
      </Screen>
    );
  }

  return (
    <QuestionPage
      key={question.id}
      header={
        <>
          <SetProgress set={set} />
          <LastQuestionsNotice set={set} />
        </>
      }
      question={question}
      choiceIndex={set.answers[set.position]?.choiceIndex ?? null}
      onAnswer={(choice) => answer(question.id, choice)}
      nextLabel={set.position + 1 < set.questions.length ? 'Next question' : 'See results'}
      onNext={next}
    />
  );
}

import DataView from '../components/DataView';
import Notice from '../components/Notice';
import AskAiButton from '../components/question/AskAiButton';
import Choices from '../components/question/Choices';
import Explanation from '../components/question/Explanation';
import QuestionHeading from '../components/question/QuestionHeading';
import VoteButtons from '../components/question/VoteButtons';
import Row from '../components/Row';
import Screen from '../components/Screen';
import TopBar from '../components/TopBar';
import { useAnsweredQuestion } from '../hooks/practice/useHistory';
import type { ScreenProps } from '../navigation/types';

export default function QuestionDetailScreen({ route }: ScreenProps<'QuestionDetail'>) {
  const source = useAnsweredQuestion(route.params.questionId);
  const choiceIndex = route.params.choiceIndex ?? null;

  return (
    <Screen
      header={<TopBar leave="back" title="Another look" />}
      footer={
        source.data && (
          <Row>
            <AskAiButton {...route.params} />
          </Row>
        )
      }
    >
      <DataView source={source}>
        {(question) => (
          <>
            {question.status === 'removed' && (
              <Notice
                hue="caution"
                message="This question has been removed, so don't rely on it."
              />
            )}
            <QuestionHeading question={question} />
            <Choices
              question={question}
              pickedIndex={choiceIndex}
              correctIndex={question.correctIndex}
            />
            <Explanation question={question} choiceIndex={choiceIndex}>
              <VoteButtons questionId={question.id} onRecord={question.vote} />
            </Explanation>
          </>
        )}
      </DataView>
    </Screen>
  );
}

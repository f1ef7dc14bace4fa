import type { Question } from '@certspar/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import { useAnswering } from '../../hooks/practice/useAnswering';
import type { Choice } from '../../store/practice/answers';
import AppText from '../AppText';
import Button from '../Button';
import Icon from '../Icon';
import Row from '../Row';
import Screen from '../Screen';
import AskAiButton from './AskAiButton';
import Choices from './Choices';
import Explanation from './Explanation';
import QuestionHeading from './QuestionHeading';
import VoteButtons from './VoteButtons';

interface Props {
  header: ReactNode;
  question: Question;
  /** Null until it is answered. */
  choiceIndex: number | null;
  /** Resolves once the answer is stored, to whether it could be. */
  onAnswer(choice: Choice): Promise<boolean>;
  nextLabel: string;
  onNext(): void;
  /** A guest has no votes, review queue or Ask AI. */
  isGuest?: boolean;
}

/** One question, from asking to explaining. Give each question's page a key of its own. */
export default function QuestionPage(props: Props) {
  const { header, question, nextLabel, onNext, isGuest } = props;
  const { pick, isSaving } = useAnswering(question, props.onAnswer);
  const choiceIndex = isSaving ? null : props.choiceIndex;
  const isAnswered = choiceIndex !== null;

  // The footer keeps its room, so that a double tap on Next cannot answer the next question.
  const footer = (
    <Row gap="md" justify="center" align={isAnswered ? 'stretch' : 'center'} style={styles.footer}>
      {!isAnswered && (
        <AppText variant="small" tone="faint">
          Tap a choice to check it.
        </AppText>
      )}
      {isAnswered && !isGuest && <AskAiButton questionId={question.id} choiceIndex={choiceIndex} />}
      {isAnswered && (
        <Button
          label={nextLabel}
          flex={5}
          trailing={<Icon name="arrow-forward" size={18} tone="onHue" />}
          onPress={onNext}
        />
      )}
    </Row>
  );

  return (
    <Screen header={header} footer={footer}>
      <QuestionHeading question={question} />
      <Choices
        question={question}
        pickedIndex={choiceIndex}
        correctIndex={isAnswered ? question.correctIndex : null}
        onPick={pick}
      />
      {isAnswered && (
        <Explanation question={question} choiceIndex={choiceIndex}>
          {!isGuest && <VoteButtons questionId={question.id} />}
        </Explanation>
      )}
      {isAnswered && !isGuest && choiceIndex !== question.correctIndex && (
        <Row gap="xs" justify="center">
          <Icon name="time-outline" size={16} tone="faint" />
          <AppText variant="small" tone="faint">
            Back in your review tomorrow
          </AppText>
        </Row>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { minHeight: theme.size.control },
});

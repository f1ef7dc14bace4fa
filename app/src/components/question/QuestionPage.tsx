import type { Question } from '@certspar/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { theme } from '../../constants/theme';
import { useAnswering } from '../../hooks/practice/useAnswering';
import { useVerdictScroll } from '../../hooks/practice/useVerdictScroll';
import { useMotion } from '../../hooks/useMotion';
import type { Choice } from '../../store/practice/answers';
import Button from '../Button';
import Footnote from '../Footnote';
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
  const { scrollRef, onExplanationLayout } = useVerdictScroll();
  const reveal = useMotion('reveal');

  // The footer keeps its room, so that a double tap on Next cannot answer the next question.
  const footer = (
    <Row gap="md" justify="center" align={isAnswered ? 'stretch' : 'center'} style={styles.footer}>
      {!isAnswered && <Footnote>Tap a choice to check it</Footnote>}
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
    <Screen header={header} footer={footer} scrollRef={scrollRef}>
      <QuestionHeading question={question} />
      <Choices
        question={question}
        pickedIndex={choiceIndex}
        correctIndex={isAnswered ? question.correctIndex : null}
        onPick={pick}
      />
      {isAnswered && (
        <Animated.View style={reveal} onLayout={onExplanationLayout}>
          <Explanation question={question} choiceIndex={choiceIndex}>
            {!isGuest && <VoteButtons questionId={question.id} />}
          </Explanation>
        </Animated.View>
      )}
      {isAnswered && !isGuest && choiceIndex !== question.correctIndex && (
        <Row gap="xs" justify="center">
          <Icon name="time-outline" size={16} tone="faint" />
          <Footnote>Back in your review tomorrow</Footnote>
        </Row>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { minHeight: theme.size.control },
});

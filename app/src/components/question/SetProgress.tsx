import type { Question } from '@certspar/core';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { useLeave } from '../../hooks/useLeave';
import AppText from '../AppText';
import IconButton from '../IconButton';
import Row from '../Row';

interface Props {
  set: { questions: Question[]; answers: { choiceIndex: number }[]; position: number };
}

/** The top of a question: the way out, and a segment for each question with how it went. */
export default function SetProgress({ set: { questions, answers, position } }: Props) {
  const leave = useLeave();
  const marks = questions.map(({ correctIndex }, index) => {
    const answer = answers[index];
    if (answer) return answer.choiceIndex === correctIndex ? 'right' : 'wrong';
    return index === position ? 'accent' : 'outline';
  });
  const rightCount = marks.filter((mark) => mark === 'right').length;

  return (
    <Row gap="md">
      <IconButton icon="close" label="Close" onPress={leave} />
      <Row
        grow
        gap="xs"
        accessible
        role="progressbar"
        aria-label={`Question ${position + 1} of ${questions.length}, ${rightCount} right so far`}
        aria-valuemin={0}
        aria-valuemax={questions.length}
        aria-valuenow={answers.length}
      >
        {marks.map((mark, index) => (
          <View key={index} style={[styles.segment, { backgroundColor: theme.colors[mark] }]} />
        ))}
      </Row>
      <AppText variant="smallStrong" tone="faint">
        <AppText variant="smallStrong">{position + 1}</AppText> / {questions.length}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: theme.size.bar, borderRadius: theme.radius.full },
});

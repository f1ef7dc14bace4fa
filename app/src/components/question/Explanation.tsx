import { countCharacters, type Question } from '@certspar/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../AppText';
import Card from '../Card';
import Rule from '../Rule';
import Stack from '../Stack';

interface Props {
  question: Question;
  choiceIndex: number | null;
  /** Drawn last, under a rule. */
  children?: ReactNode;
}

/** A longer choice would not fit the heading. */
const QUOTED_LENGTH = 18;

export default function Explanation({ question, choiceIndex, children }: Props) {
  const picked = choiceIndex ?? question.correctIndex;
  const whyWrong = question.whyWrong[picked];
  const choice = question.choices[picked] ?? '';
  return (
    <Card>
      {Boolean(whyWrong) && (
        <Stack gap="xs">
          <AppText variant="label" tone="wrong" role="heading">
            Why not{' '}
            {countCharacters(choice) > QUOTED_LENGTH ? (
              'that one'
            ) : (
              <AppText variant="label" tone="wrong" style={styles.asWritten}>
                {choice}
              </AppText>
            )}
          </AppText>
          <AppText tone="soft">{whyWrong}</AppText>
        </Stack>
      )}
      <Stack gap="xs">
        <AppText variant="label" tone="right" role="heading">
          Explanation
        </AppText>
        <AppText tone="soft">{question.explanation}</AppText>
        <AppText variant="small" tone="faint">
          Syllabus topic: {question.topic}
        </AppText>
      </Stack>
      {Boolean(children) && <Rule />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  asWritten: { textTransform: 'none' },
});

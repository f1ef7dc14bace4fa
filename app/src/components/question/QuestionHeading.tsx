import type { Question } from '@certspar/core';
import AppText from '../AppText';
import Stack from '../Stack';
import Stem from './Stem';

interface Props {
  question: Pick<Question, 'sectionName' | 'stem'>;
}

export default function QuestionHeading({ question }: Props) {
  return (
    <Stack gap="xs">
      <AppText variant="label" tone="accent">
        {question.sectionName}
      </AppText>
      <Stem text={question.stem} />
    </Stack>
  );
}

import {
  accuracyOf,
  answersUntilDiagnosis,
  DIAGNOSIS,
  weakestSection,
  type SectionScore,
} from '@certspar/core';
import { accuracyHue, percentOf } from '../../utils/studyWording';
import { counted } from '../../utils/wording';
import AppText from '../AppText';
import Card from '../Card';
import Row from '../Row';
import Stack from '../Stack';

interface Props {
  sections: SectionScore[];
}

export default function WeakestSectionCard({ sections }: Props) {
  const weakest = weakestSection(sections);
  const answered = sections.reduce((sum, section) => sum + section.answered, 0);

  if (!weakest || accuracyOf(weakest) === 1) {
    const rule = `A section is judged once it has ${DIAGNOSIS.leastPerSection} of your answers.`;
    return (
      <Card>
        <AppText variant="question" role="heading">
          {weakest ? 'No weak section so far' : 'Too early to tell'}
        </AppText>
        <AppText tone="soft">
          {weakest ? rule : `${rule} The nearest needs ${answersUntilDiagnosis(sections)} more.`}
        </AppText>
      </Card>
    );
  }

  const share = accuracyOf(weakest);
  return (
    <Card>
      <Row gap="md">
        <Stack gap="xs" grow>
          <AppText variant="label">Weakest section</AppText>
          <AppText variant="question" role="heading">
            {weakest.name}
          </AppText>
          <AppText variant="small" tone="soft">
            From your last {counted(Math.min(answered, DIAGNOSIS.attempts), 'answer')}
          </AppText>
        </Stack>
        <AppText variant="figureLarge" tone={accuracyHue(share)}>
          {percentOf(share)}%
        </AppText>
      </Row>
    </Card>
  );
}

import {
  accuracyOf,
  answersUntilDiagnosis,
  DIAGNOSIS,
  sumOf,
  type SectionScore,
} from '@certspar/core';
import { useRoom } from '../../hooks/useRoom';
import { sectionToWorkOn } from '../../utils/sectionToWorkOn';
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
  const { isCrowded } = useRoom();
  const weakest = sectionToWorkOn(sections);
  const answered = sumOf(sections, (section) => section.answered);

  if (!weakest) {
    const needed = answersUntilDiagnosis(sections);
    const rule = `A section is judged once it has ${DIAGNOSIS.leastPerSection} of your answers.`;
    return (
      <Card>
        <AppText variant="question" role="heading">
          {needed === 0 ? 'No weak section so far' : 'Too early to tell'}
        </AppText>
        <AppText tone="soft">
          {needed === 0 ? rule : `${rule} The nearest needs ${needed} more.`}
        </AppText>
      </Card>
    );
  }

  const Layout = isCrowded ? Stack : Row;
  const share = accuracyOf(weakest);
  return (
    <Card>
      <Layout gap="md">
        <Stack gap="xs" grow={!isCrowded}>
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
      </Layout>
    </Card>
  );
}

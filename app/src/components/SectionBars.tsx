import { accuracyOf, type SetScore } from '@certspar/core';
import { useRoom } from '../hooks/useRoom';
import { accuracyHue, percentOf } from '../utils/studyWording';
import AppText from './AppText';
import Card from './Card';
import Meter from './Meter';
import Row from './Row';
import Stack from './Stack';

interface Props {
  sections: SetScore['sections'];
}

export default function SectionBars({ sections }: Props) {
  const { isCrowded } = useRoom();
  return (
    <Card>
      <AppText variant="label" role="heading">
        Accuracy by section
      </AppText>
      {sections.map((section) => {
        const { id, name, answered, correct } = section;
        const share = accuracyOf(section);
        return (
          <Stack key={id} gap="xs">
            <Row wrap={isCrowded} align="flex-end" justify="space-between">
              <AppText variant="bodyStrong">{name}</AppText>
              <Row>
                <AppText variant="small" tone="faint">
                  {correct} of {answered}
                </AppText>
                <AppText variant="bodyStrong" tone={accuracyHue(share)}>
                  {percentOf(share)}%
                </AppText>
              </Row>
            </Row>
            <Meter share={share} hue={accuracyHue(share)} label={`Accuracy in ${name}`} />
          </Stack>
        );
      })}
    </Card>
  );
}

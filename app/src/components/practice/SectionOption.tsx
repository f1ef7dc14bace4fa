import { accuracyOf } from '@certspar/core';
import { StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import type { SectionChoice } from '../../hooks/practice/useSectionChoices';
import { accuracyHue, percentOf } from '../../utils/studyWording';
import AppText from '../AppText';
import Card from '../Card';
import Meter from '../Meter';
import Pill from '../Pill';
import RadioMark from '../RadioMark';
import Row from '../Row';
import Stack from '../Stack';

interface Props {
  section: SectionChoice;
  isChosen: boolean;
  onChoose(): void;
}

export default function SectionOption({ section, isChosen, onChoose }: Props) {
  const { name, weight, size, seen, answered, isWeakest } = section;
  const accuracy = accuracyOf(section);
  return (
    <Card role="radio" aria-checked={isChosen} onPress={onChoose} style={isChosen && styles.chosen}>
      <Row gap="md">
        <RadioMark isChosen={isChosen} />
        <Stack grow>
          <AppText variant="heading">{name}</AppText>
          <Row wrap justify="space-between">
            <AppText variant="small" tone="soft">
              {weight === null ? 'No published weight' : `${Math.round(weight)}% of the exam`}
            </AppText>
            {isWeakest && <Pill label="Weakest" hue="caution" />}
          </Row>
        </Stack>
      </Row>
      <Stack gap="sm">
        <Meter share={size === 0 ? 0 : seen / size} label="Coverage" />
        <Row justify="space-between">
          <AppText variant="small" tone="soft">
            {size === 0 ? 'Written when you start' : `${seen} of ${size} seen`}
          </AppText>
          <AppText variant="smallStrong" tone={answered === 0 ? 'faint' : accuracyHue(accuracy)}>
            {answered === 0 ? 'No accuracy yet' : `${percentOf(accuracy)}% right`}
          </AppText>
        </Row>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  chosen: { borderColor: theme.colors.accent },
});

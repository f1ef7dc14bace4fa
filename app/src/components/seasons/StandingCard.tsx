import type { Rankings, SeasonChoice } from '@certspar/core';
import { StyleSheet } from 'react-native';
import { deviationNote } from '../../utils/seasonWording';
import AppText from '../AppText';
import Card from '../Card';
import Figure from '../Figure';
import Row from '../Row';
import Rule from '../Rule';
import Stack from '../Stack';
import StandingFigures from './StandingFigures';

interface Props {
  rankings: Rankings;
  season: SeasonChoice;
}

export default function StandingCard({ rankings, season }: Props) {
  const deviation = rankings.me?.deviation?.toFixed(1);
  return (
    <Card>
      <Row gap="lg" align="stretch">
        <Stack justify="space-between" style={styles.score}>
          <Figure
            label="Deviation score"
            value={deviation ?? '—'}
            variant="figureHuge"
            tone={deviation ? 'accent' : 'faint'}
          />
          <AppText variant="small" tone="soft">
            {deviationNote(rankings, season)}
          </AppText>
        </Stack>
        <Rule />
        <Stack gap="sm" justify="space-between" style={styles.figures}>
          <StandingFigures rankings={rankings} season={season} />
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ score: { flex: 5 }, figures: { flex: 3 } });

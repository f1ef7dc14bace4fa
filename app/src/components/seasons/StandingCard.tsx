import type { Rankings, SeasonChoice } from '@certspar/core';
import { StyleSheet } from 'react-native';
import { useRoom } from '../../hooks/useRoom';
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
  const { isCrowded } = useRoom();
  const Layout = isCrowded ? Stack : Row;
  return (
    <Card>
      <Layout gap="lg" align="stretch">
        <Stack justify="space-between" style={!isCrowded && styles.score}>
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
        <Stack gap="sm" justify="space-between" style={!isCrowded && styles.figures}>
          <StandingFigures rankings={rankings} season={season} />
        </Stack>
      </Layout>
    </Card>
  );
}

const styles = StyleSheet.create({ score: { flex: 5 }, figures: { flex: 3 } });

import { useNavigation } from '@react-navigation/native';
import { useRankings } from '../../hooks/seasons/useRankings';
import { useTimeLeft } from '../../hooks/seasons/useTimeLeft';
import { useLearner } from '../../hooks/useLearner';
import type { ScreenProps } from '../../navigation/types';
import { recordOf, SEASON_NAMES } from '../../utils/seasonWording';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import Pill from '../Pill';
import Row from '../Row';
import Rule from '../Rule';
import StandingFigures from './StandingFigures';

/** The learner's standing in their own certification, as a way into the rankings. */
export default function SeasonCard() {
  const navigation = useNavigation<ScreenProps<'BattleLobby'>['navigation']>();
  const { data: rankings, isLoading } = useRankings(useLearner().targetCertId, 'current');
  const timeLeft = useTimeLeft(rankings?.season);

  function summary(): string {
    if (!rankings) return isLoading ? 'Loading your standing…' : "Your standing didn't load";
    return rankings.me ? recordOf(rankings.me) : 'No ranked battles yet';
  }

  return (
    <Card onPress={() => navigation.navigate('Rankings')}>
      <Row wrap justify="space-between">
        <AppText variant="label">{SEASON_NAMES.current}</AppText>
        <Pill icon="time-outline" label={timeLeft ?? 'Weekly'} />
      </Row>
      <Row wrap gap="huge" align="flex-start">
        <StandingFigures rankings={rankings} season="current" />
      </Row>
      <Rule />
      <Row gap="xs">
        <AppText grow variant="small" tone="soft">
          {summary()}
        </AppText>
        <AppText variant="smallStrong" tone="accent">
          Rankings
        </AppText>
        <Icon name="chevron-forward" size={16} tone="accent" />
      </Row>
    </Card>
  );
}

import { otherSide, type BattleResult, type Side } from '@certspar/core';
import { StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import { useRoom } from '../../hooks/useRoom';
import { signed, whyUnrated } from '../../utils/battleWording';
import { grouped } from '../../utils/wording';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Card from '../Card';
import Icon from '../Icon';
import Pill from '../Pill';
import Row from '../Row';
import Rule from '../Rule';
import Stack from '../Stack';

interface Props {
  result: BattleResult;
}

function Corner({ result, side }: Props & { side: Side }) {
  const { isNarrow } = useRoom();
  const isYou = side === result.side;
  const name = isYou ? 'You' : result.players[side].displayName;
  const hue = isYou ? 'accent' : 'opponent';
  const align = isYou ? undefined : 'right';
  return (
    <Row
      grow
      gap="md"
      accessible
      role="group"
      aria-label={`${name}: ${result.scores[side]} points`}
      style={!isYou && styles.mirrored}
    >
      {!isNarrow && <Avatar person={result.players[side]} hue={hue} />}
      <Stack grow>
        <AppText variant="smallStrong" tone="soft" align={align} numberOfLines={1}>
          {name}
        </AppText>
        <AppText variant="figureLarge" tone={hue} align={align}>
          {result.scores[side]}
        </AppText>
      </Stack>
    </Row>
  );
}

function RatingChange({ before, after }: { before: number; after: number }) {
  const change = after - before;
  return (
    <Row accessible role="group" aria-label={`Your rating went from ${before} to ${after}`}>
      <AppText tone="faint">{grouped(before)}</AppText>
      <Icon name="arrow-forward" size={14} tone="faint" />
      <AppText variant="figure">{grouped(after)}</AppText>
      <Pill
        label={signed(change)}
        hue={change === 0 ? undefined : change > 0 ? 'right' : 'wrong'}
      />
    </Row>
  );
}

export default function FinalScores({ result }: Props) {
  const rating = result.ratings?.[result.side];
  return (
    <Card style={styles.card}>
      <Row gap="xs">
        <Corner result={result} side={result.side} />
        <AppText variant="label">vs</AppText>
        <Corner result={result} side={otherSide(result.side)} />
      </Row>
      <Rule />
      <Row wrap gap="xs" justify="space-between">
        <AppText variant="label">Your rating</AppText>
        {rating ? (
          <RatingChange {...rating} />
        ) : (
          <AppText variant="small" tone="soft">
            {whyUnrated(result)}
          </AppText>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: theme.space.md },
  mirrored: { flexDirection: 'row-reverse' },
});

import { otherSide, type BattleStart, type Side } from '@certspar/core';
import { StyleSheet } from 'react-native';
import { theme, type Hue } from '../../constants/theme';
import type { Bout } from '../../store/battle/useBattleStore';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Card from '../Card';
import Row from '../Row';
import Rule from '../Rule';
import Stack from '../Stack';
import ProgressLane from './ProgressLane';
import TimerRing from './TimerRing';

interface Props {
  start: BattleStart;
  bout: Bout;
  /** Leaves more of a short screen to the question. */
  compact: boolean;
}

export default function Scoreboard({ start: { players, side }, bout, compact }: Props) {
  const rival = otherSide(side);
  const you = { side, name: 'You', hue: 'accent' } as const;
  const opponent = { side: rival, name: players[rival].displayName, hue: 'opponent' } as const;

  const corner = (player: { side: Side; name: string; hue: Hue }) => (
    <Stack
      grow
      accessible
      role="group"
      aria-label={`${player.name}: ${bout.scores[player.side]} points`}
    >
      {!compact && (
        <Stack align="center" style={styles.portrait}>
          <Avatar person={players[player.side]} size={48} hue={player.hue} />
        </Stack>
      )}
      <AppText
        variant="smallStrong"
        tone="soft"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={theme.growth.pinned}
      >
        {player.name}
      </AppText>
      <AppText variant="figureLarge" tone={player.hue} align="center" maxFontSizeMultiplier={1.1}>
        {bout.scores[player.side]}
      </AppText>
    </Stack>
  );

  return (
    <Card style={compact && styles.tight}>
      <Row gap="md">
        {corner(you)}
        <TimerRing bout={bout} compact={compact} />
        {corner(opponent)}
      </Row>
      {!compact && <Rule />}
      <Stack gap={compact ? undefined : 'sm'}>
        <ProgressLane {...you} bout={bout} />
        <ProgressLane {...opponent} bout={bout} isAway={bout.opponentForfeitsAt !== null} />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  portrait: { marginBottom: theme.space.xs },
  tight: {
    paddingHorizontal: theme.space.md,
    paddingVertical: theme.space.sm,
    gap: theme.space.xs,
  },
});

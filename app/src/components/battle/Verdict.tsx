import type { BattleResult } from '@certspar/core';
import { StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import { standingIn, whyItEnded } from '../../utils/battleWording';
import AppText from '../AppText';
import Icon from '../Icon';
import Stack from '../Stack';

interface Props {
  result: BattleResult;
}

export default function Verdict({ result }: Props) {
  const { title, icon, hue } = standingIn(result);
  const hasWon = result.winner === result.side;
  const ground = hasWon ? styles.winning : { backgroundColor: theme.washes[hue] };
  return (
    <Stack align="center" style={styles.area}>
      <Stack align="center" justify="center" style={[styles.medal, ground]}>
        <Icon name={icon} size={40} tone={hasWon ? 'onHue' : hue} />
      </Stack>
      <AppText variant="title" role="heading" align="center">
        {title}
      </AppText>
      <AppText tone="soft" align="center">
        {whyItEnded(result)}
      </AppText>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // The room above keeps the glow from being cut off by the edge of the scroll view.
  area: { paddingTop: theme.space.xl, paddingBottom: theme.space.xs },
  medal: { width: 80, height: 80, marginBottom: theme.space.md, borderRadius: theme.radius.full },
  winning: { backgroundColor: theme.colors.caution, boxShadow: theme.glows.caution },
});

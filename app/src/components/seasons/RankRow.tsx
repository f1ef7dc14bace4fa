import type { RankEntry } from '@certspar/core';
import { memo } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { theme } from '../../constants/theme';
import { useRoom } from '../../hooks/useRoom';
import { recordOf } from '../../utils/seasonWording';
import { grouped } from '../../utils/wording';
import AppText from '../AppText';
import Avatar from '../Avatar';
import TableLine from './TableLine';

interface Props {
  entry: RankEntry;
  isOwn: boolean;
  style?: StyleProp<ViewStyle>;
}

const AVATAR_SIZE = 28;

function RankRow({ entry, isOwn, style }: Props) {
  const { rank, rating, wins, losses, displayName, userId } = entry;
  const name = isOwn ? `${displayName} (you)` : displayName;
  const { isCrowded } = useRoom();
  const placeTone = rank === 1 ? 'caution' : 'soft';
  return (
    <TableLine
      accessible
      role="group"
      aria-label={`Rank ${grouped(rank)}, ${name}, rating ${grouped(rating)}, ${recordOf(entry)}`}
      style={[isOwn && styles.own, style]}
      record={
        <AppText variant="small" tone="faint" style={styles.digits}>
          {wins}–{losses}
        </AppText>
      }
      rating={
        <AppText variant="button" style={styles.digits}>
          {grouped(rating)}
        </AppText>
      }
    >
      <AppText
        variant="bodyStrong"
        tone={isOwn ? 'accent' : placeTone}
        align="center"
        style={[styles.digits, styles.rank]}
      >
        {grouped(rank)}
      </AppText>
      {!isCrowded && (
        <Avatar person={entry} size={AVATAR_SIZE} hue={isOwn ? 'accent' : undefined} />
      )}
      <AppText
        grow
        variant="bodyStrong"
        tone={userId === null ? 'faint' : 'text'}
        numberOfLines={1}
        style={styles.name}
      >
        {name}
      </AppText>
    </TableLine>
  );
}

// The table draws again whenever a row scrolls into view.
export default memo(RankRow);

const styles = StyleSheet.create({
  own: { backgroundColor: theme.washes.accent },
  digits: { fontVariant: ['tabular-nums'] },
  rank: { minWidth: 30, flexShrink: 0, marginLeft: -theme.space.xs },
  name: { marginLeft: theme.space.xs },
});

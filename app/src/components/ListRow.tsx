import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme, type Hue } from '../constants/theme';
import { useRoom } from '../hooks/useRoom';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import IconTile from './IconTile';
import Stack from './Stack';
import Tappable from './Tappable';

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  hue?: Hue;
  /** In place of the icon, such as an avatar. */
  leading?: ReactNode;
  /** In place of the chevron that a pressable row gets. `false` suits a row that leads nowhere. */
  trailing?: ReactNode;
  /** Cuts the title and the detail to this many lines each, or twice as many in large text. */
  lines?: number;
  onPress?(): void;
}

/** One line of a `RowGroup` or a list. */
export default function ListRow(props: Props) {
  const { title, detail, icon, hue, leading, trailing, onPress } = props;
  const { isCrowded } = useRoom();
  const lines = props.lines && props.lines * (isCrowded ? 2 : 1);
  const content = (
    <>
      {icon && !isCrowded ? <IconTile icon={icon} hue={hue} /> : leading}
      <Stack grow>
        <AppText variant="heading" numberOfLines={lines}>
          {title}
        </AppText>
        {Boolean(detail) && (
          <AppText variant="small" tone="soft" numberOfLines={lines}>
            {detail}
          </AppText>
        )}
      </Stack>
      {trailing ?? (onPress && !isCrowded && <Icon name="chevron-forward" tone="faint" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable onPress={() => onPress()} style={styles.row}>
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    minHeight: theme.size.control,
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.md,
  },
});

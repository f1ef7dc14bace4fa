import { StyleSheet } from 'react-native';
import { theme, type Tone } from '../../constants/theme';
import { useRoom } from '../../hooks/useRoom';
import AppText from '../AppText';
import Card from '../Card';
import Icon, { type IconName } from '../Icon';
import Row from '../Row';

interface Props {
  icon: IconName;
  tone: Tone;
  value: string;
  unit?: string;
  caption: string;
  onPress?(): void;
}

/** One of a row of tiles, or a line of its own on a narrow screen. */
export default function NextStepCard({ icon, tone, value, unit = '', caption, onPress }: Props) {
  const { isNarrow } = useRoom();
  const mark = <Icon name={icon} tone={tone} />;
  const chevron = onPress && <Icon name="chevron-forward" size={16} tone="faint" />;
  return (
    <Card
      aria-label={`${value}${unit} ${caption}`}
      onPress={onPress}
      style={isNarrow ? styles.line : styles.tile}
    >
      {isNarrow ? (
        mark
      ) : (
        <Row justify="space-between">
          {mark}
          {chevron}
        </Row>
      )}
      <AppText
        variant={isNarrow || value.length > 2 ? 'figure' : 'figureLarge'}
        numberOfLines={1}
        style={styles.value}
      >
        {value}
        <AppText variant="button" maxFontSizeMultiplier={theme.growth.display} style={styles.value}>
          {unit}
        </AppText>
      </AppText>
      <AppText variant="small" tone="soft" numberOfLines={3} grow={isNarrow}>
        {caption}
      </AppText>
      {isNarrow && chevron}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: theme.space.xs, padding: theme.space.md },
  line: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: theme.space.sm,
  },
  value: {
    minWidth: theme.space.huge,
    flexShrink: 0,
    lineHeight: theme.type.figureLarge.lineHeight,
  },
});

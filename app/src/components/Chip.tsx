import { StyleSheet } from 'react-native';
import { theme, type Hue } from '../constants/theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Tappable from './Tappable';

interface Props {
  label: string;
  isOn: boolean;
  onPress(): void;
  icon?: IconName;
  hue?: Hue;
}

/** A small button that stays on. Its icon becomes a tick, so that colour does not speak alone. */
export default function Chip({ label, isOn, onPress, icon, hue = 'accent' }: Props) {
  const tone = isOn ? hue : 'text';
  const shownIcon = isOn ? 'checkmark' : icon;
  const lit = { borderColor: theme.colors[hue], backgroundColor: theme.washes[hue] };
  return (
    <Tappable
      aria-label={label}
      aria-pressed={isOn}
      accessibilityState={{ selected: isOn }}
      onPress={() => onPress()}
      style={[styles.chip, isOn && lit]}
    >
      {shownIcon && <Icon name={shownIcon} size={16} tone={tone} />}
      <AppText variant="smallStrong" tone={tone}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.sm,
    paddingHorizontal: theme.space.lg,
    borderWidth: 1,
    borderColor: theme.colors.outlineStrong,
    borderRadius: theme.radius.full,
  },
});

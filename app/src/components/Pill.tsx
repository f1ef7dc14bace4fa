import { StyleSheet } from 'react-native';
import { theme, type Hue } from '../constants/theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Row from './Row';

interface Props {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  hue?: Hue;
}

export default function Pill({ label, icon, trailingIcon, hue }: Props) {
  const backgroundColor = hue ? theme.washes[hue] : theme.colors.raised;
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor }]}>
      {icon && <Icon name={icon} size={14} tone={hue} />}
      <AppText
        variant="smallStrong"
        tone={hue ?? 'soft'}
        maxFontSizeMultiplier={theme.growth.pinned}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={12} tone={hue} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: theme.space.md,
    paddingVertical: theme.space.xs,
    borderRadius: theme.radius.full,
  },
});

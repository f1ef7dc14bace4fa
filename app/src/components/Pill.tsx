import { StyleSheet } from 'react-native';
import { theme, type Hue } from '../constants/theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Row from './Row';

interface Props {
  label: string;
  icon?: IconName;
  hue?: Hue;
}

export default function Pill({ label, icon, hue }: Props) {
  const backgroundColor = hue ? theme.washes[hue] : theme.colors.raised;
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor }]}>
      {icon && <Icon name={icon} size={14} tone={hue} />}
      <AppText variant="smallStrong" tone={hue ?? 'soft'}>
        {label}
      </AppText>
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

import { StyleSheet } from 'react-native';
import { theme } from '../constants/theme';
import Icon, { type IconName } from './Icon';
import Tappable from './Tappable';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  kind?: 'outlined' | 'primary' | 'bare';
  disabled?: boolean;
}

export default function IconButton({ icon, label, onPress, kind = 'outlined', disabled }: Props) {
  const isLit = kind === 'primary' && !disabled;
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.circle, kind !== 'bare' && (isLit ? styles.lit : styles.outlined)]}
    >
      <Icon name={icon} size={22} tone={isLit ? 'onHue' : disabled ? 'faint' : 'soft'} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: theme.radius.full },
  outlined: {
    backgroundColor: theme.colors.card,
    borderWidth: 1,
    borderColor: theme.colors.outline,
  },
  lit: { backgroundColor: theme.colors.accent },
});

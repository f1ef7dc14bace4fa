import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { theme, type Tone } from '../constants/theme';
import { useRoom } from '../hooks/useRoom';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Spinner from './Spinner';
import Tappable from './Tappable';

type Kind = 'primary' | 'secondary' | 'tinted' | 'quiet' | 'danger';

interface Props {
  label: string;
  onPress(): void;
  kind?: Kind;
  icon?: IconName;
  /** Drawn after the label, such as an arrow or a count. */
  trailing?: ReactNode;
  /** A pill of the least touch height, for use inside a card. */
  compact?: boolean;
  /** Its share of a row. */
  flex?: number;
  busy?: boolean;
  disabled?: boolean;
}

const LABEL_TONES: Record<Kind, Tone> = {
  primary: 'onHue',
  secondary: 'text',
  tinted: 'accent',
  quiet: 'accent',
  danger: 'onHue',
};

export default function Button(props: Props) {
  const { label, onPress, kind = 'primary', icon, trailing, compact, flex, busy, disabled } = props;
  const tone = disabled ? 'faint' : LABEL_TONES[kind];
  const { isCrowded } = useRoom();
  const sharesRow = compact || flex !== undefined;
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[kind],
        compact && styles.compact,
        disabled && kind !== 'quiet' && styles.disabled,
        flex !== undefined && { flex },
      ]}
    >
      {busy && <Spinner inline tone={tone} />}
      {!busy && !isCrowded && icon && (
        <Icon name={icon} size={18} tone={tone === 'text' ? 'accent' : tone} />
      )}
      <AppText
        variant={compact ? 'bodyStrong' : 'button'}
        tone={tone}
        align="center"
        maxFontSizeMultiplier={sharesRow ? theme.growth.pinned : theme.growth.reading}
      >
        {label}
      </AppText>
      {trailing}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.space.sm,
    minHeight: theme.size.control,
    paddingHorizontal: theme.space.md,
    paddingVertical: theme.space.sm,
    borderRadius: theme.radius.card,
  },
  compact: {
    minHeight: theme.size.touch,
    paddingHorizontal: theme.space.lg,
    borderRadius: theme.radius.sheet,
  },
  primary: { backgroundColor: theme.colors.accent },
  secondary: {
    backgroundColor: theme.colors.card,
    borderWidth: 1,
    borderColor: theme.colors.outlineStrong,
  },
  tinted: { backgroundColor: theme.washes.accent },
  quiet: { minHeight: theme.size.touch },
  danger: { backgroundColor: theme.colors.wrong },
  disabled: { backgroundColor: theme.colors.raised, borderColor: theme.colors.outline },
});

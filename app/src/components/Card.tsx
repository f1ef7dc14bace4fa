import { StyleSheet, View, type ViewProps } from 'react-native';
import { theme } from '../constants/theme';
import Tappable from './Tappable';

interface Props extends Omit<ViewProps, 'hitSlop'> {
  /** No padding or gaps, for rows that run from edge to edge. */
  flush?: boolean;
  onPress?(): void;
}

export default function Card({ flush, onPress, style, ...rest }: Props) {
  const look = [styles.card, flush ? styles.flush : styles.padded, style];
  if (onPress) return <Tappable onPress={() => onPress()} style={look} {...rest} />;
  // A labelled card is read as one sentence instead of piece by piece.
  const spoken = rest['aria-label'] ? ({ accessible: true, role: 'group' } as const) : undefined;
  return <View style={look} {...spoken} {...rest} />;
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: theme.colors.card,
    borderWidth: 1,
    borderColor: theme.colors.outline,
    borderRadius: theme.radius.card,
  },
  padded: { padding: theme.space.lg, gap: theme.space.md },
  flush: { overflow: 'hidden' },
});

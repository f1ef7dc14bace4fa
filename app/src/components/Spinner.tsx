import { ActivityIndicator, StyleSheet } from 'react-native';
import { theme, type Tone } from '../constants/theme';

interface Props {
  /** Small and unspoken, beside words that say what is awaited. */
  inline?: boolean;
  tone?: Tone;
}

export default function Spinner({ inline, tone = 'accent' }: Props) {
  const color = theme.colors[tone];
  if (inline) return <ActivityIndicator aria-hidden color={color} />;
  return <ActivityIndicator aria-label="Loading" size="large" color={color} style={styles.area} />;
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, padding: theme.space.xl },
});

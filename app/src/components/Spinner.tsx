import { ActivityIndicator, StyleSheet } from 'react-native';
import { theme } from '../constants/theme';

export default function Spinner() {
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={theme.colors.accent}
      style={styles.area}
    />
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, padding: theme.space.xl },
});

import { StyleSheet, View } from 'react-native';
import { theme } from '../constants/theme';

/** A hairline across a stack, or down a row. */
export default function Rule() {
  return <View style={styles.rule} />;
}

const styles = StyleSheet.create({
  rule: { alignSelf: 'stretch', minWidth: 1, minHeight: 1, backgroundColor: theme.colors.outline },
});

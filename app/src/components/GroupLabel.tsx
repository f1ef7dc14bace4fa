import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { theme } from '../constants/theme';
import AppText from './AppText';

/** Heads the cards below it, and keeps its distance from those above. */
export default function GroupLabel({ children }: PropsWithChildren) {
  return (
    <AppText variant="label" role="heading" style={styles.apart}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  apart: { marginTop: theme.space.sm },
});

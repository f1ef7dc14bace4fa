import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { theme } from '../constants/theme';
import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';

interface Props {
  title: string;
  onClose(): void;
  /** Takes the full height, for a list that scrolls by itself. */
  tall?: boolean;
  children: ReactNode;
}

/** A panel from the bottom of the screen. It is open for as long as it is rendered. */
export default function Sheet({ title, onClose, tall, children }: Props) {
  const insets = useSafeAreaInsets();
  // While one modal is fading, iOS ignores a request to close it or to open another, and the app
  // is left under a layer that swallows every touch.
  const fades = !useReducedMotion() && Platform.OS !== 'ios';
  const edges = {
    marginTop: insets.top + theme.space.xl,
    paddingBottom: insets.bottom + theme.space.lg,
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      // A modal would otherwise stay over a screen that opens by itself, as a battle does.
      visible={useIsFocused()}
      animationType={fades ? 'fade' : 'none'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.scrim}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.panel, styles.spaced, edges, tall && styles.tall]}>
          <Row>
            <AppText variant="question" role="heading" grow>
              {title}
            </AppText>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
          {tall ? (
            children
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.spaced}>
              {children}
            </ScrollView>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: theme.colors.scrim },
  panel: {
    flexShrink: 1,
    padding: theme.space.lg,
    borderTopLeftRadius: theme.radius.sheet,
    borderTopRightRadius: theme.radius.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: theme.colors.outline,
    backgroundColor: theme.colors.inset,
  },
  spaced: { gap: theme.space.md },
  tall: { flex: 1 },
});

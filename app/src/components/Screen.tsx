import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { theme } from '../constants/theme';

interface Props {
  /** Pinned above the content. */
  header?: ReactNode;
  /** Pinned below the content, and above the keyboard. */
  footer?: ReactNode;
  /** Turn off when the content is a list that scrolls by itself. */
  scrolls?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** The frame of every screen: gutters, safe areas, scrolling and room for the keyboard. */
export default function Screen({ header, footer, scrolls = true, scrollRef, children }: Props) {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = isAboveTabBar ? 0 : insets.bottom;

  return (
    // The keyboard covers the home bar, so that padding is taken back while it is open.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-paddingBottom}
      style={styles.page}
    >
      <View style={[styles.fill, { paddingTop: insets.top + theme.space.md, paddingBottom }]}>
        {Boolean(header) && <View style={[styles.column, styles.header]}>{header}</View>}
        {scrolls ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.column, styles.scrolled]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.column, styles.fill]}>{children}</View>
        )}
        {Boolean(footer) && (
          <View style={[styles.column, styles.footer, isAboveTabBar && styles.clearOfCentreTab]}>
            {footer}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: theme.colors.page },
  fill: { flex: 1 },
  column: { paddingHorizontal: theme.space.lg, gap: theme.space.md },
  header: { paddingBottom: theme.space.md },
  scrolled: { flexGrow: 1, paddingTop: theme.space.xs, paddingBottom: theme.space.xxl },
  footer: { gap: theme.space.sm, paddingVertical: theme.space.md },
  clearOfCentreTab: { marginBottom: theme.size.centreTabLift },
});

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Tappable from '../components/Tappable';
import { theme } from '../constants/theme';
import { useUnreadCount } from '../hooks/community/useUnreadCount';
import type { TabRoutes } from './types';

const TABS = {
  Home: { label: 'Home', icon: 'home' },
  StudyTab: { label: 'Study', icon: 'book' },
  BattleTab: { label: 'Battle', icon: 'flash' },
  Community: { label: 'Community', icon: 'people' },
  ProfileTab: { label: 'Profile', icon: 'person' },
} as const satisfies Record<keyof TabRoutes, object>;

export default function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const unreadCount = useUnreadCount();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, theme.space.sm) }]}
    >
      {state.routes.map(({ key, name }, index) => {
        const { label, icon } = TABS[name as keyof TabRoutes];
        const isCurrent = index === state.index;
        const tone = isCurrent ? 'accent' : 'faint';
        const hasUnread = name === 'Community' && unreadCount > 0;

        function open() {
          // A stack that hears this while it is showing returns to its first screen.
          navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
          if (!isCurrent) navigation.navigate(name);
        }

        return (
          <Tappable
            key={key}
            role="tab"
            aria-label={hasUnread ? `${label}, ${unreadCount} unread` : label}
            aria-selected={isCurrent}
            onPress={open}
            style={styles.tab}
          >
            {name === 'BattleTab' ? (
              <View style={styles.raised}>
                <Icon name={icon} size={26} tone="onHue" />
              </View>
            ) : (
              <View>
                <Icon name={isCurrent ? icon : `${icon}-outline`} size={24} tone={tone} />
                {hasUnread && <View style={styles.dot} />}
              </View>
            )}
            <AppText variant="tab" tone={tone} numberOfLines={1} allowFontScaling={false}>
              {label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: theme.colors.outline,
    backgroundColor: theme.colors.card,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: theme.space.xs },
  raised: {
    width: theme.size.centreTab,
    height: theme.size.centreTab,
    marginTop: -theme.size.centreTabLift,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: theme.space.xs,
    borderColor: theme.colors.page,
    borderRadius: theme.radius.full,
    backgroundColor: theme.colors.accent,
    boxShadow: theme.glows.accent,
  },
  dot: {
    position: 'absolute',
    right: -theme.space.xs,
    width: theme.space.sm,
    height: theme.space.sm,
    borderRadius: theme.radius.full,
    backgroundColor: theme.colors.caution,
  },
});

import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useI18n } from '@/lib/i18n/use-i18n';
import { createStylesHook, radius, size, spacing } from '@/lib/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export const TABS = [
  { route: 'index', labelKey: 'tabs.week', icon: 'calendar' },
  { route: 'explore', labelKey: 'tabs.explore', icon: 'compass' },
  { route: 'tantie', labelKey: 'tabs.assistant', icon: 'chatbubble-ellipses' },
  { route: 'list', labelKey: 'tabs.list', icon: 'basket' },
  { route: 'favourites', labelKey: 'tabs.favourites', icon: 'heart' },
] as const;

export const TabBar = ({ state, navigation, insets }: BottomTabBarProps): ReactElement => {
  const styles = useStyles();
  const { t } = useI18n();
  const activeRoute = state.routes[state.index]?.name;
  return (
    <View
      role="navigation"
      style={[styles.frame, { paddingBottom: Math.max(insets.bottom, spacing.xl) }]}
    >
      <View role="tablist" style={styles.bar}>
        {TABS.map(({ route, labelKey, icon }) => {
          const isActive = route === activeRoute;
          const color = isActive ? 'onGold' : 'onBar';
          return (
            <Touchable
              key={route}
              role="tab"
              aria-selected={isActive}
              onPress={() => navigation.navigate(route)}
              style={[styles.tab, isActive && styles.activeTab]}
            >
              <Icon name={isActive ? icon : `${icon}-outline`} color={color} />
              <Text variant="tab" color={color} numberOfLines={1}>
                {t(labelKey)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
};

const useStyles = createStylesHook((colors) => ({
  frame: { paddingHorizontal: spacing.xl, paddingTop: spacing.xxs, backgroundColor: colors.bg },
  bar: {
    width: '100%',
    maxWidth: size.formWidth,
    minHeight: size.bar,
    flexDirection: 'row',
    alignSelf: 'center',
    padding: spacing.xxs,
    borderRadius: radius.sheet,
    backgroundColor: colors.bar,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sheet - spacing.xxs,
  },
  activeTab: { backgroundColor: colors.gold },
}));

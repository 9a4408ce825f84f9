import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Icon } from '../icon';
import { Text } from '../text';
import { MAX_LINE_WIDTH } from '../theme/layout';
import { createStylesHook } from '../theme/theme';
import { FONTS } from '../theme/typography';
import { useIsShortWindow } from '../theme/use-is-short-window';
import { TAB_ROLE, Touchable } from '../touchable';
import { usePreload } from '../use-preload';

export interface Tab {
  routeName: string;
  label: string;
  icon: LucideIcon;
}

export function TabBar({ tabs, state, navigation, insets }: BottomTabBarProps & { tabs: Tab[] }) {
  const styles = useStyles();

  const findRoute = (routeName: string) => state.routes.find((route) => route.name === routeName);

  // Both `navigate` and `preload` replace the route's parameters, so each passes them back.
  function selectTab(routeName: string) {
    const route = findRoute(routeName);
    // Lists listen to this event to scroll to the top when their own tab is pressed.
    navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
    navigation.navigate(routeName, route?.params);
  }

  function preloadTab(routeName: string) {
    navigation.preload(routeName, findRoute(routeName)?.params);
  }

  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map((tab) => (
          <TabButton
            key={tab.routeName}
            tab={tab}
            isSelected={state.routes[state.index]?.name === tab.routeName}
            onPress={() => selectTab(tab.routeName)}
            onPreload={() => preloadTab(tab.routeName)}
          />
        ))}
      </View>
    </View>
  );
}

interface TabButtonProps {
  tab: Tab;
  isSelected: boolean;
  onPress: () => void;
  onPreload: () => void;
}

function TabButton({ tab, isSelected, onPress, onPreload }: TabButtonProps) {
  usePreload(() => {
    if (!isSelected) onPreload();
  });
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  const color = isSelected ? 'primary' : 'textSecondary';
  return (
    <Touchable
      role={TAB_ROLE}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, isShortWindow && styles.shortTab]}
    >
      <Icon icon={tab.icon} size={24} color={color} />
      <Text color={color} maxFontSizeMultiplier={1.2} style={[styles.label, isSelected && styles.selectedLabel]}>
        {tab.label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: { alignItems: 'center', borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  tabs: { width: '100%', maxWidth: MAX_LINE_WIDTH, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: 9, paddingBottom: 7 },
  shortTab: { flexDirection: 'row', justifyContent: 'center', gap: 8 },
  label: { fontFamily: FONTS.sansMedium, fontSize: 11, lineHeight: 14 },
  selectedLabel: { fontFamily: FONTS.sansBold },
}));

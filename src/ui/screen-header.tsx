import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './icon-button';
import { goBack } from './navigation/go-back';
import { Heading } from './text';
import { MIN_TOUCH_TARGET, SCREEN_COLUMN } from './theme/layout';
import { useIsShortWindow } from './theme/use-is-short-window';

const BACK_BUTTON = <BackButton />;

interface ScreenHeaderProps {
  /** A string becomes the screen's heading. */
  title?: ReactNode;
  /** The back button by default. */
  leading?: ReactNode;
  /** Icon buttons. */
  actions?: ReactNode;
}

/** The bar at the top of a pushed screen. */
export function ScreenHeader({ title, leading = BACK_BUTTON, actions }: ScreenHeaderProps) {
  return (
    <View style={styles.bar}>
      {leading}
      <View style={styles.title}>{typeof title === 'string' ? <HeaderTitle title={title} /> : title}</View>
      {actions}
    </View>
  );
}

export function HeaderTitle({ title }: { title: string }) {
  return (
    <Heading level={1} variant="label" numberOfLines={1} maxFontSizeMultiplier={1.4}>
      {title}
    </Heading>
  );
}

/** The large title of a tab screen. */
export function TabHeader({ title, actions }: { title: string; actions?: ReactNode }) {
  const isShortWindow = useIsShortWindow();
  return (
    <View style={[SCREEN_COLUMN, styles.tabBar, isShortWindow && styles.shortTabBar]}>
      <Heading
        level={1}
        variant={isShortWindow ? 'headline' : 'display'}
        maxFontSizeMultiplier={1.3}
        style={styles.tabTitle}
      >
        {title}
      </Heading>
      <View style={styles.tabActions}>{actions}</View>
    </View>
  );
}

function BackButton() {
  return <IconButton icon={ChevronLeft} label="Back" onPress={goBack} />;
}

const styles = StyleSheet.create({
  bar: { minHeight: 52, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6 },
  title: { flex: 1, paddingHorizontal: 6 },
  tabBar: { flexDirection: 'row', alignItems: 'center', paddingTop: 12, paddingBottom: 10 },
  shortTabBar: { minHeight: MIN_TOUCH_TARGET, paddingTop: 0, paddingBottom: 0 },
  tabTitle: { flex: 1 },
  tabActions: { flexDirection: 'row', marginRight: -10 },
});

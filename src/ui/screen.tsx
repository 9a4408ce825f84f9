import { useIsFocused } from 'expo-router';
import { createContext, type ReactNode, use } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SnackbarOutlet } from './snackbar';
import { createStylesHook } from './theme/theme';

/** An element that every screen shows above its footer or the tab bar, such as the mini player. */
export const ScreenAccessoryContext = createContext<ReactNode>(null);

interface ScreenProps {
  header?: ReactNode;
  /** Stays at the bottom, above the home indicator. */
  footer?: ReactNode;
  /** Gives the footer a surface and a top rule. */
  isFooterRaised?: boolean;
  /** Set on tab screens, where the tab bar clears the home indicator. */
  hasTabBar?: boolean;
  isAccessoryHidden?: boolean;
  children: ReactNode;
}

/** The frame of every screen: background, safe areas, and the snackbar above whatever is at the bottom. */
export function Screen({ header, footer, isFooterRaised, hasTabBar, isAccessoryHidden, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const accessory = use(ScreenAccessoryContext);
  return (
    <View
      role="main"
      style={[styles.screen, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      {header}
      <View style={styles.content}>
        {children}
        <FocusedSnackbarOutlet />
      </View>
      {!isAccessoryHidden && accessory}
      <View style={[isFooterRaised && styles.raisedFooter, !hasTabBar && { paddingBottom: insets.bottom }]}>
        {footer}
      </View>
    </View>
  );
}

function FocusedSnackbarOutlet() {
  return <SnackbarOutlet isHidden={!useIsFocused()} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  raisedFooter: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
}));
